import { useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton, TextButton } from "../../components/Button";
import { CityPrompt, OriginSheet } from "../../components/discover/OriginControls";
import { ProCard, ProCardSkeleton } from "../../components/discover/ProCard";
import { ProFilters } from "../../components/discover/ProFilters";
import { ProMap } from "../../components/discover/ProMap";
import { NoResultsState } from "../../components/EmptyState";
import { SearchBox } from "../../components/form/SearchBox";
import { Row } from "../../components/Layout";
import { QueryList } from "../../components/QueryList";
import { Screen } from "../../components/Screen";
import { Overline } from "../../components/Text";
import { RADIUS_STEPS_KM } from "../../constants";
import { useAdapters } from "../../context/ServicesContext";
import { useFilters } from "../../hooks/useFilters";
import { useOrigin } from "../../hooks/useOrigin";
import { useProSearch } from "../../hooks/usePros";

export const DiscoverScreen = () => {
	const { t } = useTranslation();
	const { map } = useAdapters();
	const originState = useOrigin();
	const { origin, setOrigin, requestPosition, locationError } = originState;
	const { filters, clearCount, changeFilters, clearFilters } = useFilters();
	const [isMapVisible, setIsMapVisible] = useState(false);
	const [isOriginSheetOpen, setIsOriginSheetOpen] = useState(false);

	const params = {
		...filters,
		lat: origin?.lat,
		lng: origin?.lng,
		radiusKm: origin ? filters.radiusKm : undefined,
	};
	const prosQuery = useProSearch(params);
	const widerRadiusKm = RADIUS_STEPS_KM.find(stepKm => stepKm > params.radiusKm);
	const openOriginSheet = () => setIsOriginSheetOpen(true);

	const applyFilters = async changes => {
		changeFilters(changes);
		if (changes.radiusKm && !origin && !(await requestPosition())) openOriginSheet();
	};

	const showMap = () => {
		setIsMapVisible(true);
		if (!origin) requestPosition();
	};

	const searchControls = (
		<>
			<Row>
				<SearchBox
					key={clearCount}
					flex={1}
					label={t("discover.search")}
					initialText={filters.q}
					onSearch={q => changeFilters({ q: q || undefined })}
				/>
				{isMapVisible ? (
					<IconButton
						icon="list"
						label={t("discover.list")}
						onPress={() => setIsMapVisible(false)}
					/>
				) : null}
			</Row>
			<ProFilters filters={params} onChange={applyFilters} />
		</>
	);

	const mapView = (
		<ProMap params={params} origin={origin} onChooseOrigin={openOriginSheet}>
			{searchControls}
			{locationError && !origin ? (
				<CityPrompt error={locationError} onSelect={setOrigin} />
			) : null}
		</ProMap>
	);

	const listView = (
		<Screen
			title={t("discover.title")}
			isTab
			actions={
				map.isAvailable ? (
					<IconButton
						icon="map-outline"
						label={t("discover.map")}
						showsLabel
						onPress={showMap}
					/>
				) : null
			}
		>
			<QueryList
				query={prosQuery}
				header={
					<>
						{searchControls}
						<Row justify="space-between">
							<Overline>
								{origin ? t("discover.nearestFirst") : t("discover.bestRated")}
							</Overline>
							<TextButton
								icon="location"
								isSmall
								label={
									origin
										? (origin.name ?? t("discover.nearMe"))
										: t("discover.setLocation")
								}
								onPress={openOriginSheet}
							/>
						</Row>
					</>
				}
				renderItem={pro => <ProCard pro={pro} />}
				skeleton={<ProCardSkeleton />}
				emptyState={
					<NoResultsState message={t("discover.emptyList")} onClear={clearFilters}>
						{widerRadiusKm ? (
							<TextButton
								label={t("discover.widenRadius", { radiusKm: widerRadiusKm })}
								onPress={() => changeFilters({ radiusKm: widerRadiusKm })}
							/>
						) : null}
					</NoResultsState>
				}
			/>
		</Screen>
	);

	return (
		<>
			{isMapVisible ? mapView : listView}
			{isOriginSheetOpen ? (
				<OriginSheet
					originState={originState}
					onClose={() => setIsOriginSheetOpen(false)}
				/>
			) : null}
		</>
	);
};
