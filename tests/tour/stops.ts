// Where the tour goes. Each stop is `[route name, ...steps from Home]`, and a name may end in a
// variation such as `.tally`. A step taps the control with that name, or fills fields by label.

const RESULT_START = ['Result', 'Senate'];
const counts = (accredited) => ({
  'Registered voters': '750',
  'Accredited voters': accredited,
  'Rejected ballots': '6',
});
const TO_VOTES = [...RESULT_START, counts('312'), 'Next: party votes'];
const TO_PHOTO = [
  ...TO_VOTES,
  { ALPHA: '141' },
  'The rest are 0',
  'Next: sheet photo',
  'Take photo',
];
const INCIDENT = [
  'Report',
  'Vote buying',
  'Medium',
  { Description: 'Cash is changing hands.' },
  'Take photo',
];
const TASK = ['Tasks', 'Market clean-up'];
const EVENT = ['Events', 'Ward town hall'];
const ROOM = ['Menu', 'Situation Room'];
const GUILD = ['Menu', 'My groups', 'Sample Tailors Guild'];
const PAYING = ['Donate', '₦5,000'];

export const GO_OFFLINE = Symbol('go offline');

export const STOPS = {
  guest: [
    ['Welcome'],
    ['Register', 'Create account'],
    ['Register.errors', 'Create account', 'Join Townbell'],
    ['ForgotPassword', 'Forgot password?'],
    ['Privacy', 'Create account', 'Read the privacy notice'],
  ],
  newcomer: [['LocationPicker', { State: 'lag' }, 'Lagos', { LGA: 'ik' }]],
  volunteer: [
    ['Tabs.badge'],
    ['Tabs.home', 'Wonderful'],
    ['Tabs.tasks', 'Tasks'],
    ['Tabs.events', 'Events', 'Show distances'],
    ['Tabs.ranking', 'Ranking'],
    ['Tabs.menu', 'Menu'],
    ['Profile', 'Profile'],
    ['ChangeHomeUnit', 'Profile', 'Change polling unit'],
    ['TaskDetail', ...TASK],
    ['SubmitCompletion', ...TASK, 'Submit completion', 'Take photo'],
    ['EventDetail', ...EVENT],
    ['CheckIn', ...EVENT, 'Check in'],
    ['EventDetail.refused', ...EVENT, 'Check in', { 'Check-in code': 'ABC234' }, 'Send code'],
    ['ElectionMonitoring', 'Menu', 'Election monitoring'],
    ['ReportIncident', ...INCIDENT],
    ['CivicReport', 'Menu', 'Civic incident report', 'Use my location'],
    ['MyReports', GO_OFFLINE, ...INCIDENT, 'Send report'],
    ['Outbox', GO_OFFLINE, ...INCIDENT, 'Send report', 'Send now', 'Back', 'See what is waiting'],
    ['Outbox.empty', 'Menu', 'Outbox'],
    ['Sheets', 'Result'],
    ['ResultDetail.own', 'Result', 'President'],
    ['SubmitResult', ...RESULT_START],
    ['SubmitResult.error', ...RESULT_START, GO_OFFLINE, counts('812'), 'Next: party votes'],
    ['SubmitResult.votes', ...TO_VOTES],
    ['SubmitResult.photo', ...TO_PHOTO],
    ['SubmitResult.last', ...TO_PHOTO, 'Next: last look'],
    ['QueuedSheet', ...TO_PHOTO, 'Next: last look', GO_OFFLINE, 'Send result', 'Senate'],
    ['Donate', ...PAYING],
    ['DonationResult', ...PAYING, 'Pay ₦5,000'],
    ['MyDonations', 'Menu', 'My donations'],
    ['Training', 'Training'],
    ['Module', 'Training', 'Reading and photographing'],
    ['News', 'All news'],
    ['News.failed', GO_OFFLINE, 'All news'],
    ['Article', 'Observer briefing'],
    ['Groups', 'Menu', 'Support groups'],
    ['GroupApplication', 'Menu', 'Support groups', 'Register a group'],
    ['Account', 'Menu', 'Account and privacy'],
    ['Account.delete', 'Menu', 'Account and privacy', 'Delete my account'],
  ],
  coordinator: [
    ['NewTask', 'Menu', 'New task'],
    ['EditTask', ...TASK, 'Edit task'],
    ['ManageTasks', 'Menu', 'Manage tasks'],
    ['ReviewQueue', 'Menu', 'Review completions'],
    ['ReviewQueue.photo', 'Menu', 'Review completions', 'Open photo 1'],
    ['NewEvent', 'Menu', 'New event'],
    ['EditEvent', ...EVENT, 'Edit event'],
    ['ManageEvents', 'Menu', 'Manage events'],
    ['CheckInCode', ...EVENT, 'Show check-in code'],
    ['Attendance', ...EVENT, 'Attendance'],
    ['AreaIncidents', 'Menu', 'Incidents in my area'],
  ],
  groupLeader: [
    ['MyGroups', 'Menu', 'My groups'],
    ['GroupMembers', ...GUILD, 'Member list'],
    ['ImportMembers', ...GUILD, 'Member list', 'Import CSV'],
    [
      'ResubmitGroup',
      'Menu',
      'My groups',
      'Sample Food Bank',
      'Edit and submit again',
      'Next: leader',
      'Next: members',
      'Next: documents',
    ],
  ],
  officer: [
    ['SituationRoom', ...ROOM],
    ['SituationRoom.filters', ...ROOM, 'More filters'],
    ['SituationRoom.review', ...ROOM, 'Review'],
    ['SituationRoom.tally', ...ROOM, 'Tally'],
    ['SituationRoom.contest', ...ROOM, 'Tally', 'Contest', 'Senate'],
    ['Tally', ...ROOM, 'Tally', 'Lagos', 'Ikeja'],
    ['UnverifiedUnits', ...ROOM, 'Tally', 'Units not tallied'],
    ['IncidentDetail', ...ROOM, 'Intimidation'],
    ['ResultDetail', ...ROOM, '24/11/01/007'],
    ['ReviewResult', ...ROOM, 'Review', 'Review next'],
    ['ReviewResult.single', ...ROOM, 'Review', 'Review next', 'Skip'],
    ['CorrectResult', ...ROOM, '24/11/01/007', 'Correct'],
    ['Compose', 'Menu', 'Compose news'],
    ['EditArticle', 'Observer briefing', 'Edit article', 'Preview'],
  ],
  admin: [
    ['Overview', 'Menu', 'Overview'],
    ['Members', 'Menu', 'Members'],
    ['MemberDetail', 'Menu', 'Members', 'Coordinator', 'Chidi Okafor'],
    ['AuditLog', 'Menu', 'Audit log'],
    ['Applications', 'Menu', 'Group applications'],
    ['GroupDetail', 'Menu', 'Group applications', 'Sample Nurses Forum'],
    ['Contests', 'Menu', 'Contests'],
    ['NewContest', 'Menu', 'Contests', 'New contest'],
    ['EditContest', 'Menu', 'Contests', 'Practice election'],
    ['Ledger', 'Menu', 'Donation ledger'],
    ['ManageTraining', 'Menu', 'Manage training'],
    ['NewModule', 'Menu', 'Manage training', 'New module'],
    ['EditModule', 'Menu', 'Manage training', 'Edit Why we are here'],
    ['ManageBadges', 'Menu', 'Manage badges'],
    ['BadgeForm', 'Menu', 'Manage badges', 'Town Crier'],
  ],
};
