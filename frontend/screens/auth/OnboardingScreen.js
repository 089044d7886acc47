import { usePreventRemove } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { LANGUAGE_OPTIONS, ProfileFields } from "../../components/account/ProfileFields";
import { WelcomeLayout } from "../../components/auth/WelcomeLayout";
import { IconButton } from "../../components/Button";
import { Card } from "../../components/Card";
import { Field } from "../../components/form/Field";
import { PickerInput } from "../../components/form/PickerField";
import { FormError, SubmitButton } from "../../components/form/SubmitButton";
import { useSetting } from "../../context/ServicesContext";
import { useProfileForm, useSignOut } from "../../hooks/useAccount";

export const OnboardingScreen = () => {
	const { t } = useTranslation();
	const [language, setLanguage] = useSetting("language");
	const { control, submit } = useProfileForm();
	const signOut = useSignOut();
	// The account has no name yet, so going back can only mean signing out.
	usePreventRemove(true, () => signOut.run());

	return (
		<WelcomeLayout
			title={t("onboarding.title")}
			subtitle={t("onboarding.subtitle")}
			cornerButton={
				<IconButton
					icon="close"
					label={t("account.signOut")}
					variant="overlay"
					onPress={signOut.run}
				/>
			}
		>
			<Card>
				<ProfileFields control={control} />
				<Field label={t("account.language")}>
					<PickerInput
						label={t("account.language")}
						options={LANGUAGE_OPTIONS}
						value={language}
						onChange={setLanguage}
					/>
				</Field>
				<FormError control={control} />
				<SubmitButton control={control} label={t("common.continue")} onPress={submit} />
			</Card>
		</WelcomeLayout>
	);
};
