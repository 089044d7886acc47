import { useTranslation } from "react-i18next";

import { CONDITIONS } from "../../constants";
import { useCatalog } from "../../hooks/useCatalog";
import { useFormatter } from "../../hooks/useFormatter";
import { createPriceRangeSchema, yearRangeSchema } from "../../utils/schemas/market";
import { ChipRow } from "../Chip";
import { RangeSheet } from "./RangeSheet";
import { useCountryOptions } from "../form/ChoiceField";
import { useOptions } from "../form/PickerField";
import { OptionSheet } from "../sheets/ActionSheet";
import { ChoiceFilterChip, FilterChip } from "../sheets/FilterChip";

const SORT_ORDERS = ["newest", "price_asc", "price_desc"];

const formatRange = (min, max, formatBound) => {
	if (min && max) return `${formatBound(min)}–${formatBound(max)}`;
	if (min) return `≥ ${formatBound(min)}`;
	return max && `≤ ${formatBound(max)}`;
};

/** The filter chips of the Market. `onChange` receives the changed query parameters. */
export const ListingFilters = ({ kind, filters, currency, onChange }) => {
	const { t } = useTranslation();
	const { locale, formatInput, formatMoney } = useFormatter();
	const { yearMin, yearMax, priceMin, priceMax, sort } = filters;
	const sortOptions = SORT_ORDERS.map(value => ({
		value,
		label: t(`listingSort.${value}`, { currency }),
	}));

	const renderYearSheet = sheetProps => (
		<RangeSheet
			schema={yearRangeSchema}
			defaultValues={{ min: formatInput(yearMin), max: formatInput(yearMax) }}
			onChange={({ min, max }) => onChange({ yearMin: min, yearMax: max })}
			{...sheetProps}
		/>
	);
	const renderPriceSheet = sheetProps => (
		<RangeSheet
			schema={createPriceRangeSchema(locale)}
			defaultValues={{ min: formatInput(priceMin), max: formatInput(priceMax), currency }}
			onChange={range =>
				onChange({ priceMin: range.min, priceMax: range.max, currency: range.currency })
			}
			{...sheetProps}
		/>
	);
	const renderSortSheet = sheetProps => (
		<OptionSheet
			options={sortOptions}
			value={sort ?? "newest"}
			onChange={value => onChange({ sort: value === "newest" ? undefined : value })}
			{...sheetProps}
		/>
	);

	return (
		<ChipRow>
			<ChoiceFilterChip
				title={t("filters.brand")}
				options={useCatalog("brands").options}
				values={filters.brand}
				onChange={brand => onChange({ brand })}
			/>
			{kind === "car" ? (
				<FilterChip
					title={t("fields.year")}
					valueLabel={formatRange(yearMin, yearMax, String)}
					renderSheet={renderYearSheet}
				/>
			) : null}
			<FilterChip
				title={t("filters.price")}
				valueLabel={
					formatRange(priceMin, priceMax, amount => formatMoney(amount, currency)) ||
					filters.currency
				}
				renderSheet={renderPriceSheet}
			/>
			<ChoiceFilterChip
				title={t("fields.condition")}
				options={useOptions("condition", CONDITIONS)}
				values={filters.condition}
				onChange={condition => onChange({ condition })}
			/>
			<ChoiceFilterChip
				title={t("fields.country")}
				options={useCountryOptions()}
				values={filters.country}
				onChange={country => onChange({ country })}
			/>
			<FilterChip
				title={t("filters.sort")}
				valueLabel={sortOptions.find(({ value }) => value === sort)?.label}
				renderSheet={renderSortSheet}
			/>
		</ChipRow>
	);
};
