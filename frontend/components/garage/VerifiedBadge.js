import { useTranslation } from "react-i18next";

import { hasIdentityMismatch } from "../../utils/entries";
import { formatVehicleTitle, joinDetails } from "../../utils/text";
import { Badge } from "../Badge";
import { Caption } from "../Text";

export const VerifiedBadge = ({ entry }) => {
	const { t } = useTranslation();
	return entry.verified ? (
		<Badge
			tone="success"
			icon="shield-checkmark"
			label={joinDetails(t("entries.verified"), entry.proName)}
		/>
	) : null;
};

/** Names the car that a verified entry was written for, if it differs from `vehicle`. */
export const IdentityNote = ({ entry, vehicle }) => {
	const { t } = useTranslation();
	if (!hasIdentityMismatch(entry, vehicle)) return null;
	return (
		<Caption color="warning">
			{t("entries.writtenFor", {
				vehicle: joinDetails(
					formatVehicleTitle(entry.verifiedVehicle),
					entry.verifiedVehicle.vin,
				),
			})}
		</Caption>
	);
};
