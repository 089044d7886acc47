import { Alert } from "react-native";

import { alert } from "./alert";

it.each([
	["confirmed", true, buttons => buttons[1].onPress()],
	["cancelled", false, buttons => buttons[0].onPress()],
	["dismissed", false, (_buttons, options) => options.onDismiss()],
])("when %s, resolves with %s", async (_outcome, expected, respond) => {
	jest
		.spyOn(Alert, "alert")
		.mockImplementation((_title, _message, buttons, options) =>
			respond(buttons, options),
		);

	expect(
		await alert.confirm({
			title: "Delete?",
			confirmLabel: "Delete",
			cancelLabel: "Cancel",
		}),
	).toBe(expected);
});
