import type { ComponentType } from 'react';
import type {
  GuestRoutes,
  NewcomerRoutes,
  RouteProps,
  Routes,
  SignedInRoutes,
} from '../routing/routes';
import { AccountScreen } from '../screens/account/AccountScreen';
import { PrivacyScreen } from '../screens/account/PrivacyScreen';
import { AuditLogScreen } from '../screens/admin/AuditLogScreen';
import { MemberDetailScreen } from '../screens/admin/MemberDetailScreen';
import { MembersScreen } from '../screens/admin/MembersScreen';
import { OverviewScreen } from '../screens/admin/OverviewScreen';
import { AreaScreen } from '../screens/areas/AreaScreen';
import { ForgotPasswordScreen } from '../screens/auth/ForgotPasswordScreen';
import { RegisterScreen } from '../screens/auth/RegisterScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { BadgeFormScreen } from '../screens/badges/BadgeFormScreen';
import { ManageBadgesScreen } from '../screens/badges/ManageBadgesScreen';
import { EditContestScreen, NewContestScreen } from '../screens/contests/ContestFormScreens';
import { ContestsScreen } from '../screens/contests/ContestsScreen';
import { DonateScreen } from '../screens/donations/DonateScreen';
import { DonationResultScreen } from '../screens/donations/DonationResultScreen';
import { LedgerDetailScreen } from '../screens/donations/LedgerDetailScreen';
import { LedgerScreen } from '../screens/donations/LedgerScreen';
import { MyDonationsScreen } from '../screens/donations/MyDonationsScreen';
import { AttendanceScreen } from '../screens/events/AttendanceScreen';
import { CheckInCodeScreen } from '../screens/events/CheckInCodeScreen';
import { CheckInScreen } from '../screens/events/CheckInScreen';
import { EventDetailScreen } from '../screens/events/EventDetailScreen';
import {
  CopyEventScreen,
  EditEventScreen,
  NewEventScreen,
} from '../screens/events/EventFormScreens';
import { ManageEventsScreen } from '../screens/events/ManageEventsScreen';
import { GroupApplicationScreen, ResubmitGroupScreen } from '../screens/groups/ApplicationScreens';
import { ApplicationsScreen } from '../screens/groups/ApplicationsScreen';
import { EditGroupScreen } from '../screens/groups/EditGroupScreen';
import { GroupDetailScreen } from '../screens/groups/GroupDetailScreen';
import { GroupMembersScreen } from '../screens/groups/GroupMembersScreen';
import { GroupsScreen } from '../screens/groups/GroupsScreen';
import { ImportMembersScreen } from '../screens/groups/ImportMembersScreen';
import { ListedGroupScreen } from '../screens/groups/ListedGroupScreen';
import { MyGroupsScreen } from '../screens/groups/MyGroupsScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { InviteScreen } from '../screens/inviting/InviteScreen';
import { ArticleScreen } from '../screens/news/ArticleScreen';
import { ComposeScreen, EditArticleScreen } from '../screens/news/ComposeScreens';
import { NewsScreen } from '../screens/news/NewsScreen';
import { OfficerLogScreen } from '../screens/officers/OfficerLogScreen';
import { OfficersScreen } from '../screens/officers/OfficersScreen';
import { ResetAccountsScreen } from '../screens/officers/ResetAccountsScreen';
import { OutboxScreen } from '../screens/outbox/OutboxScreen';
import { CoverageScreen } from '../screens/overview/CoverageScreen';
import { DayOverviewScreen } from '../screens/overview/OverviewView';
import { UnitListScreen } from '../screens/overview/UnitListScreen';
import { AppointScreen } from '../screens/people/AppointScreen';
import { PeopleScreen } from '../screens/people/PeopleScreen';
import { MyPostingScreen } from '../screens/postings/MyPostingScreen';
import { PostedUnitScreen, PostingDetailScreen } from '../screens/postings/PostedUnitScreens';
import { LocationPickerScreen } from '../screens/profile/LocationPickerScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { AreaIncidentsScreen } from '../screens/reports/AreaIncidentsScreen';
import { CivicReportScreen } from '../screens/reports/CivicReportScreen';
import { ElectionMonitoringScreen } from '../screens/reports/ElectionMonitoringScreen';
import { IncidentDetailScreen } from '../screens/reports/IncidentDetailScreen';
import { MyReportsScreen } from '../screens/reports/MyReportsScreen';
import { ReportIncidentScreen } from '../screens/reports/ReportIncidentScreen';
import { ResultDetailScreen } from '../screens/reports/ResultDetailScreen';
import { CorrectResultScreen } from '../screens/results/CorrectResultScreen';
import { QueuedSheetScreen } from '../screens/results/QueuedSheetScreen';
import { SheetsScreen } from '../screens/results/SheetsScreen';
import { SubmitResultScreen } from '../screens/results/SubmitResultScreen';
import { ReviewResultScreen } from '../screens/review/ReviewResultScreen';
import { TriageIncidentScreen } from '../screens/review/TriageIncidentScreen';
import { DeclaredResultScreen } from '../screens/situation-room/DeclaredResultScreen';
import { ImportDeclaredScreen } from '../screens/situation-room/ImportDeclaredScreen';
import { ShortfallsScreen } from '../screens/situation-room/ShortfallsScreen';
import { SituationRoomScreen } from '../screens/situation-room/SituationRoomScreen';
import { TallyScreen } from '../screens/situation-room/TallyView';
import { UnverifiedUnitsScreen } from '../screens/situation-room/UnverifiedUnitsScreen';
import { ManageTasksScreen } from '../screens/tasks/ManageTasksScreen';
import { ReviewQueueScreen } from '../screens/tasks/ReviewQueueScreen';
import { SubmitCompletionScreen } from '../screens/tasks/SubmitCompletionScreen';
import { TaskDetailScreen } from '../screens/tasks/TaskDetailScreen';
import { CopyTaskScreen, EditTaskScreen, NewTaskScreen } from '../screens/tasks/TaskFormScreens';
import { TaskHoldersScreen } from '../screens/tasks/TaskHoldersScreen';
import { ManageTrainingScreen } from '../screens/training/ManageTrainingScreen';
import { EditModuleScreen, NewModuleScreen } from '../screens/training/ModuleFormScreens';
import { ModuleScreen } from '../screens/training/ModuleScreen';
import { TrainingScreen } from '../screens/training/TrainingScreen';
import { Tabs } from './Tabs';

/** A component for each of those routes. The first is where the stack starts. */
type Screens<Some> = { [Name in keyof Some & keyof Routes]: ComponentType<RouteProps<Name>> };

export const GUEST_SCREENS: Screens<GuestRoutes> = {
  Welcome: WelcomeScreen,
  Register: RegisterScreen,
  ForgotPassword: ForgotPasswordScreen,
  Privacy: PrivacyScreen,
};

/** For a user who has yet to pick a polling unit. */
export const NEWCOMER_SCREENS: Screens<NewcomerRoutes> = {
  LocationPicker: LocationPickerScreen,
};

export const SIGNED_IN_SCREENS: Screens<SignedInRoutes> = {
  Tabs,
  Profile: ProfileScreen,
  ChangeHomeUnit: LocationPickerScreen,
  Outbox: OutboxScreen,
  Inbox: InboxScreen,

  TaskDetail: TaskDetailScreen,
  SubmitCompletion: SubmitCompletionScreen,
  NewTask: NewTaskScreen,
  EditTask: EditTaskScreen,
  CopyTask: CopyTaskScreen,
  TaskHolders: TaskHoldersScreen,
  ManageTasks: ManageTasksScreen,
  ReviewQueue: ReviewQueueScreen,

  ElectionMonitoring: ElectionMonitoringScreen,
  ReportIncident: ReportIncidentScreen,
  CivicReport: CivicReportScreen,
  MyReports: MyReportsScreen,
  IncidentDetail: IncidentDetailScreen,
  AreaIncidents: AreaIncidentsScreen,

  MyPosting: MyPostingScreen,
  PostingDetail: PostingDetailScreen,
  PostedUnit: PostedUnitScreen,
  DayOverview: DayOverviewScreen,
  UnitList: UnitListScreen,
  Coverage: CoverageScreen,

  Sheets: SheetsScreen,
  SubmitResult: SubmitResultScreen,
  QueuedSheet: QueuedSheetScreen,
  ResultDetail: ResultDetailScreen,
  Officers: OfficersScreen,
  OfficerLog: OfficerLogScreen,
  ResetAccounts: ResetAccountsScreen,
  SituationRoom: SituationRoomScreen,
  ReviewResult: ReviewResultScreen,
  TriageIncident: TriageIncidentScreen,
  CorrectResult: CorrectResultScreen,
  Tally: TallyScreen,
  DeclaredResult: DeclaredResultScreen,
  ImportDeclared: ImportDeclaredScreen,
  Shortfalls: ShortfallsScreen,
  UnverifiedUnits: UnverifiedUnitsScreen,
  Contests: ContestsScreen,
  NewContest: NewContestScreen,
  EditContest: EditContestScreen,

  EventDetail: EventDetailScreen,
  CheckIn: CheckInScreen,
  CheckInCode: CheckInCodeScreen,
  Attendance: AttendanceScreen,
  ManageEvents: ManageEventsScreen,
  NewEvent: NewEventScreen,
  EditEvent: EditEventScreen,
  CopyEvent: CopyEventScreen,

  Donate: DonateScreen,
  DonationResult: DonationResultScreen,
  MyDonations: MyDonationsScreen,
  Ledger: LedgerScreen,
  LedgerDetail: LedgerDetailScreen,

  Training: TrainingScreen,
  Module: ModuleScreen,
  ManageTraining: ManageTrainingScreen,
  NewModule: NewModuleScreen,
  EditModule: EditModuleScreen,
  ManageBadges: ManageBadgesScreen,
  BadgeForm: BadgeFormScreen,

  News: NewsScreen,
  Article: ArticleScreen,
  Compose: ComposeScreen,
  EditArticle: EditArticleScreen,

  Groups: GroupsScreen,
  MyGroups: MyGroupsScreen,
  GroupApplication: GroupApplicationScreen,
  ResubmitGroup: ResubmitGroupScreen,
  GroupDetail: GroupDetailScreen,
  EditGroup: EditGroupScreen,
  ListedGroup: ListedGroupScreen,
  GroupMembers: GroupMembersScreen,
  ImportMembers: ImportMembersScreen,
  Applications: ApplicationsScreen,

  Area: AreaScreen,
  People: PeopleScreen,
  Appoint: AppointScreen,
  Invite: InviteScreen,

  Account: AccountScreen,
  Privacy: PrivacyScreen,
  Overview: OverviewScreen,
  Members: MembersScreen,
  MemberDetail: MemberDetailScreen,
  AuditLog: AuditLogScreen,
};
