import { union } from "es-toolkit";
import { useTranslation } from "react-i18next";

import { MILEAGE_UNITS } from "../../constants";
import { getDeviceDefaults } from "../../services/deviceLocale";
import { Card } from "../Card";
import { listCurrencyOptions } from "../form/CurrencyField";
import { PickerInput, useOptions } from "../form/PickerField";
import { Column } from "../Layout";
import { Notice } from "../Notice";
import { SegmentedControl } from "../SegmentedControl";
import { Caption, Text } from "../Text";

/** Asks for what the file leaves open. An answered question stays, so that it can be changed. */
export const ImportQuestions = ({ questions, answers, onAnswer }) => {
	const { t } = useTranslation();
	const optionsByParameter = {
		unit: useOptions("mileageUnit", MILEAGE_UNITS),
		dateOrder: useOptions("dateOrder", ["dmy", "mdy"]),
		decimalMark: useOptions("decimalMark", ["comma", "point"]),
		currency: [
			{ value: "", label: t("common.choose") },
			...listCurrencyOptions(getDeviceDefaults().currency, { includesHistoric: true }),
		],
	};
	const relevantParameters = union(
		Object.keys(answers),
		questions.map(({ parameter }) => parameter),
	);

	const renderQuestion = ([parameter, options]) => {
		const label = t(`importQuestion.${parameter}`);
		const example = questions.find(question => question.parameter === parameter)?.example;
		const Control = parameter === "currency" ? PickerInput : SegmentedControl;
		return (
			<Card key={parameter}>
				<Column gap={0}>
					<Text variant="label">{label}</Text>
					{example ? (
						<Caption color="warning">{t("import.example", { example })}</Caption>
					) : null}
				</Column>
				<Control
					label={label}
					options={options}
					value={answers[parameter] ?? ""}
					onChange={value => onAnswer({ [parameter]: value })}
				/>
			</Card>
		);
	};

	return (
		<>
			{questions.some(({ parameter }) => parameter === "columns") ? (
				<Notice tone="warning" message={t("importQuestion.columns")} />
			) : null}
			{Object.entries(optionsByParameter)
				.filter(([parameter]) => relevantParameters.includes(parameter))
				.map(renderQuestion)}
		</>
	);
};
