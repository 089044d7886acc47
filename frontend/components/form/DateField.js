import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Platform, useWindowDimensions } from "react-native";

import { Field } from "./Field";
import { SelectBox } from "./SelectBox";
import { LIMITS } from "../../constants";
import { useAdapters } from "../../context/ServicesContext";
import { useFormatter } from "../../hooks/useFormatter";
import { getToday } from "../../utils/dates";
import { Button, TextButton } from "../Button";
import { Column } from "../Layout";
import { Sheet } from "../sheets/Sheet";

const FIRST_DATE = `${LIMITS.firstModelYear}-01-01`;
// On a narrower phone, a half-width field has room only for the date.
const MIN_WIDTH_FOR_ICON = 390;

const CalendarSheet = ({ label, value, onChange, onClose, ...bounds }) => {
	const { t } = useTranslation();
	const { locale } = useFormatter();
	const { datePicker } = useAdapters();
	const [date, setDate] = useState(value);

	const applyDate = () => {
		onClose();
		onChange(date);
	};

	return (
		<Sheet title={label} hasDraggableContent onClose={onClose}>
			<Column align="center">
				<datePicker.Calendar
					label={label}
					locale={locale}
					value={date}
					onChange={setDate}
					{...bounds}
				/>
			</Column>
			<Button label={t("common.done")} onPress={applyDate} />
		</Sheet>
	);
};

/** A calendar date. With `emptyLabel`, the date is optional and can be removed. */
export const DateField = ({
	control,
	name,
	label,
	hint,
	emptyLabel,
	minDate = FIRST_DATE,
	maxDate,
}) => {
	const { t } = useTranslation();
	const { formatDate } = useFormatter();
	const { datePicker } = useAdapters();
	const { width } = useWindowDimensions();
	const { field, fieldState } = useController({ control, name });
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const pickerProps = {
		value: field.value ?? getToday(),
		minDate,
		maxDate,
		onChange: field.onChange,
	};

	const openPicker = () =>
		Platform.OS === "android" ? datePicker.openDialog(pickerProps) : setIsSheetOpen(true);

	return (
		<Field label={label} error={fieldState.error} hint={hint}>
			<SelectBox
				label={label}
				icon={width < MIN_WIDTH_FOR_ICON ? null : "calendar-outline"}
				hasChevron={false}
				text={field.value && formatDate(field.value)}
				placeholder={emptyLabel ?? t("common.choose")}
				hasError={fieldState.invalid}
				onPress={openPicker}
			/>
			{emptyLabel && field.value ? (
				<TextButton label={t("common.clear")} onPress={() => field.onChange(null)} />
			) : null}
			{isSheetOpen ? (
				<CalendarSheet
					label={label}
					onClose={() => setIsSheetOpen(false)}
					{...pickerProps}
				/>
			) : null}
		</Field>
	);
};
