import { openBrowserAsync } from "expo-web-browser";
import { useEffect, useState } from "react";
import { Trans, useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { CodeForm } from "../../components/auth/CodeForm";
import { EmailForm } from "../../components/auth/EmailForm";
import { WelcomeLayout } from "../../components/auth/WelcomeLayout";
import { TextButton } from "../../components/Button";
import { Column } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { BackButton } from "../../components/Screen";
import { Caption } from "../../components/Text";
import { useServices } from "../../context/ServicesContext";
import { useSession } from "../../context/SessionContext";

const LegalLink = ({ url, children }) => (
	<Caption role="link" style={styles.link} onPress={() => openBrowserAsync(url)}>
		{children}
	</Caption>
);

export const SignInScreen = ({ navigation }) => {
	const { t, i18n } = useTranslation();
	const { config, session } = useServices();
	const { scope, hasExpired, pendingActionRef } = useSession();
	const [email, setEmail] = useState("");
	const [isCodeSent, setIsCodeSent] = useState(false);

	// Leaving as a guest abandons the action that led here.
	useEffect(
		() => () => {
			if (!session.store.getState().user) pendingActionRef.current = null;
		},
		[session, pendingActionRef],
	);

	const requestCode = async address => {
		await scope.api.post("/auth/email/request", {
			email: address,
			language: i18n.language,
		});
		setEmail(address);
		setIsCodeSent(true);
	};

	return (
		<WelcomeLayout
			title={isCodeSent ? t("auth.checkInbox") : t("common.appName")}
			subtitle={isCodeSent ? t("auth.codeSent", { email }) : t("auth.tagline")}
			cornerButton={<BackButton icon="close" variant="overlay" />}
		>
			{hasExpired ? (
				<Notice tone="warning" message={t("errors.unauthenticated")} />
			) : null}
			{isCodeSent ? (
				<CodeForm email={email} onRequestCode={requestCode} />
			) : (
				<EmailForm initialEmail={email} onRequestCode={requestCode} />
			)}
			<Column gap={16} align="center">
				{isCodeSent ? (
					<TextButton
						label={t("auth.changeEmail")}
						onPress={() => setIsCodeSent(false)}
					/>
				) : (
					<TextButton label={t("auth.browseAsGuest")} onPress={navigation.goBack} />
				)}
				{config.termsUrl && config.privacyUrl ? (
					<Caption align="center">
						<Trans
							i18nKey="auth.legal"
							components={{
								terms: <LegalLink url={config.termsUrl} />,
								privacy: <LegalLink url={config.privacyUrl} />,
							}}
						/>
					</Caption>
				) : null}
			</Column>
		</WelcomeLayout>
	);
};

const styles = StyleSheet.create({ link: { textDecorationLine: "underline" } });
