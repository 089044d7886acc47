// Crashlytics throws on load in a build without Firebase configuration.
const loadCrashlytics = () => {
	try {
		const { getCrashlytics, recordError } = require("@react-native-firebase/crashlytics");
		const crashlytics = getCrashlytics();
		return error => recordError(crashlytics, error);
	} catch {
		return null;
	}
};

/** Returns an error with the name and stack frames of `error`. Its message can quote user data. */
const removeMessage = error => {
	const anonymous = new Error(error?.name ?? "Error");
	if (error?.stack) anonymous.stack = error.stack.replace(error.message, "");
	return anonymous;
};

/** Starts Crashlytics, which also reports uncaught errors and native crashes, if it is configured. */
export const createCrashReporter = () => {
	const sendError = loadCrashlytics();
	return { recordError: error => sendError?.(removeMessage(error)) };
};
