import { useTranslation } from "react-i18next";

import { FormScreen } from "../../components/form/FormScreen";
import { TextField } from "../../components/form/TextField";
import { PhotoCard } from "../../components/media/PhotoCard";
import { usePortfolioWriter } from "../../hooks/useBusiness";
import { useSubmitForm } from "../../hooks/useSubmitForm";
import { captionSchema } from "../../utils/schemas/professional";

export const CaptionFormScreen = ({ route }) => {
	const { item } = route.params;
	const { t } = useTranslation();
	const { updateItem } = usePortfolioWriter();
	const form = useSubmitForm({
		schema: captionSchema,
		defaultValues: { caption: item.caption },
		onSubmit: values => updateItem(item.id, values),
	});
	return (
		<FormScreen form={form} title={t("portfolio.editCaption")}>
			<PhotoCard mediaKey={item.posterKey ?? item.mediaKey}>
				<TextField
					control={form.control}
					name="caption"
					label={t("portfolio.caption")}
					multiline
				/>
			</PhotoCard>
		</FormScreen>
	);
};
