import { useTranslation } from "react-i18next";

import { Card } from "../../components/Card";
import { FormScreen } from "../../components/form/FormScreen";
import { TextField } from "../../components/form/TextField";
import { useFormatter } from "../../hooks/useFormatter";
import { useSaveRecord } from "../../hooks/useGarage";
import { useSubmitForm } from "../../hooks/useSubmitForm";
import { createMileageSchema } from "../../utils/schemas/garage";
import { formatVehicleTitle } from "../../utils/text";

export const MileageFormScreen = ({ route }) => {
	const { vehicle } = route.params;
	const { t } = useTranslation();
	const { locale, formatInput } = useFormatter();
	const saveVehicle = useSaveRecord("vehicles", vehicle, {
		...vehicle,
		mileage: vehicle.latestMileage,
	});
	const form = useSubmitForm({
		schema: createMileageSchema(locale),
		defaultValues: { mileage: formatInput(vehicle.latestMileage) },
		onSubmit: values => saveVehicle(formatVehicleTitle(vehicle), { values }),
	});

	return (
		<FormScreen form={form} title={t("vehicle.updateMileage")} worksOffline>
			<Card>
				<TextField
					control={form.control}
					name="mileage"
					label={t("fields.mileage")}
					hint={t("vehicle.mileageHint")}
					unit={vehicle.mileageUnit}
					inputMode="numeric"
					autoFocus
					selectTextOnFocus
				/>
			</Card>
		</FormScreen>
	);
};
