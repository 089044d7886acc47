import { useTranslation } from "react-i18next";

import {
	CONDITIONS,
	MATCHING_NUMBERS,
	MILEAGE_UNITS,
	TRANSMISSIONS,
} from "../../constants";
import { getDeviceDefaults } from "../../services/deviceLocale";
import { Card } from "../Card";
import { FieldPair } from "../form/Field";
import { PickerField, useOptions } from "../form/PickerField";
import { SegmentedField } from "../form/SegmentedField";
import { TextField } from "../form/TextField";
import { Caption } from "../Text";
import { MakeField } from "./MakeField";

/** Returns the initial values of CarFields for a vehicle, a listing, or nothing. */
export const buildCarValues = (car = {}) => ({
	year: String(car.year ?? ""),
	make: car.make ?? "",
	model: car.model ?? "",
	vin: car.vin ?? "",
	mileage: String(car.mileage ?? ""),
	mileageUnit: car.mileageUnit ?? getDeviceDefaults().mileageUnit,
	engine: car.engine ?? "",
	transmission: car.transmission ?? "manual",
	color: car.color ?? "",
	condition: car.condition ?? "good",
	matchingNumbers: car.matchingNumbers ?? "unknown",
});

export const ConditionField = ({ control }) => {
	const { t } = useTranslation();
	const options = useOptions("condition", CONDITIONS).map(option => ({
		...option,
		hint: t(`conditionHint.${option.value}`),
	}));
	return (
		<PickerField
			control={control}
			name="condition"
			label={t("fields.condition")}
			options={options}
		/>
	);
};

/** The fields that the vehicle form and the car listing form share. */
export const CarFields = ({ control, lockedUnit }) => {
	const { t } = useTranslation();
	return (
		<>
			<Card>
				<MakeField control={control} />
				<FieldPair>
					<TextField
						control={control}
						name="model"
						label={t("fields.model")}
						autoCapitalize="words"
						autoCorrect={false}
					/>
					<TextField
						control={control}
						name="year"
						label={t("fields.year")}
						inputMode="numeric"
					/>
				</FieldPair>
				<FieldPair>
					<TextField
						control={control}
						name="mileage"
						label={t("fields.mileage")}
						inputMode="numeric"
					/>
					<PickerField
						control={control}
						name="mileageUnit"
						label={t("fields.mileageUnit")}
						options={useOptions("mileageUnit", lockedUnit ? [lockedUnit] : MILEAGE_UNITS)}
					/>
				</FieldPair>
				{lockedUnit ? <Caption>{t("validation.unit_locked")}</Caption> : null}
				<TextField
					control={control}
					name="vin"
					label={t("fields.vin")}
					placeholder={t("common.optional")}
					autoCapitalize="characters"
					autoCorrect={false}
				/>
			</Card>
			<Card>
				<TextField
					control={control}
					name="engine"
					label={t("fields.engine")}
					placeholder={t("vehicle.engineExample")}
				/>
				<FieldPair>
					<PickerField
						control={control}
						name="transmission"
						label={t("fields.transmission")}
						options={useOptions("transmission", TRANSMISSIONS)}
					/>
					<TextField
						control={control}
						name="color"
						label={t("fields.color")}
						placeholder={t("common.optional")}
					/>
				</FieldPair>
				<ConditionField control={control} />
				<SegmentedField
					control={control}
					name="matchingNumbers"
					label={t("fields.matchingNumbers")}
					options={useOptions("matchingNumbers", MATCHING_NUMBERS)}
				/>
			</Card>
		</>
	);
};
