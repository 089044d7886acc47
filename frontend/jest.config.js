// A zone west of UTC exposes calendar dates that shift.
process.env.TZ = "America/Los_Angeles";

const ESM_PACKAGES = [
	"(jest-)?react-native",
	"@react-native",
	"@react-navigation",
	"expo",
	"@expo",
	"d3-",
	"internmap",
];

const defineProject = (platform, testMatch) => ({
	displayName: platform,
	preset: `jest-expo/${platform}`,
	testMatch,
	setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/nativeMocks.js"],
	setupFilesAfterEnv: ["<rootDir>/test/setup.js"],
	transform: { "\\.mjs$": "babel-jest" },
	transformIgnorePatterns: [
		`/node_modules/(?!${ESM_PACKAGES.join("|")})`,
		"/node_modules/@react-native/babel-preset/",
	],
});

module.exports = {
	testTimeout: 60_000,
	maxWorkers: 2,
	projects: [
		defineProject("ios", ["<rootDir>/**/*.test.js"]),
		// Services and utilities do not depend on the platform.
		defineProject("android", [
			"<rootDir>/{adapters,components,navigation,screens}/**/*.test.js",
		]),
	],
};
