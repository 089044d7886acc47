import { useTranslation } from "react-i18next";

import { Badge } from "../Badge";

/** The condition grade of a vehicle or listing, and its matching numbers badge. */
export const ConditionBadges = ({ car }) => {
	const { t } = useTranslation();
	return (
		<>
			<Badge tone="primary" label={t(`condition.${car.condition}`)} />
			{car.matchingNumbers === "yes" ? (
				<Badge tone="success" icon="checkmark-done" label={t("fields.matchingNumbers")} />
			) : null}
		</>
	);
};
