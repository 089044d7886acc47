import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

const TOKEN_KEY = "sessionToken";

export const tokenStore = {
	/** Resolves with null if there is no token, or if Android can no longer decrypt it. */
	getToken: () => getItemAsync(TOKEN_KEY).catch(() => null),
	setToken: token => setItemAsync(TOKEN_KEY, token),
	deleteToken: () => deleteItemAsync(TOKEN_KEY),
};
