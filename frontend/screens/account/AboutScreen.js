import { openURL } from "expo-linking";
import { openBrowserAsync } from "expo-web-browser";
import { useTranslation } from "react-i18next";

import welcomeArtwork from "../../assets/welcome.jpg";
import { CardGroup } from "../../components/Card";
import { EmptyState } from "../../components/EmptyState";
import { Column } from "../../components/Layout";
import { ListRow } from "../../components/ListRow";
import { Screen, ScrollContent } from "../../components/Screen";
import { Section } from "../../components/Section";
import { useServices } from "../../context/ServicesContext";
import { useAction } from "../../hooks/useAction";
import { version } from "../../package.json";

export const AboutScreen = () => {
	const { t } = useTranslation();
	const { termsUrl, privacyUrl, supportEmail } = useServices().config;
	const openPage = useAction(openBrowserAsync);
	const mailSupport = useAction(() => openURL(`mailto:${supportEmail}`));

	const operatorRows = [
		termsUrl && {
			icon: "document-text-outline",
			title: t("about.terms"),
			onPress: () => openPage.run(termsUrl),
		},
		privacyUrl && {
			icon: "lock-closed-outline",
			title: t("about.privacy"),
			onPress: () => openPage.run(privacyUrl),
		},
		supportEmail && {
			icon: "mail-outline",
			title: t("about.support"),
			subtitle: supportEmail,
			onPress: mailSupport.run,
		},
	].filter(Boolean);

	return (
		<Screen title={t("about.title")}>
			<ScrollContent>
				<Column>
					<EmptyState
						artwork={welcomeArtwork}
						title={t("common.appName")}
						message={t("about.version", { version })}
					/>
				</Column>
				{operatorRows.length > 0 ? (
					<CardGroup>
						{operatorRows.map(row => (
							<ListRow key={row.title} {...row} />
						))}
					</CardGroup>
				) : null}
				<Section title={t("about.credits")}>
					<CardGroup>
						<ListRow
							icon="earth-outline"
							tone="success"
							title={t("about.cities")}
							subtitle={t("about.citiesCredit")}
							onPress={() => openPage.run("https://www.geonames.org")}
						/>
						<ListRow
							icon="megaphone-outline"
							tone="warning"
							title={t("recalls.title")}
							subtitle={t("about.recallsCredit")}
							onPress={() => openPage.run("https://www.nhtsa.gov/recalls")}
						/>
					</CardGroup>
				</Section>
			</ScrollContent>
		</Screen>
	);
};
