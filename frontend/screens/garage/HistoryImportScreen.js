import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { Card, CardGroup } from "../../components/Card";
import { EmptyState } from "../../components/EmptyState";
import { PickerInput } from "../../components/form/PickerField";
import { ImportPreview } from "../../components/garage/ImportPreview";
import { ListRow } from "../../components/ListRow";
import { QueryPlaceholder } from "../../components/QueryList";
import { Screen, ScrollContent } from "../../components/Screen";
import { Section } from "../../components/Section";
import { Caption } from "../../components/Text";
import { useShowToast } from "../../context/ToastContext";
import { useAction } from "../../hooks/useAction";
import { useEntryImport } from "../../hooks/useEntryImport";
import { pickSpreadsheet } from "../../services/filePicker";

export const HistoryImportScreen = ({ navigation, route }) => {
	const { vehicle } = route.params;
	const { t } = useTranslation();
	const showToast = useShowToast();
	const [file, setFile] = useState(null);
	const [answers, setAnswers] = useState({});
	const { previewQuery, commitImport } = useEntryImport(vehicle.id, file, answers);
	const preview = previewQuery.data;

	const pickFile = useAction(async () => {
		const [pickedFile] = await pickSpreadsheet();
		if (!pickedFile) return;
		setFile(pickedFile);
		setAnswers({});
	});

	const importEntries = useAction(async () => {
		const { newCount } = await commitImport();
		showToast({ tone: "success", message: t("import.done", { count: newCount }) });
		navigation.goBack();
	});

	const importButton = preview && (
		<Button
			label={t("import.submit", { count: preview.newCount })}
			disabled={
				preview.newCount === 0 || preview.errorCount > 0 || preview.questions.length > 0
			}
			isLoading={previewQuery.isFetching || importEntries.isRunning}
			onPress={importEntries.run}
		/>
	);

	return (
		<Screen
			title={t("import.title")}
			offlineMessage={t("offline.needsConnection")}
			footer={importButton}
		>
			<ScrollContent>
				{file ? (
					<CardGroup>
						<ListRow
							icon="grid-outline"
							tone="success"
							title={file.name}
							subtitle={t("import.chooseAnother")}
							onPress={pickFile.run}
						/>
					</CardGroup>
				) : (
					<EmptyState
						icon="grid-outline"
						tone="success"
						title={t("import.introTitle")}
						message={t("import.introMessage")}
						action={{ label: t("fileSource.document"), onPress: pickFile.run }}
					/>
				)}
				{file && !preview ? <QueryPlaceholder query={previewQuery} /> : null}
				{preview?.workbook ? (
					<Section title={t("import.sheet")}>
						<Card>
							<PickerInput
								label={t("import.sheet")}
								options={preview.workbook.sheetNames.map(value => ({
									value,
									label: value,
								}))}
								value={answers.sheet ?? preview.workbook.sheet}
								onChange={sheet => setAnswers({ sheet })}
							/>
							<Caption>{t("import.sheetHint")}</Caption>
						</Card>
					</Section>
				) : null}
				{preview?.columns.length > 0 ? (
					<ImportPreview
						preview={preview}
						mileageUnit={vehicle.mileageUnit}
						answers={answers}
						onAnswer={answer => setAnswers({ ...answers, ...answer })}
					/>
				) : null}
			</ScrollContent>
		</Screen>
	);
};
