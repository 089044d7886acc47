import { useTranslation } from "react-i18next";

import { useDeleteRecord } from "../../hooks/useGarage";
import { Button } from "../Button";
import { useCloseForm } from "../form/FormScreen";

/** Deletes the record that the surrounding FormScreen edits, and closes the form. */
export const DeleteRecordButton = ({ resource, vehicle, recordId, label }) => {
	const { t } = useTranslation();
	const deleteRecord = useDeleteRecord(resource, vehicle, {
		recordId,
		label,
		message: t("common.cannotUndo"),
		onDeleted: useCloseForm(),
	});
	return (
		<Button
			label={t("common.delete")}
			icon="trash-outline"
			variant="destructive"
			onPress={deleteRecord.run}
		/>
	);
};
