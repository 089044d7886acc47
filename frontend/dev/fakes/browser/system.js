import { showDialog } from "../dialog";
import { createFakeNotifications } from "../notifications";

const TOKEN_KEY = "sessionToken";
const BANNER_DURATION_MS = 4000;

export const browserTokenStore = {
	getToken: async () => localStorage.getItem(TOKEN_KEY),
	setToken: async token => localStorage.setItem(TOKEN_KEY, token),
	deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};

export const browserAlert = {
	confirm: ({ title, message, confirmLabel, cancelLabel, isDestructive }) =>
		showDialog({
			title,
			message,
			choices: [
				{
					label: confirmLabel,
					value: true,
					color: isDestructive ? "error" : "primaryText",
				},
				{ label: cancelLabel, value: false, color: "textVariant" },
			],
		}),
};

export const browserSystem = {
	openSettings: () =>
		showDialog({
			title: "System settings",
			message: "A phone opens the app's settings here.",
			choices: [{ label: "OK" }],
		}),
	setColorScheme: theme => {
		document.documentElement.style.colorScheme =
			theme === "system" ? "light dark" : theme;
	},
};

export const browserSharing = {
	shareFile: async uri =>
		Object.assign(document.createElement("a"), {
			href: uri,
			download: "Coachline",
		}).click(),
	openFile: async uri => window.open(uri),
	shareLink: (title, url) =>
		showDialog({ title, message: url, choices: [{ label: "OK" }] }),
};

/** A browser cannot make a PDF without a dialog, so the report is shared as HTML. */
export const browserPrinter = {
	createPdf: async html => URL.createObjectURL(new Blob([html], { type: "text/html" })),
};

export const browserNotifications = createFakeNotifications({
	onShow: ({ title, body }, tapNotification) => {
		const banner = Object.assign(document.createElement("output"), {
			className: "notification",
			innerText: `${title}\n${body}`,
			onclick: tapNotification,
		});
		document.body.append(banner);
		setTimeout(() => banner.remove(), BANNER_DURATION_MS);
	},
});
