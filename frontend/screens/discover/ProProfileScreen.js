import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { ContactButton } from "../../components/discover/ContactButton";
import { ProOverview } from "../../components/discover/ProOverview";
import { ReviewCard } from "../../components/discover/ReviewCard";
import { EmptyState } from "../../components/EmptyState";
import { Row } from "../../components/Layout";
import { Gallery } from "../../components/media/Gallery";
import { PhotoScreen } from "../../components/PhotoScreen";
import { QueryList } from "../../components/QueryList";
import { RecordGate } from "../../components/RecordGate";
import { SaveButton } from "../../components/SaveButton";
import { MenuButton } from "../../components/sheets/ActionSheet";
import { useSession } from "../../context/SessionContext";
import { useRecordView } from "../../hooks/useAnalytics";
import { useReportAction, useShareAction } from "../../hooks/useContentActions";
import { usePortfolio, usePro, useReviews } from "../../hooks/usePros";
import { useRequireSignIn } from "../../hooks/useRequireSignIn";

const ProProfile = ({ pro, distanceKm }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { user } = useSession();
	const portfolio = usePortfolio(pro.id).data ?? [];
	const reviewsQuery = useReviews(pro.id);
	const shareAction = useShareAction(pro.businessName, `pros/${pro.id}`);
	const reportAction = useReportAction("pro", pro.id);
	const writeReview = useRequireSignIn(() =>
		navigation.navigate("ReviewForm", { proId: pro.id }),
	);
	useRecordView({ proId: pro.id });

	const renderActions = variant => (
		<>
			{pro.isOwn ? null : <SaveButton targetType="pro" target={pro} variant={variant} />}
			<MenuButton
				title={pro.businessName}
				variant={variant}
				actions={[shareAction, !pro.isOwn && reportAction]}
			/>
		</>
	);

	const footer = (
		<Row>
			<ContactButton pro={pro} />
			{user?.role === "moderator" ? null : (
				<Button
					label={pro.ownReview ? t("reviews.edit") : t("reviews.write")}
					variant="secondary"
					grow={1}
					onPress={writeReview}
				/>
			)}
		</Row>
	);

	return (
		<PhotoScreen
			title={pro.businessName}
			renderActions={renderActions}
			footer={pro.isOwn ? null : footer}
		>
			{scrollProps => (
				<QueryList
					query={reviewsQuery}
					hero={<Gallery photoKeys={pro.coverKey ? [pro.coverKey] : []} />}
					header={<ProOverview pro={pro} portfolio={portfolio} distanceKm={distanceKm} />}
					renderItem={review => <ReviewCard review={review} />}
					emptyState={
						<EmptyState icon="star-outline" tone="warning" title={t("reviews.none")} />
					}
					{...scrollProps}
				/>
			)}
		</PhotoScreen>
	);
};

export const ProProfileScreen = ({ route }) => {
	const { t } = useTranslation();
	return (
		<RecordGate
			query={usePro(route.params.proId)}
			unavailableMessage={t("validation.pro_unavailable")}
		>
			{pro => <ProProfile pro={pro} distanceKm={route.params.distanceKm} />}
		</RecordGate>
	);
};
