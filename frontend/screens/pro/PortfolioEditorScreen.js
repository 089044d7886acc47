import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { PortfolioThumbnail } from "../../components/discover/PortfolioGrid";
import { EmptyState } from "../../components/EmptyState";
import { ListRow } from "../../components/ListRow";
import { useFilePicker } from "../../components/media/useFilePicker";
import { UploadProgress } from "../../components/ProgressBar";
import { QueryList } from "../../components/QueryList";
import { Screen } from "../../components/Screen";
import { MenuButton } from "../../components/sheets/ActionSheet";
import { LIMITS } from "../../constants";
import { useAction } from "../../hooks/useAction";
import { useOwnPortfolio, usePortfolioWriter } from "../../hooks/useBusiness";
import { useConfirmedAction } from "../../hooks/useConfirm";

export const PortfolioEditorScreen = ({ navigation }) => {
	const { t } = useTranslation();
	const query = useOwnPortfolio();
	const writer = usePortfolioWriter();
	const moveItem = useAction((item, order) => writer.updateItem(item.id, { order }));
	const deleteItem = useConfirmedAction(
		{ title: t("portfolio.deleteTitle") },
		writer.deleteItem,
	);
	const picker = useFilePicker({
		title: t("portfolio.add"),
		sources: ["camera", "library", "video"],
		maxCount: LIMITS.filesPerRecord,
		onPick: async files => {
			for (const file of files) await writer.addItem(file);
		},
	});

	const renderItem = (item, index) => {
		const title = item.caption || t(`portfolioKind.${item.kind}`);
		const actions = [
			{
				icon: "create-outline",
				title: t("portfolio.editCaption"),
				onPress: () => navigation.navigate("CaptionForm", { item }),
			},
			index > 0 && {
				icon: "star-outline",
				title: t("files.makeCover"),
				onPress: () => moveItem.run(item, 0),
			},
			index > 0 && {
				icon: "arrow-up",
				title: t("files.moveEarlier"),
				onPress: () => moveItem.run(item, index - 1),
			},
			index < query.data.length - 1 && {
				icon: "arrow-down",
				title: t("files.moveLater"),
				onPress: () => moveItem.run(item, index + 1),
			},
			{
				icon: "trash-outline",
				tone: "error",
				title: t("common.delete"),
				onPress: () => deleteItem.run(item.id),
			},
		];
		return (
			<Card isFlush>
				<ListRow
					leading={<PortfolioThumbnail item={item} size={72} />}
					title={title}
					subtitle={index === 0 ? t("files.cover") : null}
					accessory={<MenuButton title={title} actions={actions} />}
					onPress={() =>
						navigation.navigate("MediaViewer", { items: query.data, initialIndex: index })
					}
				/>
			</Card>
		);
	};

	const footer = (
		<>
			<UploadProgress />
			<Button
				label={t("portfolio.add")}
				icon="add"
				isLoading={picker.isPicking}
				onPress={picker.open}
			/>
		</>
	);

	return (
		<Screen title={t("portfolio.title")} footer={footer}>
			<QueryList
				query={query}
				renderItem={renderItem}
				emptyState={
					<EmptyState
						icon="images-outline"
						title={t("portfolio.emptyTitle")}
						message={t("portfolio.emptyMessage")}
					/>
				}
			/>
			{picker.sheet}
		</Screen>
	);
};
