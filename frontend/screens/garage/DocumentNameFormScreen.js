import { useTranslation } from "react-i18next";

import { Card } from "../../components/Card";
import { FormScreen } from "../../components/form/FormScreen";
import { TextField } from "../../components/form/TextField";
import { useSaveRecord } from "../../hooks/useGarage";
import { useSubmitForm } from "../../hooks/useSubmitForm";
import { documentNameSchema } from "../../utils/schemas/garage";

export const DocumentNameFormScreen = ({ route }) => {
	const { vehicle, record: document } = route.params;
	const { t } = useTranslation();
	const saveDocument = useSaveRecord("documents", vehicle, document);
	const form = useSubmitForm({
		schema: documentNameSchema,
		defaultValues: { name: document.name },
		onSubmit: values => saveDocument(values.name, { values }),
	});

	return (
		<FormScreen form={form} title={t("documents.rename")} worksOffline>
			<Card>
				<TextField
					control={form.control}
					name="name"
					label={t("fields.name")}
					autoFocus
				/>
			</Card>
		</FormScreen>
	);
};
