import DateTimePicker, {
	DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";

import { parseCalendarDate, toCalendarDate } from "../utils/dates";

const buildPickerProps = ({ value, minDate, maxDate, onChange }) => ({
	mode: "date",
	value: parseCalendarDate(value),
	minimumDate: parseCalendarDate(minDate),
	maximumDate: maxDate && parseCalendarDate(maxDate),
	onValueChange: (_event, date) => onChange(toCalendarDate(date)),
});

const Calendar = ({ label, locale, ...options }) => (
	<DateTimePicker
		{...buildPickerProps(options)}
		display="inline"
		locale={locale}
		accessibilityLabel={label}
	/>
);

/** Both take `{value, minDate, maxDate, onChange}` with "YYYY-MM-DD" dates. */
export const datePicker = {
	/** The inline calendar of iOS. */
	Calendar,
	/** The dialog of Android. Dismissing it does not call `onChange`. */
	openDialog: options => DateTimePickerAndroid.open(buildPickerProps(options)),
};
