import { createI18n } from "../../services/i18n";
import { test as base } from "../support/fixtures";

// Long enough for a sheet to open and for photos to fade in.
const SETTLE_DELAY_MS = 900;

export const test = base.extend({
	t: ({ locale }, provide) => provide(createI18n(locale.slice(0, 2)).t),

	/** openPhone with a phone's safe areas, and functions that save screenshots of it. */
	openCamera: ({ openPhone, viewport }, provide, { project }) =>
		provide(async (account, { prepare, ...options } = {}) => {
			const insets =
				viewport.height > 700 ? { top: 47, bottom: 24 } : { top: 24, bottom: 0 };
			const phone = await openPhone(account, {
				deviceScaleFactor: 2,
				prepare: async page => {
					await (
						await page.context().newCDPSession(page)
					).send("Emulation.setSafeAreaInsetsOverride", { insets });
					await prepare?.(page);
				},
				...options,
			});

			const capture = async name => {
				await phone.page.waitForTimeout(SETTLE_DELAY_MS);
				await phone.page.screenshot({
					path: `${project.name.replace("-", "/")}/${name}.png`,
				});
			};

			const captureBelow = async (name, distance = 600) => {
				await phone.page.mouse.move(8, viewport.height / 2);
				await phone.page.mouse.wheel(0, distance);
				await capture(name);
			};

			return { ...phone, capture, captureBelow };
		}),
});
