import { useTranslation } from "react-i18next";

import { Badge } from "../Badge";

const STATE_TONES = {
	draft: "neutral",
	reserved: "warning",
	sold: "primary",
	removed: "error",
};

/** Shows any state other than active. */
export const ListingStateBadge = ({ listing }) => {
	const { t } = useTranslation();
	return listing.state === "active" ? null : (
		<Badge tone={STATE_TONES[listing.state]} label={t(`listingState.${listing.state}`)} />
	);
};
