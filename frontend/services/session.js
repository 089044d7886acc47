import { pick } from "es-toolkit";
import { createStore } from "zustand";

import { openUserScope } from "./userScope";

/** Returns the session: the current user, and the services that belong to that user. */
export const createSession = ({ settings, ...dependencies }) => {
	const { adapters, queryClient, reportError } = dependencies;
	const { tokenStore } = adapters;
	const store = createStore(() => ({ scope: null, user: null, hasExpired: false }));
	let currentToken = null;

	const switchUser = async ({ token = null, user = null, hasExpired = false }) => {
		currentToken = token;
		store.getState().scope?.close();
		queryClient.clear();
		const scope = await openUserScope({
			...dependencies,
			token,
			userId: user?.id ?? null,
			areNotificationsEnabled: () => settings.store.getState().areNotificationsEnabled,
			onUnauthorized: () =>
				token === currentToken && endSession({ hasExpired: true }).catch(reportError),
		});
		store.setState({ scope, user, hasExpired });
	};

	// The write queue stays on the device for this user's next sign-in.
	const endSession = async ({ hasExpired = false } = {}) => {
		if (!currentToken) return;
		const { scope } = store.getState();
		await switchUser({ hasExpired });
		await Promise.all([
			tokenStore.deleteToken(),
			settings.updateSettings({ user: null }),
			scope.clearCaches(),
		]);
	};

	return {
		store,

		restoreSession: async () => {
			await settings.loadSettings();
			const { user } = settings.store.getState();
			// The iOS keychain survives an uninstall, while the stored user does not.
			if (!user) await tokenStore.deleteToken();
			const token = await tokenStore.getToken();
			await switchUser(token ? { token, user } : {});
		},

		/** @param {import("./api/schema").Session} session */
		startSession: async ({ token, user }) => {
			const preferences = user.displayName ? pick(user, ["language", "theme"]) : {};
			await tokenStore.setToken(token);
			await settings.updateSettings({ user, ...preferences });
			await switchUser({ token, user });
		},

		/** @param {import("./api/schema").User} user */
		updateUser: async user => {
			if (user.id !== store.getState().user?.id) return;
			store.setState({ user });
			await settings.updateSettings({ user });
		},

		signOut: async () => {
			const { api } = store.getState().scope;
			await endSession();
			// Offline, the server's session stays valid until it expires, but its token is gone.
			await api.post("/auth/signout").catch(reportError);
		},

		deleteAccount: async () => {
			const { api, garage, realtime } = store.getState().scope;
			// The server would announce the end of the session, which reads as an expiry.
			realtime.disconnect();
			await api.delete("/me").catch(error => {
				realtime.connect();
				throw error;
			});
			await endSession();
			await garage.discardOperations(garage.queueStore.getState().operations);
		},
	};
};
