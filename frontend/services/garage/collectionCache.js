import { onlineManager } from "@tanstack/react-query";

import { AppError } from "../../utils/AppError";
import { fetchPages } from "../api/pagination";

/**
 * Returns the device's copy of the server's garage lists. Each is a page, `{items, nextCursor}`,
 * that is read from storage on first use and does not expire.
 */
export const createCollectionCache = ({ api, cacheStorage, onChange }) => {
	const pages = new Map();
	const writeCounts = new Map();
	const downloads = new Map();

	/** Resolves with the stored page, or null. */
	const restorePage = async ({ path, isPersisted }) => {
		if (isPersisted && !pages.has(path)) {
			const storedPage = await cacheStorage.readValue(path);
			if (storedPage && !pages.has(path)) pages.set(path, storedPage);
		}
		return pages.get(path) ?? null;
	};

	const savePage = async ({ path, isPersisted }, page) => {
		pages.set(path, page);
		if (isPersisted) await cacheStorage.writeValue(path, page);
		onChange();
	};

	// A download that overlaps an acknowledged write can predate it, so it is repeated.
	const downloadCurrentPage = async collection => {
		const writeCount = writeCounts.get(collection.path);
		const page = await fetchPages(api, collection.path, collection.maxItemCount);
		const isCurrent = () => writeCount === writeCounts.get(collection.path);
		if (isCurrent()) await savePage(collection, page);
		if (!isCurrent()) await downloadCurrentPage(collection);
	};

	const countWrite = ({ path }) =>
		writeCounts.set(path, (writeCounts.get(path) ?? 0) + 1);

	const joinDownload = collection => {
		if (!downloads.has(collection.path)) {
			downloads.set(
				collection.path,
				downloadCurrentPage(collection).finally(() => downloads.delete(collection.path)),
			);
		}
		return downloads.get(collection.path);
	};

	return {
		restorePage,
		savePage,
		getLoadedPage: ({ path }) => pages.get(path) ?? null,

		/** Replaces the page with the server's state at or after the time of this call. */
		refreshPage: collection => {
			countWrite(collection);
			return joinDownload(collection);
		},

		/** Loads the page from storage, or from the server if the device has no copy. */
		loadPage: async collection => {
			if (await restorePage(collection)) return;
			if (!onlineManager.isOnline()) throw new AppError("network");
			await joinDownload(collection);
		},

		/** Applies an acknowledged write to the page's items, if the device has a copy. */
		updateItems: async (collection, update) => {
			countWrite(collection);
			if (!(await restorePage(collection))) return;
			const page = pages.get(collection.path);
			await savePage(collection, { ...page, items: update(page.items) });
		},
	};
};
