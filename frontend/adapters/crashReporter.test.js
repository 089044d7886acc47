import { getCrashlytics, recordError } from "@react-native-firebase/crashlytics";

import { createCrashReporter } from "./crashReporter";

jest.mock("@react-native-firebase/crashlytics", () => ({
	getCrashlytics: jest.fn(),
	recordError: jest.fn(),
}));

it("records the stack frames without the message", () => {
	createCrashReporter().recordError(new TypeError("Cannot parse alex@example.com"));

	const [, { message, stack }] = recordError.mock.lastCall;
	expect(stack).toContain("crashReporter.test.js");
	expect(message + stack).not.toContain("alex@example.com");
});

it("does nothing when Firebase is not configured", () => {
	getCrashlytics.mockImplementationOnce(() => {
		throw new Error("No Firebase App '[DEFAULT]' has been created");
	});

	createCrashReporter().recordError(new Error("failure"));

	expect(recordError).not.toHaveBeenCalled();
});
