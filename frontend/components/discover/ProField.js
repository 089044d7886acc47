import { uniqBy } from "es-toolkit";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useSetting } from "../../context/ServicesContext";
import { useFavorites } from "../../hooks/useFavorites";
import { useProSearch } from "../../hooks/usePros";
import { matchesSearch } from "../../utils/text";
import { IconButton } from "../Button";
import { Card } from "../Card";
import { NoResultsState } from "../EmptyState";
import { ListRow } from "../ListRow";
import { Section } from "../Section";
import { ProCard, ProCardSkeleton } from "./ProCard";
import { SearchSheet } from "../sheets/SearchSheet";

const ProSheet = ({ title, onSelect, onClose }) => {
	const { t } = useTranslation();
	const [origin] = useSetting("origin");
	const [searchText, setSearchText] = useState("");
	const searchQuery = useProSearch({ q: searchText, lat: origin?.lat, lng: origin?.lng });
	const savedPros = (useFavorites("pro").data ?? []).filter(pro =>
		matchesSearch(pro.businessName, searchText),
	);

	const renderPro = (pro, index) => {
		const card = <ProCard pro={pro} onPress={() => onSelect(pro)} />;
		if (index === savedPros.length)
			return <Section title={t("saved.pros")}>{card}</Section>;
		return index === 0 ? <Section title={t("saved.title")}>{card}</Section> : card;
	};

	return (
		<SearchSheet
			title={title}
			searchLabel={t("discover.search")}
			onSearch={setSearchText}
			query={searchQuery}
			items={uniqBy([...savedPros, ...(searchQuery.data ?? [])], ({ id }) => id)}
			renderItem={renderPro}
			skeleton={<ProCardSkeleton />}
			emptyState={<NoResultsState />}
			onClose={onClose}
		/>
	);
};

/** The form field "pro": a verified PRO from Saved or from a search. */
export const ProField = ({ control, title, isOptional }) => {
	const { t } = useTranslation();
	const { field, fieldState } = useController({ control, name: "pro" });
	const [isOpen, setIsOpen] = useState(false);
	const prompt = isOptional ? t("discover.chooseOptional") : t("discover.choose");

	const selectPro = pro => {
		setIsOpen(false);
		field.onChange(pro);
	};

	return (
		<Card isFlush>
			<ListRow
				icon="construct-outline"
				tone={fieldState.invalid ? "error" : "primary"}
				title={field.value?.businessName ?? title}
				subtitle={field.value ? title : prompt}
				accessory={
					field.value ? (
						<IconButton
							icon="close-circle"
							label={t("common.remove")}
							variant="plain"
							onPress={() => field.onChange(null)}
						/>
					) : null
				}
				onPress={() => setIsOpen(true)}
			/>
			{isOpen ? (
				<ProSheet title={title} onSelect={selectPro} onClose={() => setIsOpen(false)} />
			) : null}
		</Card>
	);
};
