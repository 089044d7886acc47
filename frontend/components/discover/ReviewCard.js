import { useSession } from "../../context/SessionContext";
import { useReportAction } from "../../hooks/useContentActions";
import { useFormatter } from "../../hooks/useFormatter";
import { Avatar } from "../Avatar";
import { Card } from "../Card";
import { Column, Row } from "../Layout";
import { MenuButton } from "../sheets/ActionSheet";
import { Caption, Text } from "../Text";
import { TranslatableText } from "../TranslatableText";
import { Stars } from "./Rating";

export const ReviewCard = ({ review }) => {
	const { formatDate } = useFormatter();
	const isOwn = useSession().user?.id === review.authorId;
	const reportAction = useReportAction("review", review.id);
	return (
		<Card gap={8}>
			<Row gap={12}>
				<Avatar name={review.authorName} />
				<Column gap={0} flex={1}>
					<Text variant="label" numberOfLines={1}>
						{review.authorName}
					</Text>
					<Row>
						<Stars rating={review.rating} />
						<Caption>{formatDate(review.createdAt)}</Caption>
					</Row>
				</Column>
				{isOwn ? null : <MenuButton title={review.authorName} actions={[reportAction]} />}
			</Row>
			{review.text ? <TranslatableText text={review.text} isOwn={isOwn} /> : null}
		</Card>
	);
};
