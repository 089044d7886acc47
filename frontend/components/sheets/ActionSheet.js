import { useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "../Button";
import { CardGroup } from "../Card";
import { Icon } from "../Icon";
import { ListRow } from "../ListRow";
import { Sheet } from "./Sheet";

/** Each of `actions` is the props of a ListRow. Falsy items are skipped. */
export const ActionSheet = ({ title, actions, onClose }) => (
	<Sheet title={title} onClose={onClose}>
		<CardGroup>
			{actions.filter(Boolean).map(({ onPress, ...rowProps }, index) => (
				<ListRow
					key={index}
					{...rowProps}
					onPress={() => {
						onClose();
						onPress();
					}}
				/>
			))}
		</CardGroup>
	</Sheet>
);

/** A sheet in which one of a few `options` is chosen. */
export const OptionSheet = ({ title, options, value, onChange, onClose }) => {
	const actions = options.map(option => ({
		title: option.label,
		role: "radio",
		"aria-checked": option.value === value,
		trailing: <SelectionMark isSelected={option.value === value} />,
		onPress: () => onChange(option.value),
	}));
	return <ActionSheet title={title} actions={actions} onClose={onClose} />;
};

export const SelectionMark = ({ isSelected }) => (
	<Icon
		name={isSelected ? "checkmark-circle" : "ellipse-outline"}
		size={24}
		color={isSelected ? "primaryText" : "textVariant"}
	/>
);

/** The "more" button, which opens an ActionSheet. */
export const MenuButton = ({ title, actions, variant = "plain" }) => {
	const { t } = useTranslation();
	const [isOpen, setIsOpen] = useState(false);
	return (
		<>
			<IconButton
				icon="ellipsis-horizontal"
				label={t("common.optionsFor", { title })}
				variant={variant}
				onPress={() => setIsOpen(true)}
			/>
			{isOpen ? (
				<ActionSheet title={title} actions={actions} onClose={() => setIsOpen(false)} />
			) : null}
		</>
	);
};
