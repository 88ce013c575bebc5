import { ContestDetails } from '@townbell/contract/contests';
import { EventDetails } from '@townbell/contract/events';
import { aBadge, aModule, anArticle } from '../support/content.ts';
import { aMemberCsv, anApplication } from '../support/groups.ts';
import { ARRIVED } from '../support/postings.ts';
import { anIncident, aResult } from '../support/reports.ts';
import { aCompletion, aTask } from '../support/tasks.ts';
import { aRegistration, PASSWORD } from '../support/users.ts';
import { newClientId } from '../support/world.ts';

// Every route: who may call it, and a request that is well formed. `{task.id}` is from the scene,
// whose records are the owner's, in the coordinator's area. The outsider coordinates another state.

export const CALLERS = [
  'visitor',
  'volunteer',
  'groupLeader',
  'outsider',
  'officer',
  'coordinator',
  'admin',
  'owner',
];

const ANYONE = CALLERS;
const USERS = CALLERS.filter((caller) => caller !== 'visitor');
const LOCALS = USERS.filter((caller) => caller !== 'outsider');
const IN_CHARGE = ['coordinator', 'admin'];
const COORDINATING = ['outsider', ...IN_CHARGE];
const [OFFICER, ADMIN, OWNER] = [['officer'], ['admin'], ['owner']];

const wrongPassword = () => ({ password: 'not the password' });
const inWard = (make) => (scene) => ({
  ...make(scene),
  clientId: newClientId(),
  unitId: scene.ward.id,
});
const verified = () => ({ status: 'verified' });
const approved = () => ({ status: 'approved' });
const atPostedUnit = ({ posting: { pollDate, unitId, changedAt } }) => ({
  pollDate,
  unitId,
  madeAt: changedAt,
});
const onIncident = ({ incident }) => ({ parentKind: 'incident', parentId: incident.id });

/** `[route, who may call it, its body]`. A body with a `file` is sent as multipart. */
export const ROUTES = [
  ['GET /health', ANYONE],
  ['GET /openapi.json', ANYONE],
  ['GET /operator', ANYONE],
  ['GET /privacy', ANYONE],
  ['GET /join/{owner.user.referralCode}', ANYONE],
  ['GET /delete-account', ANYONE],
  ['POST /delete-account', [], ({ owner }) => ({ contact: owner.user.email, ...wrongPassword() })],
  ['POST /auth/register', ANYONE, () => aRegistration({ referralCode: '' })],
  ['POST /auth/login', ANYONE, ({ owner }) => ({ phone: owner.user.phone, password: PASSWORD })],
  ['POST /auth/refresh', ANYONE, ({ owner }) => owner.tokens],
  ['POST /auth/reset', ANYONE, () => ({ contact: 'a@example.com', code: 'X', password: PASSWORD })],
  ['GET /live', USERS],

  ...[
    '',
    '/points',
    '/reports',
    '/sheets',
    '/export',
    '/units',
    '/events',
    '/donations',
    '/groups',
  ].map((path) => [`GET /me${path}`, USERS]),
  ...[
    'home',
    'home/reviews',
    'units',
    'leaderboard',
    'tasks',
    'events',
    'contests',
    'polling-days',
    'processors',
    'modules',
    'news',
    'badges',
    'groups',
  ].map((path) => [`GET /${path}`, USERS]),
  ['POST /me/visit', USERS],
  ['GET /me/notices', USERS],
  ['GET /me/notices/latest', USERS],
  ['POST /me/notices/read', USERS, () => ({ ids: ['1'], upToId: '999999999999999' })],
  ['PUT /me', USERS, () => aRegistration(wrongPassword())],
  ['PUT /me/consent', USERS, () => ({ consentVersion: 2 })],
  ['PUT /me/password', USERS, () => ({ ...wrongPassword(), newPassword: PASSWORD })],
  ['POST /me/recovery-code', USERS, wrongPassword],
  ['POST /me/recovery-code/decline', USERS],
  ['DELETE /me', USERS, wrongPassword],

  ['GET /me/referrals', USERS],
  ['GET /me/coordinators', USERS],
  ['PUT /me/contact', USERS, () => ({ shared: true, audience: 'coordinators' })],
  ['GET /people', COORDINATING],
  ['GET /areas/{ward.id}', IN_CHARGE],
  ['GET /areas/{ward.id}/report.csv', IN_CHARGE],

  ['GET {taskPhoto}', [...IN_CHARGE, ...OWNER]],
  ['GET {incidentPhoto}', [...OFFICER, ...OWNER]],
  ['GET {result.sheetPhotoUrl}', [...OFFICER, ...OWNER]],
  ['GET {document}', [...ADMIN, ...OWNER]],
  ['POST /media', OWNER, (scene) => ({ clientId: newClientId(), ...onIncident(scene), file: 'x' })],
  ['PUT /media/expected', OWNER, (scene) => ({ ...onIncident(scene), count: 2 })],

  ['GET /tasks/{task.id}', LOCALS],
  ['POST /tasks/{task.id}/accept', LOCALS],
  ['POST /tasks/{task.id}/withdraw', LOCALS],
  ['POST /tasks/{task.id}/completion', LOCALS, () => aCompletion({ photoCount: 0 })],
  ['POST /tasks', IN_CHARGE, inWard(() => aTask())],
  ['PUT /tasks/{task.id}', IN_CHARGE, () => aTask()],
  ['GET /tasks/{task.id}/holders', IN_CHARGE],
  ['GET /assignments', COORDINATING],
  ['POST /assignments/{completion.id}/review', IN_CHARGE, approved],
  ['POST /tasks/{task.id}/close', IN_CHARGE],

  ['GET /events/{event.id}', LOCALS],
  ['PUT /events/{event.id}/rsvp', LOCALS, () => ({ status: 'going' })],
  ['POST /events/{event.id}/checkin', LOCALS, ({ code }) => ({ code })],
  ['POST /events', IN_CHARGE, inWard(({ event }) => EventDetails.parse(event))],
  ['PUT /events/{event.id}', IN_CHARGE, ({ event }) => EventDetails.parse(event)],
  ['GET /events/{event.id}/checkin-code', IN_CHARGE],
  ['POST /events/{event.id}/checkin-code', IN_CHARGE],
  ['GET /events/{event.id}/attendees', IN_CHARGE],
  ['GET /events/{event.id}/turnout', IN_CHARGE],
  ['POST /rsvps/{rsvp.id}/checkin', IN_CHARGE],
  ['POST /rsvps/{rsvp.id}/undo-checkin', IN_CHARGE],
  ['POST /events/{event.id}/cancel', IN_CHARGE],

  ['GET /me/postings', USERS],
  ['GET /units/around', USERS],
  ['PUT /me/posting', USERS, atPostedUnit],
  ['POST /me/posting/answers', USERS, (scene) => ({ ...atPostedUnit(scene), answers: ARRIVED })],
  ['POST /me/posting/withdraw', USERS, ({ posting }) => ({ pollDate: posting.pollDate })],
  ['GET /postings/{posting.id}', OFFICER],
  ['GET /coverage', [...COORDINATING, ...OFFICER]],
  ['GET /polling-days/{posting.pollDate}/overview', OFFICER],
  ['GET /polling-days/{posting.pollDate}/briefing', OFFICER],
  ['GET /polling-days/{posting.pollDate}/units', OFFICER],
  ['GET /polling-days/{posting.pollDate}/units/{home.id}', OFFICER],
  ['POST /polling-days/{posting.pollDate}/units/{home.id}/review', OFFICER, verified],

  ['GET /reports', OFFICER],
  ['GET /reports/count', OFFICER],
  ['POST /reports/{incident.id}/reporter', OFFICER],
  ['GET /officers', OFFICER],
  ['GET /officers/log', OFFICER],
  ['GET /admin-resets', OFFICER],
  ['POST /admin-resets/{adminReset.id}/give-back', OFFICER],
  ['GET /incidents', [...COORDINATING, ...OFFICER]],
  ['GET /incidents.csv', OFFICER],
  ['GET /incidents/{incident.id}', [...OFFICER, ...IN_CHARGE, ...OWNER]],
  [
    'POST /incidents',
    USERS,
    inWard(() => anIncident({ lat: 6, lng: 3, addressText: 'Here', photoCount: 0 })),
  ],
  ['GET /incidents/serious', OFFICER],
  ['POST /incidents/next', OFFICER, ({ ward }) => ({ unitId: ward.id, skipIds: [] })],
  ['POST /incidents/release', OFFICER, ({ incident }) => ({ releaseIds: [incident.id] })],
  ['POST /incidents/{incident.id}/notes', OFFICER, () => ({ text: 'Rang.', passedTo: 'police' })],
  ['POST /incidents/{incident.id}/review', OFFICER, verified],
  [
    'POST /incidents/{civic.id}/review',
    IN_CHARGE,
    () => ({ status: 'dismissed', reason: 'Mended.' }),
  ],

  ['GET /contests/{contest.id}', USERS],
  ['POST /contests', ADMIN, ({ contest }) => ContestDetails.parse(contest)],
  ['PUT /contests/{contest.id}', ADMIN, ({ contest }) => ContestDetails.parse(contest)],
  ['PUT /contests/{contest.id}/status', ADMIN, () => ({ status: 'closed' })],
  ['PUT /polling-days/{contest.pollDate}/status', ADMIN, () => ({ status: 'closed' })],
  ['DELETE /contests/{laterContest.id}', ADMIN],
  ['GET /contests/{contest.id}/tally', OFFICER],
  ['GET /contests/{contest.id}/declared', OFFICER],
  [
    'PUT /contests/{contest.id}/declared',
    OFFICER,
    inWard(() => ({ votes: { OAK: 90 }, source: 'The Gazette' })),
  ],
  [
    'POST /contests/{contest.id}/declared/import',
    OFFICER,
    () => ({ mode: 'save', source: 'The Gazette', file: 'code,OAK\n24/11,90' }),
  ],
  ['GET /shortfalls', OFFICER],
  ['GET /contests/{contest.id}/units', OFFICER],
  ['GET /contests/{contest.id}/units.csv', OFFICER],
  ['GET /contests/{contest.id}/results.csv', OFFICER],
  [
    'POST /results',
    USERS,
    ({ contest, home }) => aResult({ contestId: contest.id, puId: home.id }),
  ],
  ['GET /results/{result.id}', [...OFFICER, ...OWNER]],
  ['POST /results/next', OFFICER, ({ ward }) => ({ unitId: ward.id, skipIds: [] })],
  ['POST /results/release', OFFICER, ({ result }) => ({ releaseIds: [result.id] })],
  ['POST /results/{result.id}/correction', OFFICER, () => aResult({ rejected: 5 })],
  ['POST /results/{result.id}/review', OFFICER, verified],

  ['POST /donations', USERS, () => ({ amountKobo: 10_000, processor: 'paystack' })],
  ['GET /donations/{donation.reference}', OWNER],
  ['GET /donations/{donation.reference}/return', ANYONE],
  ['GET /ledger/{donation.id}', ADMIN],
  ['POST /ledger/{donation.id}/dealt-with', ADMIN, () => ({ flag: 'refund' })],
  ['POST /webhooks/paystack', []],
  ['POST /webhooks/flutterwave', []],

  ['GET /modules/{module.id}', USERS],
  ['POST /modules/{module.id}/complete', USERS],
  ['POST /modules', ADMIN, () => aModule({ videoUrl: '' })],
  ['PUT /modules/{module.id}', ADMIN, () => aModule()],
  ['PUT /modules/{module.id}/retirement', ADMIN, () => ({ retired: true })],
  ['PUT /modules/order', ADMIN, () => ({ ids: [] })],
  ['GET /news/retracted', USERS],
  ['GET /news/{article.id}', USERS],
  ['POST /news/{article.id}/read', USERS],
  ['POST /news', [...OFFICER, ...IN_CHARGE], inWard(() => anArticle({ priority: 'urgent' }))],
  ['PUT /news/{article.id}', OFFICER, () => anArticle()],
  ['DELETE /news/{article.id}', OFFICER],
  ['POST /badges/{badge.id}/seen', USERS],
  ['GET /badges/{badge.id}', ADMIN],
  ['POST /badges', ADMIN, () => aBadge('tasks>=2')],
  ['PUT /badges/{badge.id}', ADMIN, () => aBadge('tasks>=2')],
  ['DELETE /badges/{badge.id}', ADMIN],

  ['POST /groups', USERS, inWard(() => anApplication())],
  ['GET /groups/{group.id}', [...ADMIN, ...OWNER]],
  ['PUT /groups/{group.id}', OWNER, inWard(() => anApplication())],
  ['POST /groups/{group.id}/review', ADMIN, approved],
  ['GET /groups/{group.id}/members', OWNER],
  ['POST /groups/{group.id}/members', OWNER, ({ listed }) => listed],
  ['POST /groups/{group.id}/members/import', OWNER, () => ({ mode: 'save', file: aMemberCsv(1) })],
  ['GET /groups/{group.id}/members/{listed.id}', OWNER],
  ['PUT /groups/{group.id}/members/{listed.id}', OWNER, ({ listed }) => listed],
  ['DELETE /groups/{group.id}/members/{listed.id}', OWNER],
  ['GET /listed-groups/{group.id}', LOCALS],
  ['PUT /groups/{group.id}/details', OWNER, inWard(() => anApplication({ sharesPhone: true }))],
  [
    'POST /groups/{group.id}/proposal/review',
    ADMIN,
    inWard(() => ({ ...approved(), name: 'Harbour Weavers' })),
  ],
  ['POST /groups/{group.id}/withdraw', ADMIN, () => ({ reason: 'It campaigns for a party.' })],

  ...[
    'overview',
    'users',
    'audit',
    'ledger',
    'ledger/totals',
    'ledger.csv',
    'modules/retired',
    'group-applications',
  ].map((path) => [`GET /${path}`, ADMIN]),
  ['POST /users/lookup', ADMIN, ({ owner }) => ({ contact: owner.user.email })],
  ['GET /users/{owner.id}', ADMIN],
  ['GET /users/{owner.id}/points', ADMIN],
  // What a coordinator may do with this route is in roles-and-phones.test.ts.
  ['PUT /users/{owner.id}/role', ADMIN, () => ({ role: 'volunteer', scopeUnitId: null })],
  ['PUT /users/{owner.id}/suspension', ADMIN, () => ({ suspended: false })],
  ['PUT /users/{owner.id}/home-unit', ADMIN, ({ home }) => ({ unitId: home.id })],
  ['DELETE /users/{owner.id}/phone', ADMIN],
  ['POST /users/{owner.id}/reset-code', ADMIN],
  ['POST /points/{entry.id}/reversal', ADMIN],

  // These change who the callers are, so they come last.
  ['PUT /me/home-unit', USERS, ({ home }) => ({ unitId: home.id })],
  ['POST /auth/logout', USERS],
  ['POST /auth/logout-everywhere', USERS],
];
