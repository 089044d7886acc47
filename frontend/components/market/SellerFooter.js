import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAction } from "../../hooks/useAction";
import { useConfirmedAction } from "../../hooks/useConfirm";
import { useListingWriter } from "../../hooks/useListings";
import { Button } from "../Button";
import { Row } from "../Layout";
import { ActionSheet } from "../sheets/ActionSheet";

const NEXT_STATES = {
	active: ["reserved", "sold", "removed"],
	reserved: ["active", "sold", "removed"],
	sold: ["active"],
	removed: ["active"],
};

const STATE_ACTIONS = {
	active: { icon: "pricetag-outline", tone: "success" },
	reserved: { icon: "time-outline", tone: "warning" },
	sold: { icon: "checkmark-done" },
	removed: { icon: "eye-off-outline", tone: "error" },
};

/** The seller's buttons: edit the listing, and change its state or delete a draft. */
export const SellerFooter = ({ listing }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const writer = useListingWriter();
	const [isSheetOpen, setIsSheetOpen] = useState(false);

	const offerTransfer = useConfirmedAction(
		{
			title: t("transfer.offerTitle"),
			message: t("transfer.offerMessage"),
			confirmLabel: t("transfer.title"),
			cancelLabel: t("common.notNow"),
			isDestructive: false,
		},
		() => navigation.navigate("TransferForm", { vehicle: { id: listing.vehicleId } }),
	);
	const changeState = useAction(async state => {
		await writer.updateListing(listing.id, { state });
		if (state === "sold" && listing.vehicleId) offerTransfer.run();
	});
	const deleteDraft = useConfirmedAction(
		{ title: t("listing.deleteDraftTitle") },
		async () => {
			await writer.deleteDraft(listing.id);
			navigation.goBack();
		},
	);

	const stateActions = NEXT_STATES[listing.state]?.map(state => ({
		...STATE_ACTIONS[state],
		title: t(`listingAction.${state}`),
		onPress: () => changeState.run(state),
	}));

	return (
		<Row>
			<Button
				label={t("common.edit")}
				icon="create-outline"
				grow={1}
				onPress={() =>
					navigation.navigate("ListingForm", { kind: listing.kind, listing })
				}
			/>
			{stateActions ? (
				<Button
					label={t("listing.changeState")}
					variant="secondary"
					grow={1}
					isLoading={changeState.isRunning}
					onPress={() => setIsSheetOpen(true)}
				/>
			) : (
				<Button
					label={t("common.delete")}
					variant="destructive"
					grow={1}
					isLoading={deleteDraft.isRunning}
					onPress={deleteDraft.run}
				/>
			)}
			{isSheetOpen ? (
				<ActionSheet
					title={t("listing.changeState")}
					actions={stateActions}
					onClose={() => setIsSheetOpen(false)}
				/>
			) : null}
		</Row>
	);
};
