import { isNotNil } from "es-toolkit";

/** Returns the labelled, non-empty specification fields of a vehicle or a car listing. */
export const listSpecifications = (car, t, { formatDistance }) =>
	Object.entries({
		mileage: isNotNil(car.mileage) && formatDistance(car.mileage, car.mileageUnit),
		transmission: t(`transmission.${car.transmission}`),
		engine: car.engine,
		color: car.color,
		condition: car.condition && t(`condition.${car.condition}`),
		matchingNumbers: t(`matchingNumbers.${car.matchingNumbers}`),
		vin: car.vin,
	}).flatMap(([field, value]) => (value ? { label: t(`fields.${field}`), value } : []));
