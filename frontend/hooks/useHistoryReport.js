import { useTranslation } from "react-i18next";

import { useFormatter } from "./useFormatter";
import { useAdapters } from "../context/ServicesContext";
import { useUserScope } from "../context/SessionContext";
import { fetchPages } from "../services/api/pagination";
import { renderHistoryReport } from "../services/historyReport";
import { PHOTO_WIDTHS } from "../services/mediaFiles";
import { isPhotoKey } from "../utils/mediaKeys";
import { buildFileName, formatVehicleTitle } from "../utils/text";

/** Returns a function that renders the history of `vehicle` to a PDF and opens the share sheet. */
export const useHistoryReport = vehicle => {
	const { t } = useTranslation();
	const formatter = useFormatter();
	const { printer, sharing, fileStore } = useAdapters();
	const { api, garage, mediaFiles } = useUserScope();
	const vehicleScope = { vehicleId: vehicle.id };

	const loadAllEntries = async () => {
		const { items, nextCursor } = await garage.readResource("entries", vehicleScope);
		return nextCursor
			? (await fetchPages(api, `/vehicles/${vehicle.id}/entries`)).items
			: items;
	};

	const loadPhotos = async entries => {
		const photosByKey = {};
		for (const { mediaKey } of entries.flatMap(entry => entry.attachments)) {
			if (isPhotoKey(mediaKey))
				photosByKey[mediaKey] = await mediaFiles.loadPhotoDataUri(
					mediaKey,
					PHOTO_WIDTHS.thumbnail,
				);
		}
		return photosByKey;
	};

	return async ({ includesCosts, includesValuations, includesPhotos }) => {
		const entries = await loadAllEntries();
		const [coverKey] = vehicle.photoKeys;
		const html = renderHistoryReport({
			vehicle,
			entries,
			includesCosts,
			valuations: includesValuations
				? await garage.readResource("valuations", vehicleScope)
				: [],
			photosByKey: includesPhotos ? await loadPhotos(entries) : {},
			coverDataUri:
				coverKey && (await mediaFiles.loadPhotoDataUri(coverKey, PHOTO_WIDTHS.card)),
			t,
			formatter,
		});
		const path =
			mediaFiles.temporaryDirectory + buildFileName(formatVehicleTitle(vehicle), ".pdf");
		await sharing.shareFile(
			await fileStore.copyFile(await printer.createPdf(html), path),
			"application/pdf",
		);
	};
};
