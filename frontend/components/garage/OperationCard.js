import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useAction } from "../../hooks/useAction";
import { useConfirmedAction } from "../../hooks/useConfirm";
import { useErrorMessages } from "../../hooks/useErrorMessages";
import { useGarage } from "../../hooks/useGarage";
import { AppError } from "../../utils/AppError";
import { joinDetails } from "../../utils/text";
import { Button } from "../Button";
import { Card } from "../Card";
import { Column, Row } from "../Layout";
import { Notice } from "../Notice";
import { Caption, Text } from "../Text";
import { SyncBadge } from "./SyncStatus";

const FORM_SCREENS = {
	vehicles: "VehicleForm",
	entries: "EntryForm",
	valuations: "ValuationForm",
	reminders: "ReminderForm",
	documents: "DocumentNameForm",
};

/** A queued write. A failed one offers Edit, Retry and Discard. */
export const OperationCard = ({ operation }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { describeError } = useErrorMessages();
	const garage = useGarage();
	const { resource, method, recordId, vehicleId, failure } = operation;

	const retry = useAction(() => garage.retryOperation(operation));
	const discard = useConfirmedAction(
		{
			title: t("sync.discardTitle"),
			message: t("sync.discardMessage"),
			confirmLabel: t("common.discard"),
		},
		() => garage.discardOperations([operation]),
	);
	const edit = useAction(async () => {
		const vehicle = (await garage.readResource("vehicles", operation)).find(
			({ id }) => id === vehicleId,
		);
		const records = await garage.readResource(resource, operation);
		const record = (records.items ?? records).find(({ id }) => id === recordId);
		if (!vehicle || !record) throw new AppError("not_found");
		navigation.navigate(FORM_SCREENS[resource], { vehicle, record });
	});

	return (
		<Card>
			<Row>
				<Column gap={0} flex={1}>
					<Text variant="label" selectable>
						{operation.label}
					</Text>
					<Caption>
						{joinDetails(t(`syncResource.${resource}`), t(`syncMethod.${method}`))}
					</Caption>
				</Column>
				<SyncBadge record={{ syncState: failure ? "failed" : "pending" }} />
			</Row>
			{failure ? (
				<>
					{operation.body.description ? (
						<Caption selectable>{operation.body.description}</Caption>
					) : null}
					<Notice tone="error" message={describeError(failure)} />
					<Row wrap>
						{["create", "update"].includes(method) ? (
							<Button
								label={t("common.edit")}
								variant="secondary"
								grow={1}
								onPress={edit.run}
							/>
						) : null}
						<Button
							label={t("common.retry")}
							variant="secondary"
							grow={1}
							onPress={retry.run}
						/>
						<Button
							label={t("common.discard")}
							variant="destructive"
							grow={1}
							onPress={discard.run}
						/>
					</Row>
				</>
			) : null}
		</Card>
	);
};
