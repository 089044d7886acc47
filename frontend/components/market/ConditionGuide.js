import { useState } from "react";
import { useTranslation } from "react-i18next";

import { CONDITIONS } from "../../constants";
import { CardGroup } from "../Card";
import { ListRow } from "../ListRow";
import { SelectionMark } from "../sheets/ActionSheet";
import { Sheet } from "../sheets/Sheet";

/** Explains `condition`, and opens the explanation of all five grades. */
export const ConditionGuide = ({ condition }) => {
	const { t } = useTranslation();
	const [isOpen, setIsOpen] = useState(false);
	const describeGrade = grade => ({
		title: t(`condition.${grade}`),
		subtitle: t(`conditionHint.${grade}`),
	});
	return (
		<>
			<ListRow
				icon="ribbon-outline"
				{...describeGrade(condition)}
				onPress={() => setIsOpen(true)}
			/>
			{isOpen ? (
				<Sheet title={t("listing.grades")} onClose={() => setIsOpen(false)}>
					<CardGroup>
						{CONDITIONS.map(grade => (
							<ListRow
								key={grade}
								{...describeGrade(grade)}
								trailing={grade === condition ? <SelectionMark isSelected /> : null}
							/>
						))}
					</CardGroup>
				</Sheet>
			) : null}
		</>
	);
};
