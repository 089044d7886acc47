import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { advanceTime } from "./device";

const fireAndSettle = async (element, eventName, ...args) => {
	await act(async () => {
		fireEvent(element, eventName, ...args);
	});
	await advanceTime();
};

/** Presses the topmost control called `name`. */
export const press = async (name, role = "button") =>
	fireAndSettle((await screen.findAllByRole(role, { name })).at(-1), "press");

export const getField = label =>
	screen.getAllByLabelText(label).findLast(element => element.type === "TextInput");

export const fillFields = async textsByLabel => {
	for (const [label, text] of Object.entries(textsByLabel))
		await fireAndSettle(getField(label), "changeText", text);
};

export const setSwitch = (label, value) =>
	fireAndSettle(screen.getByLabelText(label), "valueChange", value);

/** Chooses the option at `optionIndex` in the platform's native picker. */
export const pickOption = async (label, optionIndex) => {
	if (Platform.OS === "android")
		return fireAndSettle(screen.getByLabelText(label), "select", {
			nativeEvent: { position: optionIndex },
		});
	await press(new RegExp(`^${label}: `));
	const picker = screen.getByLabelText(label);
	await fireAndSettle(picker, "change", {
		nativeEvent: {
			newValue: picker.props.items[optionIndex].value,
			newIndex: optionIndex,
		},
	});
	return press("Done");
};
