const expoConfig = require("eslint-config-expo/flat");
const i18next = require("eslint-plugin-i18next");
const jest = require("eslint-plugin-jest");

// Each layer may import only the layers after it.
const LAYERS = [
	"navigation",
	"screens",
	"components",
	"hooks",
	"context",
	"services",
	"utils",
];

const toPath = name => `./frontend/${name}`;

const layerZones = LAYERS.map((layer, index) => ({
	target: toPath(layer),
	from: [...LAYERS.slice(0, index), "adapters", "dev"].map(toPath),
}));

const JEST_FILES = ["**/*.test.js", "frontend/test/**"];

module.exports = [
	{
		ignores: [
			"**/dist/",
			"**/.expo/",
			"**/*.d.ts",
			"frontend/android/",
			"frontend/ios/",
			"frontend/test-results/",
		],
	},
	...expoConfig,
	{
		rules: {
			eqeqeq: "error",
			"no-shadow": "error",
			"no-nested-ternary": "error",
			"no-unused-vars": "error",
			"prefer-const": "error",
			"import/named": "error",
			// The strongly connected components pass parses node_modules despite ignoreExternal.
			"import/no-cycle": ["error", { ignoreExternal: true, disableScc: true }],
			"import/order": [
				"error",
				{
					groups: [["builtin", "external"]],
					"newlines-between": "always",
					alphabetize: { order: "asc", caseInsensitive: true },
				},
			],
		},
	},
	{
		files: ["frontend/**/*.js"],
		ignores: [...JEST_FILES, "frontend/dev/**", "frontend/e2e/**"],
		plugins: { i18next },
		rules: {
			"i18next/no-literal-string": "error",
			"import/no-restricted-paths": [
				"error",
				{ zones: [...layerZones, { target: toPath("adapters"), from: toPath("dev") }] },
			],
			"no-restricted-globals": [
				"error",
				"window",
				"document",
				"navigator",
				"location",
				"confirm",
				"alert",
				"name",
				"origin",
				"status",
			],
		},
	},
	{ files: JEST_FILES, ...jest.configs["flat/recommended"] },
];
