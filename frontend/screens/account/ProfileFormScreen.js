import { useTranslation } from "react-i18next";

import { ProfileFields } from "../../components/account/ProfileFields";
import { Card } from "../../components/Card";
import { FormScreen } from "../../components/form/FormScreen";
import { useProfileForm } from "../../hooks/useAccount";

export const ProfileFormScreen = () => {
	const { t } = useTranslation();
	const form = useProfileForm();
	return (
		<FormScreen form={form} title={t("account.editProfile")}>
			<Card>
				<ProfileFields control={form.control} />
			</Card>
		</FormScreen>
	);
};
