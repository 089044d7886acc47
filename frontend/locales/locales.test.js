import { flattenObject, mapValues } from "es-toolkit";
import { readdirSync, readFileSync } from "node:fs";

import de from "./de.json";
import en from "./en.json";
import fr from "./fr.json";
import nl from "./nl.json";

const SOURCE_DIRECTORIES = [
	"components",
	"hooks",
	"navigation",
	"screens",
	"services",
	"utils",
];

const mapPlaceholders = locale =>
	mapValues(flattenObject(locale), text =>
		(text.match(/{{\w+}}|<\/?\w+>/g) ?? []).sort(),
	);

const listUsedKeys = () =>
	SOURCE_DIRECTORIES.flatMap(directory =>
		readdirSync(directory, { recursive: true }).map(path => `${directory}/${path}`),
	)
		.filter(path => path.endsWith(".js"))
		.flatMap(path =>
			[...readFileSync(path, "utf8").matchAll(/\bt\("([\w.]+)"/g)].map(([, key]) => key),
		);

it.each(Object.entries({ nl, fr, de }))(
	"%s has the keys and placeholders of en",
	(_language, locale) => {
		expect(mapPlaceholders(locale)).toEqual(mapPlaceholders(en));
	},
);

it("defines every key that the source uses", () => {
	const definedKeys = Object.keys(flattenObject(en)).map(key =>
		key.replace(/_other$/, ""),
	);

	expect(listUsedKeys().filter(key => !definedKeys.includes(key))).toEqual([]);
});
