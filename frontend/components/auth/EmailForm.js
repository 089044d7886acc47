import { useTranslation } from "react-i18next";

import { useServices } from "../../context/ServicesContext";
import { useUserScope } from "../../context/SessionContext";
import { useAction } from "../../hooks/useAction";
import { useSubmitForm } from "../../hooks/useSubmitForm";
import { signInSchema } from "../../utils/schemas/account";
import { Button } from "../Button";
import { Card } from "../Card";
import { FormError, SubmitButton } from "../form/SubmitButton";
import { EMAIL_INPUT_PROPS, TextField } from "../form/TextField";
import { Divider, Row } from "../Layout";
import { Caption } from "../Text";

export const EmailForm = ({ initialEmail, onRequestCode }) => {
	const { t } = useTranslation();
	const { session, adapters } = useServices();
	const { api } = useUserScope();
	const { control, submit } = useSubmitForm({
		schema: signInSchema,
		defaultValues: { email: initialEmail },
		onSubmit: ({ email }) => onRequestCode(email),
	});

	const signInWithGoogle = useAction(async () => {
		const idToken = await adapters.googleSignIn.requestIdToken();
		if (idToken) await session.startSession(await api.post("/auth/google", { idToken }));
	});

	return (
		<Card>
			<TextField
				control={control}
				name="email"
				label={t("fields.email")}
				icon="mail-outline"
				placeholder={t("auth.emailExample")}
				enterKeyHint="send"
				onSubmitEditing={submit}
				{...EMAIL_INPUT_PROPS}
			/>
			<FormError control={control} />
			<SubmitButton control={control} label={t("auth.sendCode")} onPress={submit} />
			{adapters.googleSignIn.isAvailable ? (
				<>
					<Row gap={12}>
						<Divider flex={1} />
						<Caption>{t("auth.or")}</Caption>
						<Divider flex={1} />
					</Row>
					<Button
						label={t("auth.google")}
						icon="logo-google"
						variant="secondary"
						isLoading={signInWithGoogle.isRunning}
						onPress={signInWithGoogle.run}
					/>
				</>
			) : null}
		</Card>
	);
};
