import { CommonActions, useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { NewsQuery } from '@townbell/contract/news';
import type { UnitListName } from '@townbell/contract/postings';
import type { UnitRef } from '@townbell/contract/units';

type ById = { id: string };
type ByPeriod = { period: 'current' | 'past' };

export type TabRoutes = {
  Home: undefined;
  Tasks: undefined;
  Events: undefined;
  Ranking: undefined;
  Menu: undefined;
};

export type GuestRoutes = {
  Welcome: undefined;
  Register: { referralCode: string } | undefined;
  ForgotPassword: { contact: string };
  Privacy: undefined;
};

export type NewcomerRoutes = {
  LocationPicker: undefined;
};

export type SignedInRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  Profile: undefined;
  ChangeHomeUnit: undefined;
  Outbox: undefined;
  Inbox: undefined;

  TaskDetail: ById;
  SubmitCompletion: ById;
  NewTask: undefined;
  EditTask: ById;
  CopyTask: ById;
  TaskHolders: ById;
  ManageTasks: ByPeriod | undefined;
  ReviewQueue: undefined;

  ElectionMonitoring: undefined;
  ReportIncident: undefined;
  CivicReport: undefined;
  MyReports: undefined;
  IncidentDetail: ById;
  AreaIncidents: undefined;

  MyPosting: undefined;
  PostingDetail: ById;
  PostedUnit: { pollDate: string; unitId: string };
  DayOverview: { pollDate: string; unitId: string };
  UnitList: { pollDate: string; unitId?: string; list: UnitListName };
  Coverage: { pollDate: string; unitId: string } | undefined;

  Sheets: { unit: UnitRef } | undefined;
  SubmitResult: { contestId?: string; puId?: string; mending?: string } | undefined;
  QueuedSheet: { clientId: string };
  ResultDetail: ById;
  Officers: undefined;
  OfficerLog: undefined;
  ResetAccounts: undefined;
  SituationRoom: undefined;
  ReviewResult: { unitId: string; office?: string } | undefined;
  TriageIncident: { unitId?: string } | undefined;
  CorrectResult: ById & { mending?: string };
  Tally: { contestId: string; unitId: string; party?: string };
  DeclaredResult: { contestId: string; unitId: string };
  ImportDeclared: { contestId: string };
  Shortfalls: { contestId: string; unit: UnitRef };
  UnverifiedUnits: { contestId: string; unitId: string };
  Contests: undefined;
  NewContest: undefined;
  EditContest: ById;

  EventDetail: ById;
  CheckIn: ById;
  CheckInCode: ById;
  Attendance: ById;
  ManageEvents: ByPeriod | undefined;
  NewEvent: undefined;
  EditEvent: ById;
  CopyEvent: ById;

  Donate: undefined;
  DonationResult: { reference: string; opening?: string | null };
  MyDonations: undefined;
  Ledger: undefined;
  LedgerDetail: ById;

  Training: undefined;
  Module: ById;
  ManageTraining: undefined;
  NewModule: undefined;
  EditModule: ById;
  ManageBadges: undefined;
  BadgeForm: Partial<ById>;

  News: Pick<NewsQuery, 'view'> | undefined;
  Article: ById;
  Compose: undefined;
  EditArticle: ById;

  Groups: undefined;
  MyGroups: undefined;
  GroupApplication: undefined;
  ResubmitGroup: ById;
  GroupDetail: ById;
  EditGroup: ById;
  ListedGroup: ById;
  GroupMembers: ById;
  ImportMembers: ById;
  Applications: undefined;

  Area: { unit: UnitRef; month?: string } | undefined;
  People: { unit: UnitRef } | undefined;
  Appoint: { unit: UnitRef };
  Invite: undefined;

  Account: undefined;
  Privacy: undefined;
  Overview: undefined;
  Members: undefined;
  MemberDetail: ById;
  AuditLog: undefined;
};

export type Routes = GuestRoutes & NewcomerRoutes & SignedInRoutes;

/** A screen that opens with no parameters. */
export type PlainRoute = {
  [Name in keyof Routes]: undefined extends Routes[Name] ? Name : never;
}[keyof Routes];

export type RouteProps<Name extends keyof Routes> = Pick<
  NativeStackScreenProps<Routes, Name>,
  'route'
>;

export const useAppNavigation = (): NativeStackNavigationProp<Routes> =>
  useNavigation<NativeStackNavigationProp<Routes>>();

/** Goes back once some work is done, unless the user has gone to another screen meanwhile. */
export function useLeave(): () => void {
  const navigation = useAppNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}

/** For a screen that is chosen from a table, such as the menu. */
export function useOpenScreen(): (screen: PlainRoute) => void {
  const navigation = useAppNavigation();
  return (screen) => navigation.dispatch(CommonActions.navigate(screen));
}
