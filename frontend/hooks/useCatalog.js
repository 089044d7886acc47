import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useApiQuery } from "./useApi";
import { PERSISTED_QUERY } from "../services/resultCache";
import { sortByLabel } from "../utils/text";

const CATALOG_STALE_TIME_MS = 60 * 60 * 1000;

/**
 * Returns a catalog as options in the current language, sorted by label.
 *
 * @param {"specializations" | "services" | "brands"} name
 */
export const useCatalog = name => {
	const { language } = useTranslation().i18n;
	const { data } = useApiQuery({
		key: ["catalog"],
		path: `/${name}`,
		staleTime: CATALOG_STALE_TIME_MS,
		...PERSISTED_QUERY,
	});

	return useMemo(() => {
		const options = sortByLabel(
			(data?.items ?? []).map(item => ({
				value: item.key,
				label: item.name ?? item.labels[language],
				aliases: item.aliases,
			})),
			language,
		);
		return {
			options,
			listLabels: keys =>
				keys.flatMap(key => options.find(({ value }) => value === key)?.label ?? []),
		};
	}, [data, language]);
};
