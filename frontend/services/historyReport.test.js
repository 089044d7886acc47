import { renderHistoryReport } from "./historyReport";
import { createI18n } from "./i18n";
import {
	buildDocument,
	buildEntry,
	buildValuation,
	buildVehicle,
	buildVerifiedEntry,
} from "../test/factories";
import { createFormatter } from "../utils/format";

const renderReport = fields =>
	renderHistoryReport({
		vehicle: buildVehicle(),
		entries: [],
		valuations: [],
		photosByKey: {},
		t: createI18n("de").t,
		formatter: createFormatter("de-DE"),
		...fields,
	});

it("escapes every text that a user wrote", () => {
	const markup = "<script>";

	const html = renderReport({
		vehicle: buildVehicle({ make: markup, engine: markup }),
		entries: [
			buildVerifiedEntry({ title: markup, description: markup, proName: markup }),
		],
	});

	expect(html).not.toContain(markup);
});

it("marks a verified entry with its workshop in the user's language", () => {
	expect(renderReport({ entries: [buildVerifiedEntry()] })).toContain(
		"✓ Verifiziert · Boxer Werk",
	);
});

it("includes costs when asked", () => {
	expect(
		renderReport({
			entries: [buildEntry({ cost: "8940", currency: "EUR" })],
			includesCosts: true,
		}),
	).toContain("8.940");
});

it("includes the given valuations", () => {
	expect(renderReport({ valuations: [buildValuation()] })).toContain("20.000");
});

it("inlines an attached photo", () => {
	const entries = [
		buildEntry({ attachments: [buildDocument({ mediaKey: "work.jpg" })] }),
	];

	expect(
		renderReport({ entries, photosByKey: { "work.jpg": "data:image/jpeg;base64,AAAA" } }),
	).toContain('src="data:image/jpeg;base64,AAAA"');
});
