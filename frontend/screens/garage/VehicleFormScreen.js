import { useTranslation } from "react-i18next";

import { FilesField } from "../../components/form/FilesField";
import { FormScreen } from "../../components/form/FormScreen";
import { buildCarValues, CarFields } from "../../components/garage/CarFields";
import { useConfirm } from "../../hooks/useConfirm";
import { useFormatter } from "../../hooks/useFormatter";
import { useGarage } from "../../hooks/useGarage";
import { useRecordId } from "../../hooks/useRecordId";
import { useSubmitForm } from "../../hooks/useSubmitForm";
import { createVehicleSchema } from "../../utils/schemas/garage";
import { formatVehicleTitle } from "../../utils/text";

const NEW_VEHICLE_PREVIEW = { access: "owner", entryCount: 0, verifiedEntryCount: 0 };

export const VehicleFormScreen = ({ route }) => {
	const { vehicle } = route.params;
	const { t } = useTranslation();
	const { locale } = useFormatter();
	const confirm = useConfirm();
	const garage = useGarage();
	const vehicleId = useRecordId(vehicle);

	const form = useSubmitForm({
		schema: createVehicleSchema(locale),
		defaultValues: {
			...buildCarValues(vehicle),
			photos: vehicle?.photoKeys.map(key => ({ key })) ?? [],
		},
		onSubmit: ({ photos, ...fields }) =>
			garage.saveRecord(
				{
					resource: "vehicles",
					vehicleId,
					recordId: vehicleId,
					label: formatVehicleTitle(fields),
				},
				{
					previous: vehicle,
					values: { ...fields, photoKeys: photos.map(({ key }) => key) },
					preview: vehicle ? {} : NEW_VEHICLE_PREVIEW,
					photos: photos.filter(({ uri }) => uri),
				},
			),
	});

	const confirmUnitChange = async () =>
		!vehicle ||
		form.getValues("mileageUnit") === vehicle.mileageUnit ||
		confirm({
			title: t("vehicle.changeUnitTitle"),
			message: t("vehicle.changeUnitMessage"),
			confirmLabel: t("vehicle.changeUnit"),
		});

	return (
		<FormScreen
			form={form}
			title={vehicle ? t("vehicle.edit") : t("vehicle.new")}
			submitLabel={t("vehicle.save")}
			worksOffline
			confirmSubmit={confirmUnitChange}
		>
			<FilesField
				control={form.control}
				name="photos"
				label={t("fields.photoKeys")}
				ordering="cover"
			/>
			<CarFields
				control={form.control}
				lockedUnit={vehicle?.verifiedEntryCount > 0 ? vehicle.mileageUnit : null}
			/>
		</FormScreen>
	);
};
