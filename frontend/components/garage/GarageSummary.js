import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useTheme } from "../../context/ThemeContext";
import { useFormatter } from "../../hooks/useFormatter";
import { useGarageRecords } from "../../hooks/useGarage";
import { sumLatestValuations } from "../../utils/valuations";
import { Card } from "../Card";
import { Column, Row } from "../Layout";
import { Caption, Text } from "../Text";

export const GarageSummary = ({ vehicles, reminders }) => {
	const { t } = useTranslation();
	const { colors } = useTheme();
	const navigation = useNavigation();
	const { formatMoney } = useFormatter();
	const valuations = useGarageRecords("valuations").data ?? [];
	const totals = sumLatestValuations(valuations, vehicles).map(({ amount, currency }) =>
		formatMoney(Math.round(amount), currency),
	);
	const dueCount = reminders.filter(({ state }) => state === "due").length;
	const dividedStyle = [styles.figure, styles.divided, { borderColor: colors.outline }];

	return (
		<Card onPress={() => navigation.navigate("DueReminders")}>
			<Row wrap align="stretch">
				<Column gap={0} style={styles.figure}>
					<Text variant="heading">{vehicles.length}</Text>
					<Caption>{t("garage.cars", { count: vehicles.length })}</Caption>
				</Column>
				<Column gap={0} style={dividedStyle}>
					<Text variant="heading">{totals.join("\n") || "–"}</Text>
					<Caption>{t("value.latest")}</Caption>
				</Column>
				<Column gap={0} style={dividedStyle}>
					<Text variant="heading" color={dueCount > 0 ? "warning" : "text"}>
						{dueCount}
					</Text>
					<Caption>{t("garage.dueNow")}</Caption>
				</Column>
			</Row>
		</Card>
	);
};

const styles = StyleSheet.create({
	figure: { flexGrow: 1 },
	divided: { paddingLeft: 12, borderLeftWidth: 1 },
});
