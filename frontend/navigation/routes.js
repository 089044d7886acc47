import { AboutScreen } from "../screens/account/AboutScreen";
import { DeleteAccountScreen } from "../screens/account/DeleteAccountScreen";
import { ExportScreen } from "../screens/account/ExportScreen";
import { ProfileFormScreen } from "../screens/account/ProfileFormScreen";
import { PortfolioScreen } from "../screens/discover/PortfolioScreen";
import { ProProfileScreen } from "../screens/discover/ProProfileScreen";
import { ReviewFormScreen } from "../screens/discover/ReviewFormScreen";
import { DocumentNameFormScreen } from "../screens/garage/DocumentNameFormScreen";
import { DueRemindersScreen } from "../screens/garage/DueRemindersScreen";
import { EntryDetailScreen } from "../screens/garage/EntryDetailScreen";
import { EntryFormScreen } from "../screens/garage/EntryFormScreen";
import { GrantFormScreen } from "../screens/garage/GrantFormScreen";
import { HistoryImportScreen } from "../screens/garage/HistoryImportScreen";
import { HistoryReportScreen } from "../screens/garage/HistoryReportScreen";
import { MileageFormScreen } from "../screens/garage/MileageFormScreen";
import { ReminderCompletionScreen } from "../screens/garage/ReminderCompletionScreen";
import { ReminderFormScreen } from "../screens/garage/ReminderFormScreen";
import { TransferFormScreen } from "../screens/garage/TransferFormScreen";
import { UnsentChangesScreen } from "../screens/garage/UnsentChangesScreen";
import { ValuationFormScreen } from "../screens/garage/ValuationFormScreen";
import { VehicleDetailScreen } from "../screens/garage/VehicleDetailScreen";
import { VehicleFormScreen } from "../screens/garage/VehicleFormScreen";
import { ListingDetailScreen } from "../screens/market/ListingDetailScreen";
import { ListingFormScreen } from "../screens/market/ListingFormScreen";
import { ListingHistoryScreen } from "../screens/market/ListingHistoryScreen";
import { MyListingsScreen } from "../screens/market/MyListingsScreen";
import { SellerListingsScreen } from "../screens/market/SellerListingsScreen";
import { BlockedUsersScreen } from "../screens/messages/BlockedUsersScreen";
import { ConversationScreen } from "../screens/messages/ConversationScreen";
import { InboxScreen } from "../screens/messages/InboxScreen";
import { DecisionFormScreen } from "../screens/moderation/DecisionFormScreen";
import { ModerationScreen } from "../screens/moderation/ModerationScreen";
import { ReportFormScreen } from "../screens/moderation/ReportFormScreen";
import { BusinessFormScreen } from "../screens/pro/BusinessFormScreen";
import { CaptionFormScreen } from "../screens/pro/CaptionFormScreen";
import { ClientVehiclesScreen } from "../screens/pro/ClientVehiclesScreen";
import { PortfolioEditorScreen } from "../screens/pro/PortfolioEditorScreen";
import { ProDashboardScreen } from "../screens/pro/ProDashboardScreen";
import { ProStatusScreen } from "../screens/pro/ProStatusScreen";

/** Screens that guests can open. */
export const publicScreens = {
	ProProfile: ProProfileScreen,
	Portfolio: PortfolioScreen,
	ListingDetail: ListingDetailScreen,
	ListingHistory: ListingHistoryScreen,
	SellerListings: SellerListingsScreen,
	About: AboutScreen,
};

/** Screens that need a signed-in user. */
export const privateScreens = {
	VehicleDetail: VehicleDetailScreen,
	EntryDetail: EntryDetailScreen,
	DueReminders: DueRemindersScreen,
	UnsentChanges: UnsentChangesScreen,
	HistoryImport: HistoryImportScreen,
	MyListings: MyListingsScreen,
	Inbox: InboxScreen,
	Conversation: ConversationScreen,
	BlockedUsers: BlockedUsersScreen,
	ProStatus: ProStatusScreen,
	ProDashboard: ProDashboardScreen,
	PortfolioEditor: PortfolioEditorScreen,
	ClientVehicles: ClientVehiclesScreen,
	Moderation: ModerationScreen,
	Export: ExportScreen,
	DeleteAccount: DeleteAccountScreen,
};

/** Forms, which open as modals and need a signed-in user. */
export const formScreens = {
	VehicleForm: VehicleFormScreen,
	MileageForm: MileageFormScreen,
	EntryForm: EntryFormScreen,
	ValuationForm: ValuationFormScreen,
	ReminderForm: ReminderFormScreen,
	ReminderCompletion: ReminderCompletionScreen,
	DocumentNameForm: DocumentNameFormScreen,
	GrantForm: GrantFormScreen,
	HistoryReport: HistoryReportScreen,
	TransferForm: TransferFormScreen,
	ReviewForm: ReviewFormScreen,
	ListingForm: ListingFormScreen,
	BusinessForm: BusinessFormScreen,
	CaptionForm: CaptionFormScreen,
	ReportForm: ReportFormScreen,
	DecisionForm: DecisionFormScreen,
	ProfileForm: ProfileFormScreen,
};
