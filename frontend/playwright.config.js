const { defineConfig } = require("@playwright/test");
const which = require("which");

// These differ from the ports of `npm run dev`, so that both can run at once.
const API_PORT = 8090;
const APP_PORT = 8092;
const STARTUP_TIMEOUT_MS = 300_000;

const chromiumPath =
	process.env.CHROMIUM_PATH ??
	["chromium", "chromium-browser", "google-chrome"]
		.map(command => which.sync(command, { nothrow: true }))
		.find(Boolean);
if (!chromiumPath)
	throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH.");

const defineScreenshotProject = (name, use) => ({
	name: `screenshots-${name}`,
	testDir: "e2e/screenshots",
	timeout: 180_000,
	use,
});

module.exports = defineConfig({
	fullyParallel: true,
	workers: 2,
	timeout: 90_000,
	expect: { timeout: 15_000 },
	forbidOnly: Boolean(process.env.CI),
	reporter: "list",
	use: {
		baseURL: `http://localhost:${APP_PORT}`,
		apiUrl: `http://localhost:${API_PORT}`,
		viewport: { width: 390, height: 844 },
		hasTouch: true,
		locale: "en-IE",
		timezoneId: "Europe/Amsterdam",
		actionTimeout: 15_000,
		screenshot: "only-on-failure",
		launchOptions: { executablePath: chromiumPath },
	},
	projects: [
		{ name: "acceptance", testDir: "e2e", testIgnore: "screenshots/**" },
		defineScreenshotProject("light", {}),
		defineScreenshotProject("dark", { colorScheme: "dark" }),
		defineScreenshotProject("german", {
			locale: "de-DE",
			viewport: { width: 360, height: 640 },
		}),
	],
	webServer: [
		{
			command: "go -C ../backend run ./dev -temporary",
			env: { HTTP_ADDR: `localhost:${API_PORT}` },
			url: `http://localhost:${API_PORT}/readyz`,
			// SIGINT lets the server drop its database.
			gracefulShutdown: { signal: "SIGINT", timeout: 30_000 },
			timeout: STARTUP_TIMEOUT_MS,
		},
		{
			command: `expo export --platform web --no-minify && expo serve --port ${APP_PORT}`,
			cwd: "dev/browser",
			env: { EXPO_PUBLIC_DEV_API_PORT: String(API_PORT), EXPO_OFFLINE: "1" },
			port: APP_PORT,
			timeout: STARTUP_TIMEOUT_MS,
		},
	],
});
