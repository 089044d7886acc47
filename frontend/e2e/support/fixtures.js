import { test as base, expect } from "@playwright/test";

import { createApiFixture } from "./api";
import { createPhone } from "./phone";

const buildStorageState = (origin, { token, user }) => ({
	cookies: [],
	origins: [
		{
			origin,
			localStorage: [
				{ name: "sessionToken", value: token },
				{ name: "v1/device", value: JSON.stringify({ user }) },
			],
		},
	],
});

export const test = base.extend({
	apiUrl: ["", { option: true }],

	api: ({ request, apiUrl }, provide) => provide(createApiFixture(request, apiUrl)),

	/** Starts the app on a new phone, signed in as `account` or as a guest. */
	openPhone: async ({ browser, baseURL }, provide) => {
		const contexts = [];
		const pageErrors = [];
		await provide(async (account, { prepare, ...contextOptions } = {}) => {
			const context = await browser.newContext({
				storageState: account ? buildStorageState(baseURL, account) : undefined,
				...contextOptions,
			});
			contexts.push(context);
			const page = await context.newPage();
			page.on("pageerror", error => pageErrors.push(error));
			await prepare?.(page);
			await page.goto("/");
			return createPhone(page);
		});
		await Promise.all(contexts.map(context => context.close()));
		expect(pageErrors).toEqual([]);
	},
});

export const UTRECHT_POSITION = {
	permissions: ["geolocation"],
	geolocation: { latitude: 52.09, longitude: 5.12 },
};
