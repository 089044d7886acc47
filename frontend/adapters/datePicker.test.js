import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";

import { datePicker } from "./datePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
	__esModule: true,
	default: require("react-native").View,
	DateTimePickerAndroid: { open: jest.fn() },
}));

const pickerProps = { value: "2024-03-05", minDate: "1886-01-01" };

it("reports the local date of a late-evening choice", () => {
	const onChange = jest.fn();
	render(<datePicker.Calendar label="Date" onChange={onChange} {...pickerProps} />);

	fireEvent(
		screen.getByLabelText("Date"),
		"valueChange",
		{},
		new Date(2024, 11, 31, 23, 30),
	);

	expect(onChange).toHaveBeenCalledWith("2024-12-31");
});

it("lowers the dialog's default minimum of 1900", () => {
	datePicker.openDialog(pickerProps);

	expect(DateTimePickerAndroid.open).toHaveBeenCalledWith(
		expect.objectContaining({
			value: new Date(2024, 2, 5),
			minimumDate: new Date(1886, 0, 1),
		}),
	);
});
