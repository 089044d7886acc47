import { useEffect, useEffectEvent } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useServices } from "../../context/ServicesContext";
import { useUserScope } from "../../context/SessionContext";
import { useShowToast } from "../../context/ToastContext";
import { useAction } from "../../hooks/useAction";
import { useSubmitForm } from "../../hooks/useSubmitForm";
import { codeSchema } from "../../utils/schemas/account";
import { Button } from "../Button";
import { Card } from "../Card";
import { FormError, SubmitButton } from "../form/SubmitButton";
import { TextField } from "../form/TextField";

export const CodeForm = ({ email, onRequestCode }) => {
	const { t } = useTranslation();
	const { session } = useServices();
	const { api } = useUserScope();
	const showToast = useShowToast();
	const { control, submit } = useSubmitForm({
		schema: codeSchema,
		defaultValues: { code: "" },
		onSubmit: async ({ code }) =>
			session.startSession(await api.post("/auth/email/verify", { email, code })),
	});

	const code = useWatch({ control, name: "code" });
	const submitCode = useEffectEvent(submit);
	useEffect(() => {
		if (codeSchema.safeParse({ code }).success) submitCode();
	}, [code]);

	const resendCode = useAction(async () => {
		await onRequestCode(email);
		showToast({ tone: "success", message: t("auth.codeResent") });
	});

	return (
		<Card>
			<TextField
				control={control}
				name="code"
				label={t("auth.code")}
				inputMode="numeric"
				autoComplete="one-time-code"
				autoFocus
				onSubmitEditing={submit}
				style={styles.code}
			/>
			<FormError control={control} />
			<SubmitButton control={control} label={t("auth.signIn")} onPress={submit} />
			<Button
				label={t("auth.resendCode")}
				variant="secondary"
				isLoading={resendCode.isRunning}
				onPress={resendCode.run}
			/>
		</Card>
	);
};

const styles = StyleSheet.create({
	code: { fontSize: 26, fontWeight: "700", letterSpacing: 8, textAlign: "center" },
});
