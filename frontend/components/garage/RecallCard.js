import { useTranslation } from "react-i18next";

import { useFormatter } from "../../hooks/useFormatter";
import { convertToSentenceCase, joinDetails } from "../../utils/text";
import { Badge } from "../Badge";
import { Card } from "../Card";
import { Column, Row } from "../Layout";
import { Caption, Text } from "../Text";
import { TranslatableText } from "../TranslatableText";

export const RecallCard = ({ recall }) => {
	const { t } = useTranslation();
	const { formatDate } = useFormatter();
	const paragraphs = [recall.summary, recall.consequence, recall.remedy]
		.filter(Boolean)
		.map(convertToSentenceCase);

	return (
		<Card>
			<Column gap={2}>
				<Text variant="heading">{convertToSentenceCase(recall.component)}</Text>
				<Caption>
					{joinDetails(
						recall.campaignNumber,
						recall.reportDate && formatDate(recall.reportDate),
					)}
				</Caption>
			</Column>
			<Row wrap>
				{recall.isEquipment ? (
					<Badge tone="warning" label={t("recalls.equipment")} />
				) : null}
				{recall.models.map(model => (
					<Badge key={model} label={model} />
				))}
			</Row>
			<TranslatableText text={paragraphs.join("\n\n")} />
		</Card>
	);
};
