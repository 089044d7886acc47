import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useGarageRecords } from "../../hooks/useGarage";
import { CardGroup } from "../Card";
import { SwitchField } from "../form/SwitchField";
import { Section } from "../Section";
import { Caption } from "../Text";
import { HISTORY_PREVIEW_COUNT, PublicEntryRow } from "./PublicHistory";

/** The switch that publishes the history of `vehicleId`, with a preview of what buyers see. */
export const HistorySharingField = ({ control, vehicleId, car }) => {
	const { t } = useTranslation();
	const isShared = useWatch({ control, name: "showHistory" });
	const entries = useGarageRecords("entries", { vehicleId }).data?.items ?? [];
	return (
		<>
			<CardGroup>
				<SwitchField
					control={control}
					name="showHistory"
					icon="shield-checkmark-outline"
					tone="success"
					title={t("listing.showHistory")}
					subtitle={t("listing.showHistoryHint")}
				/>
			</CardGroup>
			{isShared && entries.length > 0 ? (
				<Section
					title={t("listing.historyPreview")}
					action={
						<Caption>
							{t("entries.count", { count: car.entryCount ?? entries.length })}
						</Caption>
					}
				>
					<CardGroup>
						{entries.slice(0, HISTORY_PREVIEW_COUNT).map(entry => (
							<PublicEntryRow key={entry.id} entry={entry} car={car} linksToPro={false} />
						))}
					</CardGroup>
				</Section>
			) : null}
		</>
	);
};
