import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { TextButton } from "../../../components/Button";
import { EmptyState, NoResultsState } from "../../../components/EmptyState";
import { SearchBox } from "../../../components/form/SearchBox";
import { EntryRow, YearRow } from "../../../components/garage/HistoryRow";
import { useEntries } from "../../../hooks/useEntries";
import { getVehicleScope } from "../../../services/garage/collections";
import { buildHistoryRows } from "../../../utils/entries";
import { canAddEntries, canManage } from "../../../utils/vehicleAccess";

export const useHistoryTab = (vehicle, { onSearchFocus }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const [searchText, setSearchText] = useState("");
	const query = useEntries(getVehicleScope(vehicle), { searchText });
	const items = useMemo(
		() => buildHistoryRows(query.data ?? [], { hasOlderEntries: query.hasNextPage }),
		[query.data, query.hasNextPage],
	);

	const noEntriesState = (
		<EmptyState
			icon="construct-outline"
			title={t("entries.emptyTitle")}
			message={t("entries.emptyMessage")}
		>
			{canManage(vehicle) ? (
				<TextButton
					label={t("import.title")}
					onPress={() => navigation.navigate("HistoryImport", { vehicle })}
				/>
			) : null}
		</EmptyState>
	);

	return {
		name: "history",
		title: t("entries.title"),
		action: canAddEntries(vehicle) && {
			label: t("entries.add"),
			onPress: () => navigation.navigate("EntryForm", { vehicle }),
		},
		header:
			items.length > 0 || searchText ? (
				<SearchBox
					label={t("entries.search")}
					initialText={searchText}
					onSearch={setSearchText}
					onFocus={onSearchFocus}
				/>
			) : null,
		listProps: {
			query,
			items,
			renderItem: row =>
				row.entry ? (
					<EntryRow entry={row.entry} vehicle={vehicle} searchText={searchText} />
				) : (
					<YearRow year={row.year} totals={row.totals} />
				),
			emptyState: searchText ? <NoResultsState /> : noEntriesState,
		},
	};
};
