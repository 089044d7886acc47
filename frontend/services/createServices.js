import { createDeviceSettings } from "./deviceSettings";
import { createI18n } from "./i18n";
import { createQueryClient, observeDeviceState } from "./queryClient";
import { createSession } from "./session";
import { AppError } from "../utils/AppError";

/** Builds the app's services from the `adapters` and `config` of an entry point. */
export const createServices = (adapters, config) => {
	// An AppError is an expected failure that the user sees. Anything else is a defect.
	const reportError = error => {
		if (!(error instanceof AppError)) adapters.crashReporter.recordError(error);
	};
	const settings = createDeviceSettings();
	const i18n = createI18n(settings.store.getState().language);
	const queryClient = createQueryClient(reportError);
	const session = createSession({
		adapters,
		config,
		settings,
		i18n,
		queryClient,
		reportError,
	});

	settings.store.subscribe(({ language, theme }, previous) => {
		if (language !== previous.language) i18n.changeLanguage(language);
		if (theme !== previous.theme) adapters.system.setColorScheme(theme);
		session.store.getState().scope?.scheduleReminders();
	});

	return {
		adapters,
		config,
		settings,
		i18n,
		queryClient,
		session,
		reportError,

		/** Restores the session, and returns a function that stops all background work. */
		start: onError => {
			const stopObserving = observeDeviceState(
				`${config.apiUrl.replace(/\/$/, "")}/healthz`,
			);
			session.restoreSession().catch(onError);
			return () => {
				stopObserving();
				session.store.getState().scope?.close();
				queryClient.clear();
			};
		},
	};
};
