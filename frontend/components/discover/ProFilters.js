import Slider from "@react-native-community/slider";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { RADIUS_STEPS_KM } from "../../constants";
import { useTheme } from "../../context/ThemeContext";
import { useCatalog } from "../../hooks/useCatalog";
import { useFormatter } from "../../hooks/useFormatter";
import { heights } from "../../theme/metrics";
import { TextButton } from "../Button";
import { Card } from "../Card";
import { ChipRow } from "../Chip";
import { Row } from "../Layout";
import { FilterButtons } from "../sheets/ChoiceSheet";
import { ChoiceFilterChip, FilterChip } from "../sheets/FilterChip";
import { Sheet } from "../sheets/Sheet";
import { Text } from "../Text";

const DEFAULT_RADIUS_KM = 50;

const RadiusSheet = ({ title, value = DEFAULT_RADIUS_KM, onChange, onClose }) => {
	const { colors } = useTheme();
	const { formatDistance } = useFormatter();
	const [radiusKm, setRadiusKm] = useState(value);

	const applyRadius = newRadiusKm => {
		onClose();
		onChange(newRadiusKm);
	};

	return (
		<Sheet title={title} hasDraggableContent onClose={onClose}>
			<Card gap={4}>
				<Text variant="display" align="center">
					{formatDistance(radiusKm, "km")}
				</Text>
				<Slider
					aria-label={title}
					step={1}
					maximumValue={RADIUS_STEPS_KM.length - 1}
					value={RADIUS_STEPS_KM.indexOf(radiusKm)}
					onValueChange={stepIndex => setRadiusKm(RADIUS_STEPS_KM[stepIndex])}
					minimumTrackTintColor={colors.primary}
					maximumTrackTintColor={colors.outline}
					thumbTintColor={colors.primary}
					style={{ height: heights.touchTarget }}
				/>
				<Row justify="space-between">
					{RADIUS_STEPS_KM.map(stepKm => (
						<TextButton
							key={stepKm}
							label={String(stepKm)}
							color={stepKm === radiusKm ? "primaryText" : "textVariant"}
							onPress={() => setRadiusKm(stepKm)}
						/>
					))}
				</Row>
			</Card>
			<FilterButtons
				onReset={() => applyRadius(undefined)}
				onApply={() => applyRadius(radiusKm)}
			/>
		</Sheet>
	);
};

/** The filter chips of Discover. `onChange` receives the changed query parameters. */
export const ProFilters = ({ filters, onChange }) => {
	const { t } = useTranslation();
	const { formatDistance } = useFormatter();
	return (
		<ChipRow>
			<ChoiceFilterChip
				title={t("filters.brand")}
				options={useCatalog("brands").options}
				values={filters.brand}
				onChange={brand => onChange({ brand })}
			/>
			<FilterChip
				title={t("filters.distance")}
				valueLabel={filters.radiusKm && formatDistance(filters.radiusKm, "km")}
				renderSheet={sheetProps => (
					<RadiusSheet
						value={filters.radiusKm}
						onChange={radiusKm => onChange({ radiusKm })}
						{...sheetProps}
					/>
				)}
			/>
			<ChoiceFilterChip
				title={t("filters.specialization")}
				options={useCatalog("specializations").options}
				values={filters.specialization}
				onChange={specialization => onChange({ specialization })}
			/>
			<ChoiceFilterChip
				title={t("filters.service")}
				options={useCatalog("services").options}
				values={filters.service}
				onChange={service => onChange({ service })}
			/>
		</ChipRow>
	);
};
