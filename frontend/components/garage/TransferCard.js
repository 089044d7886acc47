import { useTranslation } from "react-i18next";

import { useAction } from "../../hooks/useAction";
import { useConfirmedAction } from "../../hooks/useConfirm";
import { useFormatter } from "../../hooks/useFormatter";
import { useTransferWriter } from "../../hooks/useTransfers";
import { formatVehicleTitle, joinDetails } from "../../utils/text";
import { Button } from "../Button";
import { Card } from "../Card";
import { IconTile } from "../Icon";
import { Column, Row } from "../Layout";
import { Caption, Text } from "../Text";

export const TransferCard = ({ transfer }) => {
	const { t } = useTranslation();
	const { formatDate } = useFormatter();
	const writer = useTransferWriter();
	const endLabel = transfer.isIncoming ? t("transfer.decline") : t("transfer.withdraw");
	const accept = useAction(() => writer.acceptTransfer(transfer.id));
	const end = useConfirmedAction(
		{ title: t("transfer.endTitle"), confirmLabel: endLabel },
		() =>
			transfer.isIncoming
				? writer.declineTransfer(transfer.id)
				: writer.cancelTransfer(transfer.id),
	);

	return (
		<Card>
			<Row gap={12}>
				<IconTile name="swap-horizontal" tone="success" />
				<Column gap={0} flex={1}>
					<Text variant="heading">{formatVehicleTitle(transfer.vehicle)}</Text>
					<Caption>
						{transfer.isIncoming
							? t("transfer.incoming", { name: transfer.sellerName })
							: t("transfer.outgoing", { email: transfer.email })}
					</Caption>
				</Column>
			</Row>
			<Caption>
				{joinDetails(
					t("entries.count", { count: transfer.entryCount }),
					t("documents.count", { count: transfer.documentCount }),
					t("access.until", { date: formatDate(transfer.expiresAt) }),
				)}
			</Caption>
			<Row>
				{transfer.isIncoming ? (
					<Button
						label={t("transfer.accept")}
						grow={1}
						isLoading={accept.isRunning}
						onPress={accept.run}
					/>
				) : null}
				<Button
					label={endLabel}
					variant="secondary"
					grow={1}
					isLoading={end.isRunning}
					onPress={end.run}
				/>
			</Row>
		</Card>
	);
};
