import { useTranslation } from "react-i18next";
import { z } from "zod";

import { CardGroup } from "../../components/Card";
import { FormScreen } from "../../components/form/FormScreen";
import { SwitchField } from "../../components/form/SwitchField";
import { PhotoCard } from "../../components/media/PhotoCard";
import { Section } from "../../components/Section";
import { Caption, Text } from "../../components/Text";
import { useHistoryReport } from "../../hooks/useHistoryReport";
import { useSubmitForm } from "../../hooks/useSubmitForm";
import { formatVehicleTitle } from "../../utils/text";

export const HistoryReportScreen = ({ route }) => {
	const { vehicle } = route.params;
	const { t } = useTranslation();
	const form = useSubmitForm({
		schema: z.record(z.string(), z.boolean()),
		defaultValues: {
			includesCosts: false,
			includesValuations: false,
			includesPhotos: false,
		},
		onSubmit: useHistoryReport(vehicle),
	});

	return (
		<FormScreen
			form={form}
			title={t("report.title")}
			submitLabel={t("report.create")}
			worksOffline
		>
			<PhotoCard mediaKey={vehicle.photoKeys[0]} visibility="private">
				<Text variant="heading">{formatVehicleTitle(vehicle)}</Text>
				<Caption>{t("report.intro")}</Caption>
			</PhotoCard>
			<Section title={t("report.alsoInclude")}>
				<CardGroup>
					<SwitchField
						control={form.control}
						name="includesCosts"
						icon="cash-outline"
						title={t("report.costs")}
					/>
					<SwitchField
						control={form.control}
						name="includesValuations"
						icon="trending-up"
						title={t("report.valuations")}
					/>
					<SwitchField
						control={form.control}
						name="includesPhotos"
						icon="images-outline"
						title={t("report.photos")}
					/>
				</CardGroup>
			</Section>
		</FormScreen>
	);
};
