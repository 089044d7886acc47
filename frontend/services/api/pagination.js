const MAX_PAGE_SIZE = 100;

/** Follows `nextCursor` until the list ends or has at least `maxItemCount` items. */
export const fetchPages = async (api, path, maxItemCount = Infinity) => {
	const items = [];
	let nextCursor = null;
	do {
		const page = await api.get(path, { limit: MAX_PAGE_SIZE, cursor: nextCursor });
		items.push(...page.items);
		nextCursor = page.nextCursor;
	} while (nextCursor && items.length < maxItemCount);
	return { items, nextCursor };
};
