import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useConfirmedAction } from "../../hooks/useConfirm";
import { useDocumentActions } from "../../hooks/useDocumentActions";
import { useFormatter } from "../../hooks/useFormatter";
import { useModerationWriter } from "../../hooks/useModeration";
import { joinDetails } from "../../utils/text";
import { Badge } from "../Badge";
import { Button, TextButton } from "../Button";
import { Card } from "../Card";
import { ExpertiseBadges } from "../discover/ExpertiseBadges";
import { Column, Row } from "../Layout";
import { Notice } from "../Notice";
import { Caption, Text } from "../Text";
import { TranslatableText } from "../TranslatableText";

const BusinessSummary = ({ profile }) => (
	<Column gap={2}>
		<Text variant="heading">{profile.businessName}</Text>
		<Caption selectable>
			{joinDetails(
				`${profile.address}, ${profile.city} (${profile.country})`,
				profile.phone,
				profile.email,
				profile.website,
			)}
		</Caption>
	</Column>
);

export const VerificationCard = ({ profile }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { decideCase } = useModerationWriter();
	const { openDocument } = useDocumentActions({ isTemporary: true });
	const { id, submittedAt, pendingBusinessName } = profile;

	const approve = useConfirmedAction(
		{
			title: t("moderation.approveTitle", {
				name: pendingBusinessName ?? profile.businessName,
			}),
			confirmLabel: t("decision.approve"),
			isDestructive: false,
		},
		() => decideCase("verifications", id, { decision: "approve", submittedAt }),
	);
	const reject = () =>
		navigation.navigate("DecisionForm", {
			queueName: "verifications",
			caseId: id,
			decision: "reject",
			submittedAt,
		});

	return (
		<Card>
			<BusinessSummary profile={profile} />
			{pendingBusinessName ? (
				<Notice
					tone="warning"
					icon="create-outline"
					title={t("moderation.newName")}
					message={pendingBusinessName}
				/>
			) : null}
			<ExpertiseBadges pro={profile} />
			{profile.about ? <TranslatableText text={profile.about} /> : null}
			<Button
				label={t("fields.registrationDocumentKey")}
				icon="document-text-outline"
				variant="secondary"
				isLoading={openDocument.isRunning}
				onPress={() =>
					openDocument.run({
						mediaKey: profile.registrationDocumentKey,
						name: profile.businessName,
					})
				}
			/>
			<Row>
				<Button
					label={t("decision.approve")}
					grow={1}
					isLoading={approve.isRunning}
					onPress={approve.run}
				/>
				<Button
					label={t("decision.reject")}
					variant="destructive"
					grow={1}
					onPress={reject}
				/>
			</Row>
		</Card>
	);
};

export const ReportCard = ({ report }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { formatDate } = useFormatter();
	const decide = decision =>
		navigation.navigate("DecisionForm", {
			queueName: "reports",
			caseId: report.id,
			decision,
		});
	const targetRoute = {
		listing: ["ListingDetail", { listingId: report.targetId }],
		pro: ["ProProfile", { proId: report.targetId }],
	}[report.targetType];

	return (
		<Card>
			<Row>
				<Badge tone="primary" label={t(`reportTarget.${report.targetType}`)} />
				<Caption flex={1} numberOfLines={1}>
					{report.authorName}
				</Caption>
				{targetRoute ? (
					<TextButton
						label={t("moderation.open")}
						isSmall
						onPress={() => navigation.push(...targetRoute)}
					/>
				) : null}
			</Row>
			<TranslatableText text={report.contentText} />
			<Notice
				tone="warning"
				icon="flag"
				title={joinDetails(report.reporterName, formatDate(report.createdAt))}
				message={report.reason}
			/>
			<Row>
				<Button
					label={t("decision.uphold")}
					variant="destructive"
					grow={1}
					onPress={() => decide("uphold")}
				/>
				<Button
					label={t("decision.dismiss")}
					variant="secondary"
					grow={1}
					onPress={() => decide("dismiss")}
				/>
			</Row>
		</Card>
	);
};

export const SuspensionCard = ({ profile }) => {
	const { t } = useTranslation();
	const { liftSuspension } = useModerationWriter();
	const lift = useConfirmedAction(
		{
			title: t("moderation.approveTitle", { name: profile.businessName }),
			confirmLabel: t("moderation.lift"),
			isDestructive: false,
		},
		() => liftSuspension(profile.id),
	);
	return (
		<Card>
			<BusinessSummary profile={profile} />
			<Notice tone="error" title={t("fields.reason")} message={profile.rejectReason} />
			<Button
				label={t("moderation.lift")}
				variant="secondary"
				isLoading={lift.isRunning}
				onPress={lift.run}
			/>
		</Card>
	);
};
