import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useSession } from "../../context/SessionContext";
import { useCitySearch } from "../../hooks/usePros";
import { getDeviceDefaults } from "../../services/deviceLocale";
import { getCountryName } from "../../utils/countries";
import { joinDetails } from "../../utils/text";
import { Card } from "../Card";
import { NoResultsState } from "../EmptyState";
import { ListRow } from "../ListRow";
import { SearchSheet } from "../sheets/SearchSheet";

/** Returns the typed city name, its setter, and the query for matching cities. */
export const useCityQuery = () => {
	const { user } = useSession();
	const [cityName, setCityName] = useState("");
	const query = useCitySearch(cityName, user?.country ?? getDeviceDefaults().country);
	return { cityName, setCityName, query: cityName ? query : { data: [] } };
};

export const CityRow = ({ city, onSelect }) => {
	const { i18n } = useTranslation();
	return (
		<ListRow
			icon="location-outline"
			title={city.name}
			subtitle={joinDetails(city.region, getCountryName(city.country, i18n.language))}
			onPress={() => onSelect(city)}
		/>
	);
};

export const CitySheet = ({ title, header, onSelect, onClose }) => {
	const { t } = useTranslation();
	const { cityName, setCityName, query } = useCityQuery();

	const selectCity = city => {
		onClose();
		onSelect(city);
	};

	return (
		<SearchSheet
			title={title}
			searchLabel={t("discover.typeCity")}
			onSearch={setCityName}
			query={query}
			header={header}
			renderItem={city => (
				<Card isFlush>
					<CityRow city={city} onSelect={selectCity} />
				</Card>
			)}
			emptyState={cityName ? <NoResultsState /> : null}
			onClose={onClose}
		/>
	);
};
