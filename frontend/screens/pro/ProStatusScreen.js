import { useTranslation } from "react-i18next";

import workshopArtwork from "../../assets/workshop.jpg";
import { Button } from "../../components/Button";
import { Card, CardGroup } from "../../components/Card";
import { EmptyState } from "../../components/EmptyState";
import { Column } from "../../components/Layout";
import { ListRow } from "../../components/ListRow";
import { Notice } from "../../components/Notice";
import { QueryPlaceholder } from "../../components/QueryList";
import { Screen, ScrollContent } from "../../components/Screen";
import { DetailSkeleton } from "../../components/Skeleton";
import { useBusinessProfile } from "../../hooks/useBusiness";

const STATUS_STYLES = {
	pending: { icon: "hourglass-outline", tone: "warning" },
	verified: { icon: "shield-checkmark", tone: "success" },
	rejected: { icon: "close-circle-outline", tone: "error" },
	suspended: { icon: "pause-circle-outline", tone: "error" },
};

const ProBenefits = () => {
	const { t } = useTranslation();
	return (
		<Column gap={0}>
			<EmptyState artwork={workshopArtwork} title={t("pro.pitchTitle")} />
			<CardGroup>
				<ListRow
					icon="compass-outline"
					title={t("pro.benefitFound")}
					subtitle={t("pro.benefitFoundDetail")}
				/>
				<ListRow
					icon="shield-checkmark-outline"
					tone="success"
					title={t("pro.benefitSign")}
					subtitle={t("pro.benefitSignDetail")}
				/>
				<ListRow
					icon="pricetags-outline"
					tone="warning"
					title={t("pro.benefitSell")}
					subtitle={t("pro.benefitSellDetail")}
				/>
			</CardGroup>
		</Column>
	);
};

const ApplicationStatus = ({ profile }) => {
	const { t } = useTranslation();
	return (
		<Card>
			<EmptyState
				{...STATUS_STYLES[profile.status]}
				title={t(`proStatus.${profile.status}`)}
				message={t(`proStatusHint.${profile.status}`, { name: profile.businessName })}
			/>
			{profile.rejectReason ? (
				<Notice tone="error" title={t("fields.reason")} message={profile.rejectReason} />
			) : null}
		</Card>
	);
};

/** "Become PRO": the benefits, or the state of the user's application. */
export const ProStatusScreen = ({ navigation }) => {
	const { t } = useTranslation();
	const query = useBusinessProfile();
	const profile = query.data;
	const openForm = () => navigation.navigate("BusinessForm", { profile });

	const actionsByStatus = {
		pending: { label: t("pro.editApplication"), variant: "secondary", onPress: openForm },
		rejected: { label: t("pro.resubmit"), onPress: openForm },
		verified: {
			label: t("pro.dashboard"),
			onPress: () => navigation.replace("ProDashboard"),
		},
	};
	const action =
		profile === null
			? { label: t("pro.apply"), onPress: openForm }
			: actionsByStatus[profile?.status];

	return (
		<Screen title={t("pro.become")} footer={action ? <Button {...action} /> : null}>
			<ScrollContent>
				{profile === undefined ? (
					<QueryPlaceholder query={query} skeleton={<DetailSkeleton />} />
				) : null}
				{profile === null ? <ProBenefits /> : null}
				{profile ? <ApplicationStatus profile={profile} /> : null}
			</ScrollContent>
		</Screen>
	);
};
