import { useTranslation } from "react-i18next";

import { useAdapters } from "../../context/ServicesContext";
import { useAction } from "../../hooks/useAction";
import { useErrorMessages } from "../../hooks/useErrorMessages";
import { Card, CardGroup } from "../Card";
import { SearchBox } from "../form/SearchBox";
import { ListRow } from "../ListRow";
import { Notice } from "../Notice";
import { Caption } from "../Text";
import { CityRow, CitySheet, useCityQuery } from "./CitySheet";

const MAX_INLINE_CITY_COUNT = 3;

const LocationErrorNotice = ({ error }) => {
	const { t } = useTranslation();
	const { system } = useAdapters();
	const { describeError } = useErrorMessages();
	return (
		<Notice
			tone="warning"
			icon="location-outline"
			message={describeError(error)}
			action={{ label: t("common.openSettings"), onPress: system.openSettings }}
		/>
	);
};

/** Chooses between the device's position and a city. `originState` is from useOrigin. */
export const OriginSheet = ({ originState, onClose }) => {
	const { t } = useTranslation();
	const { origin, setOrigin, requestPosition, locationError } = originState;

	const locate = useAction(async () => {
		if (await requestPosition()) onClose();
	});

	const clearOrigin = () => {
		onClose();
		setOrigin(null);
	};

	const header = (
		<>
			{locationError ? <LocationErrorNotice error={locationError} /> : null}
			<CardGroup>
				<ListRow
					icon="locate"
					title={t("discover.useMyLocation")}
					isLoading={locate.isRunning}
					onPress={locate.run}
				/>
				{origin ? (
					<ListRow
						icon="earth-outline"
						title={t("discover.anywhere")}
						onPress={clearOrigin}
					/>
				) : null}
			</CardGroup>
		</>
	);

	return (
		<CitySheet
			title={t("discover.searchNear")}
			header={header}
			onSelect={setOrigin}
			onClose={onClose}
		/>
	);
};

/** The city field that replaces the device's position on the map. */
export const CityPrompt = ({ error, onSelect }) => {
	const { t } = useTranslation();
	const { describeError } = useErrorMessages();
	const { cityName, setCityName, query } = useCityQuery();
	const cities = query.data?.slice(0, MAX_INLINE_CITY_COUNT) ?? [];

	return (
		<Card>
			<SearchBox label={t("discover.typeCity")} onSearch={setCityName} />
			{cityName ? null : <LocationErrorNotice error={error} />}
			{cities.length > 0 ? (
				<CardGroup>
					{cities.map(city => (
						<CityRow key={city.id} city={city} onSelect={onSelect} />
					))}
				</CardGroup>
			) : null}
			{query.isSuccess && cities.length === 0 ? (
				<Caption>{t("filters.noResults")}</Caption>
			) : null}
			{query.error ? <Notice tone="error" message={describeError(query.error)} /> : null}
		</Card>
	);
};
