import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

import { tokenStore } from "./tokenStore";

jest.mock("expo-secure-store");

it("reads, writes and deletes one key", async () => {
	getItemAsync.mockResolvedValue("token");

	await Promise.all([tokenStore.setToken("token"), tokenStore.deleteToken()]);

	expect(await tokenStore.getToken()).toBe("token");
	expect(setItemAsync).toHaveBeenCalledWith(...getItemAsync.mock.lastCall, "token");
	expect(deleteItemAsync).toHaveBeenCalledWith(...getItemAsync.mock.lastCall);
});

it("treats a token that cannot be decrypted as missing", async () => {
	getItemAsync.mockRejectedValue(new Error("Could not decrypt the value"));

	expect(await tokenStore.getToken()).toBeNull();
});
