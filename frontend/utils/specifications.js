import { isNotNil } from "es-toolkit";

/** Returns the labelled, non-empty specification fields of a vehicle or a car listing. */
export const listSpecifications = (car, t, { formatDistance }) =>
	[
		{
			label: t("fields.mileage"),
			value: isNotNil(car.mileage) && formatDistance(car.mileage, car.mileageUnit),
		},
		{ label: t("fields.transmission"), value: t(`transmission.${car.transmission}`) },
		{ label: t("fields.engine"), value: car.engine },
		{ label: t("fields.color"), value: car.color },
		{ label: t("fields.condition"), value: t(`condition.${car.condition}`) },
		{
			label: t("fields.matchingNumbers"),
			value: t(`matchingNumbers.${car.matchingNumbers}`),
		},
		{ label: t("fields.vin"), value: car.vin },
	].filter(({ value }) => value);
