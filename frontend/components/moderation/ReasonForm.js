import { useTranslation } from "react-i18next";

import { useSubmitForm } from "../../hooks/useSubmitForm";
import { reasonSchema } from "../../utils/schemas/professional";
import { Card } from "../Card";
import { FormScreen } from "../form/FormScreen";
import { TextField } from "../form/TextField";

/** A modal form with one required reason. */
export const ReasonForm = ({ title, hint, submitLabel, onSubmit }) => {
	const { t } = useTranslation();
	const form = useSubmitForm({
		schema: reasonSchema,
		defaultValues: { reason: "" },
		onSubmit: ({ reason }) => onSubmit(reason),
	});
	return (
		<FormScreen form={form} title={title} submitLabel={submitLabel}>
			<Card>
				<TextField
					control={form.control}
					name="reason"
					label={t("fields.reason")}
					hint={hint}
					multiline
					autoFocus
				/>
			</Card>
		</FormScreen>
	);
};
