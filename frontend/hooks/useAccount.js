import { pickBy } from "es-toolkit";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useApiQuery } from "./useApi";
import { useConfirmedAction } from "./useConfirm";
import { useQueuedOperations } from "./useGarage";
import { useSubmitForm } from "./useSubmitForm";
import { useServices, useSetting } from "../context/ServicesContext";
import { useSession } from "../context/SessionContext";
import { getDeviceDefaults } from "../services/deviceLocale";
import { profileSchema } from "../utils/schemas/account";

/** @returns {Partial<import("../services/api/schema").AccountCounts>} */
export const useAccountCounts = () => {
	const { user } = useSession();
	return (
		useApiQuery({ key: ["counts"], path: "/me/counts", enabled: Boolean(user) }).data ??
		{}
	);
};

/** Keeps the stored user current, and sends this device's language, theme and time zone to the server. */
export const useUserSync = () => {
	const { session, reportError } = useServices();
	const { user, scope } = useSession();
	const [language] = useSetting("language");
	const [theme] = useSetting("theme");
	const { data: serverUser, dataUpdatedAt } = useApiQuery({
		key: ["user"],
		path: "/me",
		enabled: Boolean(user?.displayName),
	});

	useEffect(() => {
		if (serverUser) session.updateUser(serverUser).catch(reportError);
	}, [serverUser, session, reportError]);

	useEffect(() => {
		const storedUser = session.store.getState().user;
		if (!dataUpdatedAt || !storedUser) return;
		const deviceValues = { language, theme, timeZone: getDeviceDefaults().timeZone };
		const changes = pickBy(
			deviceValues,
			(value, field) => value && value !== storedUser[field],
		);
		// Separate requests keep a time zone that the server does not know from blocking the others.
		for (const [field, value] of Object.entries(changes)) {
			scope.api
				.patch("/me", { [field]: value })
				.then(session.updateUser)
				.catch(reportError);
		}
	}, [language, theme, dataUpdatedAt, scope, session, reportError]);
};

/** Returns the form for the user's name and country. */
export const useProfileForm = () => {
	const { session } = useServices();
	const { user, scope } = useSession();
	return useSubmitForm({
		schema: profileSchema,
		defaultValues: {
			displayName: user.displayName,
			country: user.country ?? getDeviceDefaults().country,
		},
		onSubmit: async values => session.updateUser(await scope.api.patch("/me", values)),
	});
};

/** Returns an action that signs out after a confirmation, which warns about unsent changes. */
export const useSignOut = () => {
	const { t } = useTranslation();
	const { session } = useServices();
	const unsentCount = useQueuedOperations().length;
	const message =
		unsentCount > 0 ? t("account.signOutUnsent", { count: unsentCount }) : undefined;
	return useConfirmedAction(
		{ title: t("account.signOutTitle"), message, confirmLabel: t("account.signOut") },
		session.signOut,
	);
};
