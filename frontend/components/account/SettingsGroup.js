import { useState } from "react";
import { useTranslation } from "react-i18next";

import { LANGUAGE_OPTIONS } from "./ProfileFields";
import { THEMES } from "../../constants";
import { useAdapters, useSetting } from "../../context/ServicesContext";
import { useSession } from "../../context/SessionContext";
import { useAction } from "../../hooks/useAction";
import { useNotificationPermission } from "../../hooks/useNotificationPermission";
import { CardGroup } from "../Card";
import { useOptions } from "../form/PickerField";
import { SwitchRow } from "../form/SwitchField";
import { ListRow } from "../ListRow";
import { Notice } from "../Notice";
import { Section } from "../Section";
import { OptionSheet } from "../sheets/ActionSheet";

const SettingRow = ({ name, icon, title, options }) => {
	const [value, setValue] = useSetting(name);
	const [isOpen, setIsOpen] = useState(false);
	return (
		<>
			<ListRow
				icon={icon}
				title={title}
				value={options.find(option => option.value === value).label}
				onPress={() => setIsOpen(true)}
			/>
			{isOpen ? (
				<OptionSheet
					title={title}
					options={options}
					value={value}
					onChange={setValue}
					onClose={() => setIsOpen(false)}
				/>
			) : null}
		</>
	);
};

export const SettingsGroup = () => {
	const { t } = useTranslation();
	const { user } = useSession();
	const { system } = useAdapters();
	const [areNotificationsEnabled, setAreNotificationsEnabled] = useSetting(
		"areNotificationsEnabled",
	);
	const { permission, requestPermission } = useNotificationPermission();

	const toggleNotifications = useAction(async isEnabled => {
		setAreNotificationsEnabled(isEnabled);
		if (isEnabled) await requestPermission();
	});

	return (
		<Section title={t("account.settings")}>
			<CardGroup>
				<SettingRow
					name="language"
					icon="language"
					title={t("account.language")}
					options={LANGUAGE_OPTIONS}
				/>
				<SettingRow
					name="theme"
					icon="moon-outline"
					title={t("account.theme")}
					options={useOptions("theme", THEMES)}
				/>
				{user ? (
					<SwitchRow
						icon="notifications-outline"
						title={t("reminders.title")}
						value={areNotificationsEnabled && permission === "granted"}
						disabled={permission === "denied"}
						onChange={toggleNotifications.run}
					/>
				) : null}
			</CardGroup>
			{user && permission === "denied" ? (
				<Notice
					tone="warning"
					message={t("account.notificationsDenied")}
					action={{ label: t("common.openSettings"), onPress: system.openSettings }}
				/>
			) : null}
		</Section>
	);
};
