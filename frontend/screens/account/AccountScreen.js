import { useTranslation } from "react-i18next";

import { SettingsGroup } from "../../components/account/SettingsGroup";
import { Avatar } from "../../components/Avatar";
import { Card, CardGroup } from "../../components/Card";
import { GuestState } from "../../components/EmptyState";
import { ListRow } from "../../components/ListRow";
import { Screen, ScrollContent } from "../../components/Screen";
import { Section } from "../../components/Section";
import { useSession } from "../../context/SessionContext";
import { useAccountCounts, useSignOut } from "../../hooks/useAccount";
import { useBusinessProfile } from "../../hooks/useBusiness";

export const AccountScreen = ({ navigation }) => {
	const { t } = useTranslation();
	const { user } = useSession();
	const counts = useAccountCounts();
	const proStatus = useBusinessProfile().data?.status;
	const signOut = useSignOut();
	const linkTo = screenName => () => navigation.navigate(screenName);

	return (
		<Screen title={t("account.title")} isTab>
			<ScrollContent>
				{user ? (
					<>
						<CardGroup>
							<ListRow
								leading={<Avatar name={user.displayName} size={56} />}
								title={user.displayName}
								subtitle={user.email}
								onPress={linkTo("ProfileForm")}
							/>
						</CardGroup>
						<CardGroup>
							<ListRow
								icon="pricetags-outline"
								tone="warning"
								title={t("listing.mine")}
								value={counts.publishedListingCount}
								onPress={linkTo("MyListings")}
							/>
							<ListRow
								icon="chatbubbles-outline"
								title={t("messages.title")}
								value={counts.unreadMessageCount}
								onPress={linkTo("Inbox")}
							/>
							{proStatus === "verified" ? (
								<ListRow
									icon="stats-chart-outline"
									tone="success"
									title={t("pro.dashboard")}
									onPress={linkTo("ProDashboard")}
								/>
							) : (
								<ListRow
									icon="shield-checkmark-outline"
									tone="success"
									title={t("pro.become")}
									value={proStatus && t(`proStatus.${proStatus}`)}
									onPress={linkTo("ProStatus")}
								/>
							)}
							{user.role === "moderator" ? (
								<ListRow
									icon="flag-outline"
									title={t("moderation.title")}
									onPress={linkTo("Moderation")}
								/>
							) : null}
						</CardGroup>
					</>
				) : (
					<Card>
						<GuestState
							icon="person-outline"
							title={t("account.guestTitle")}
							message={t("account.guestMessage")}
						/>
					</Card>
				)}
				<SettingsGroup />
				<CardGroup>
					<ListRow
						icon="information-circle-outline"
						title={t("about.title")}
						onPress={linkTo("About")}
					/>
				</CardGroup>
				{user ? (
					<Section title={t("account.dataSection")}>
						<CardGroup>
							<ListRow
								icon="download-outline"
								title={t("export.title")}
								onPress={linkTo("Export")}
							/>
							<ListRow
								icon="ban-outline"
								title={t("messages.blockedUsers")}
								onPress={linkTo("BlockedUsers")}
							/>
							<ListRow
								icon="log-out-outline"
								title={t("account.signOut")}
								onPress={signOut.run}
							/>
							<ListRow
								icon="trash-outline"
								tone="error"
								title={t("deletion.title")}
								onPress={linkTo("DeleteAccount")}
							/>
						</CardGroup>
					</Section>
				) : null}
			</ScrollContent>
		</Screen>
	);
};
