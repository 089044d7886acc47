import { useTranslation } from "react-i18next";

import { useFormatter } from "../../hooks/useFormatter";
import { formatEntryFacts } from "../../utils/entries";
import { joinDetails } from "../../utils/text";
import { Card, CardGroup } from "../Card";
import { PickerInput, useOptions } from "../form/PickerField";
import { Column, Row } from "../Layout";
import { ListRow } from "../ListRow";
import { Notice } from "../Notice";
import { Section } from "../Section";
import { Caption, Text } from "../Text";
import { ImportQuestions } from "./ImportQuestions";

const IMPORT_FIELDS = [
	"ignore",
	"date",
	"title",
	"description",
	"mileage",
	"unit",
	"cost",
	"currency",
	"day",
	"month",
	"year",
];

/** @param {{preview: import("../../services/api/schema").EntryImport}} props */
export const ImportPreview = ({ preview, mileageUnit, answers, onAnswer }) => {
	const { t } = useTranslation();
	const formatter = useFormatter();
	const fieldOptions = useOptions("importField", IMPORT_FIELDS);
	const fields = answers.columns ?? preview.columns.map(({ field }) => field);

	const renderColumn = ({ header, example }, columnIndex) => {
		const label = header || t("import.columnNumber", { number: columnIndex + 1 });
		const mapColumn = newField =>
			onAnswer({
				columns: fields.map((field, index) => (index === columnIndex ? newField : field)),
			});
		return (
			<Row key={columnIndex} gap={12}>
				<Column gap={0} flex={1}>
					<Text variant="label" numberOfLines={1}>
						{label}
					</Text>
					<Caption numberOfLines={1}>{example}</Caption>
				</Column>
				<Column flex={1.2}>
					<PickerInput
						label={label}
						options={fieldOptions}
						value={fields[columnIndex]}
						onChange={mapColumn}
					/>
				</Column>
			</Row>
		);
	};

	const renderError = ({ line, column, code, value }, index) => (
		<ListRow
			key={index}
			icon="alert-circle"
			tone="error"
			title={t("import.errorPosition", { line, column })}
			subtitle={joinDetails(value, t(`importError.${code}`))}
		/>
	);

	const renderEntry = ({ title, date, mileage, cost, currency }, index) => (
		<ListRow
			key={index}
			title={title}
			subtitle={formatEntryFacts({ date, mileage }, mileageUnit, formatter)}
			value={cost && formatter.formatMoney(cost, currency)}
		/>
	);

	return (
		<>
			<ImportQuestions
				questions={preview.questions}
				answers={answers}
				onAnswer={onAnswer}
			/>
			{preview.errorCount > 0 ? (
				<Section title={t("import.errorCount", { count: preview.errorCount })}>
					<Caption>{t("import.fixErrors")}</Caption>
					<CardGroup>{preview.errors.map(renderError)}</CardGroup>
				</Section>
			) : null}
			<Section title={t("import.columns")}>
				<Card>{preview.columns.map(renderColumn)}</Card>
			</Section>
			{preview.duplicateCount > 0 ? (
				<Notice message={t("import.duplicates", { count: preview.duplicateCount })} />
			) : null}
			{preview.entries.length > 0 && preview.questions.length === 0 ? (
				<Section title={t("import.preview")}>
					<CardGroup>{preview.entries.map(renderEntry)}</CardGroup>
				</Section>
			) : null}
		</>
	);
};
