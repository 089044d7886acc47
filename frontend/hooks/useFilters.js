import { useState } from "react";

/** Holds a list's query parameters. `clearCount` is a key that resets the search box when they are cleared. */
export const useFilters = () => {
	const [filters, setFilters] = useState({});
	const [clearCount, setClearCount] = useState(0);

	const clearFilters = () => {
		setFilters({});
		setClearCount(clearCount + 1);
	};

	return {
		filters,
		clearCount,
		changeFilters: changes => setFilters(current => ({ ...current, ...changes })),
		/** Undefined while no filter is set. */
		clearFilters: Object.values(filters).some(Boolean) ? clearFilters : undefined,
	};
};
