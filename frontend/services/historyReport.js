import { escape, isNotNil } from "es-toolkit";

import { lightPalette as colors } from "../theme/colors";
import { buildHistoryRows, hasIdentityMismatch } from "../utils/entries";
import { listSpecifications } from "../utils/specifications";
import { formatVehicleTitle, joinDetails } from "../utils/text";

const STYLES = `
	@page { size: A4; margin: 16mm; @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; color: ${colors.textVariant}; } }
	* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
	body { font: 10.5pt/1.45 -apple-system, Inter, Roboto, sans-serif; color: ${colors.text}; overflow-wrap: anywhere; }
	h1 { font-size: 28pt; line-height: 1.15; font-weight: 800; letter-spacing: -0.6pt; }
	h2 { font-size: 15pt; margin: 22pt 0 4pt; break-after: avoid; }
	.coachline { width: 48pt; margin: 8pt 0 16pt; border-top: 4.5pt double ${colors.decorative}; }
	.cover { display: block; width: 100%; height: 88mm; object-fit: cover; border-radius: 10pt; }
	.specifications { display: grid; grid-template-columns: repeat(4, 1fr); gap: 10pt; margin-top: 14pt; padding: 14pt; border-radius: 10pt; background: ${colors.surfaceVariant}; }
	.label { font-size: 7.5pt; font-weight: 700; letter-spacing: 0.6pt; text-transform: uppercase; color: ${colors.textVariant}; }
	.year { display: flex; justify-content: space-between; padding: 12pt 0 4pt; font-weight: 700; border-bottom: 1pt solid ${colors.decorative}; break-after: avoid; }
	.row { display: flex; gap: 12pt; padding: 7pt 0; border-bottom: 0.5pt solid ${colors.outline}; break-inside: avoid; }
	.date { flex: 0 0 84pt; }
	.content { flex: 1; }
	.amount { font-weight: 600; white-space: nowrap; }
	.detail { font-size: 9pt; color: ${colors.textVariant}; white-space: pre-line; }
	.verified { font-size: 9pt; font-weight: 600; color: ${colors.success}; }
	.photo { height: 26mm; margin: 5pt 5pt 0 0; border-radius: 4pt; }
	footer { margin-top: 18pt; }`;

/** Returns a div with escaped `text`, or "" when there is no text. */
const renderText = (className, text) =>
	text ? `<div class="${className}">${escape(String(text))}</div>` : "";

const renderImage = (className, dataUri) =>
	dataUri ? `<img class="${className}" src="${escape(dataUri)}" alt="">` : "";

const renderEntry = (entry, { vehicle, includesCosts, photosByKey, t, formatter }) => `
	<div class="row">
		<div class="date">
			${escape(formatter.formatDate(entry.date))}
			${renderText("detail", isNotNil(entry.mileage) && formatter.formatDistance(entry.mileage, vehicle.mileageUnit))}
		</div>
		<div class="content">
			<strong>${escape(entry.title)}</strong>
			${entry.verified ? renderText("verified", joinDetails(`✓ ${t("entries.verified")}`, entry.proName)) : renderText("detail", entry.proName)}
			${renderText("detail", hasIdentityMismatch(entry, vehicle) && t("entries.writtenFor", { vehicle: joinDetails(formatVehicleTitle(entry.verifiedVehicle), entry.verifiedVehicle.vin) }))}
			${renderText("detail", entry.description)}
			${entry.attachments.map(({ mediaKey }) => renderImage("photo", photosByKey[mediaKey])).join("")}
		</div>
		${renderText("amount", includesCosts && isNotNil(entry.cost) && formatter.formatMoney(entry.cost, entry.currency))}
	</div>`;

const renderYear = ({ year, totals }, { includesCosts, formatter }) =>
	`<div class="year">${year}${renderText("amount", includesCosts && formatter.formatTotals(totals))}</div>`;

const renderValuation = (valuation, { t, formatter }) => `
	<div class="row">
		${renderText("date", formatter.formatDate(valuation.date))}
		${renderText("content", t(`valuationSource.${valuation.source}`))}
		${renderText("amount", formatter.formatMoney(valuation.amount, valuation.currency))}
	</div>`;

/**
 * Returns the HTML of a vehicle's history report. Images are data URIs, because iOS does not
 * load local files when it prints.
 *
 * @param {object} report
 * @param {import("./api/schema").ServiceEntry[]} report.entries Newest first.
 * @param {Record<string, string>} report.photosByKey The attached photos to include.
 */
export const renderHistoryReport = report => {
	const { vehicle, entries, valuations, coverDataUri, t, formatter } = report;
	const specifications = listSpecifications(
		{ ...vehicle, mileage: vehicle.latestMileage },
		t,
		formatter,
	);
	const verifiedCount = entries.filter(entry => entry.verified).length;
	return `<!doctype html>
<html lang="${formatter.locale}">
	<head><meta charset="utf-8"><title>${escape(formatVehicleTitle(vehicle))}</title><style>${STYLES}</style></head>
	<body>
		${renderText("label", joinDetails(t("report.title"), formatter.formatDate(new Date().toISOString())))}
		<h1>${escape(formatVehicleTitle(vehicle))}</h1>
		<div class="coachline"></div>
		${renderImage("cover", coverDataUri)}
		<div class="specifications">
			${specifications.map(({ label, value }) => `<div>${renderText("label", label)}${renderText("value", value)}</div>`).join("")}
		</div>
		<h2>${escape(t("listing.history"))}</h2>
		${renderText("detail", t("listing.historySummary", { count: entries.length, verifiedCount }))}
		${buildHistoryRows(entries, { hasOlderEntries: false })
			.map(row => (row.entry ? renderEntry(row.entry, report) : renderYear(row, report)))
			.join("")}
		${valuations.length > 0 ? `<h2>${escape(t("report.valuations"))}</h2>` : ""}
		${valuations.map(valuation => renderValuation(valuation, report)).join("")}
		<footer>${renderText("detail", t("report.footer"))}</footer>
	</body>
</html>`;
};
