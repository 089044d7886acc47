import { openURL } from "expo-linking";
import { openBrowserAsync } from "expo-web-browser";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAction } from "../../hooks/useAction";
import { useRecordEvent } from "../../hooks/useAnalytics";
import { useRequireSignIn } from "../../hooks/useRequireSignIn";
import { Button } from "../Button";
import { ActionSheet } from "../sheets/ActionSheet";

// The "(0)" in "+31 (0)30 123 4567" is not dialled.
const buildPhoneUrl = phone => `tel:${phone.replace(/\(0\)|[^\d+]/g, "")}`;

export const ContactButton = ({ pro }) => {
	const { t } = useTranslation();
	const recordEvent = useRecordEvent();
	const [isOpen, setIsOpen] = useState(false);
	const openSheet = useRequireSignIn(() => setIsOpen(true));
	const { phone, email, website } = pro;

	const contact = useAction((open, url) => {
		recordEvent({ type: "contact_click", proId: pro.id });
		return open(url);
	});

	const actions = [
		phone && {
			icon: "call-outline",
			tone: "success",
			title: t("fields.phone"),
			subtitle: phone,
			onPress: () => contact.run(openURL, buildPhoneUrl(phone)),
		},
		email && {
			icon: "mail-outline",
			title: t("fields.email"),
			subtitle: email,
			onPress: () =>
				contact.run(openURL, `mailto:${encodeURIComponent(email).replace("%40", "@")}`),
		},
		website && {
			icon: "globe-outline",
			tone: "warning",
			title: t("fields.website"),
			subtitle: website,
			onPress: () => contact.run(openBrowserAsync, website),
		},
	];
	if (!pro.hasContactDetails) return null;
	// A guest's copy of the profile has no details. They arrive after sign-in.
	const areDetailsLoaded = actions.some(Boolean);

	return (
		<>
			<Button
				label={t("pro.contact")}
				grow={4}
				isLoading={isOpen && !areDetailsLoaded}
				onPress={openSheet}
			/>
			{isOpen && areDetailsLoaded ? (
				<ActionSheet
					title={pro.businessName}
					actions={actions}
					onClose={() => setIsOpen(false)}
				/>
			) : null}
		</>
	);
};
