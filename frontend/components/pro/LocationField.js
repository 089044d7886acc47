import { useRef, useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAdapters } from "../../context/ServicesContext";
import { useTheme } from "../../context/ThemeContext";
import { radii } from "../../theme/metrics";
import { getCountryName } from "../../utils/countries";
import { buildRegion } from "../../utils/mapRegion";
import { CitySheet } from "../discover/CitySheet";
import { Field } from "../form/Field";
import { SelectBox } from "../form/SelectBox";

const MAP_RADIUS_KM = 3;

/** The form field "city": `{name, country, lat, lng}`, whose pin a tap on the map moves. */
export const LocationField = ({ control }) => {
	const { t, i18n } = useTranslation();
	const { isDark } = useTheme();
	const { map } = useAdapters();
	const {
		field: { value: city, onChange },
		fieldState,
	} = useController({ control, name: "city" });
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const mapRef = useRef(null);
	const hasMap = Boolean(city) && map.isAvailable;

	const selectCity = newCity => {
		onChange(newCity);
		mapRef.current?.showRegion(buildRegion(newCity, MAP_RADIUS_KM));
	};

	return (
		<Field
			label={t("fields.city")}
			error={fieldState.error}
			hint={hasMap ? t("pro.movePin") : null}
		>
			<SelectBox
				label={t("fields.city")}
				icon="location-outline"
				text={city && `${city.name}, ${getCountryName(city.country, i18n.language)}`}
				placeholder={t("common.choose")}
				hasError={fieldState.invalid}
				onPress={() => setIsSheetOpen(true)}
			/>
			{hasMap ? (
				<View style={styles.map}>
					<map.Canvas
						ref={mapRef}
						initialRegion={buildRegion(city, MAP_RADIUS_KM)}
						markers={[{ id: "workshop", location: city, label: city.name, count: 1 }]}
						isDark={isDark}
						onPress={location => onChange({ ...city, ...location })}
					/>
				</View>
			) : null}
			{isSheetOpen ? (
				<CitySheet
					title={t("fields.city")}
					onSelect={selectCity}
					onClose={() => setIsSheetOpen(false)}
				/>
			) : null}
		</Field>
	);
};

const styles = StyleSheet.create({
	map: { height: 200, borderRadius: radii.field, overflow: "hidden" },
});
