import { z } from 'zod';

export const Operator = z.object({ name: z.string().nullable(), email: z.string().nullable() });
export type Operator = z.infer<typeof Operator>;

/** Stored with each consent. Raise it whenever a notice here changes in meaning. */
export const CONSENT_VERSION = 2;

export const CONSENT_NOTICE =
  'Townbell keeps your name, phone number, email, polling unit and what you do in the app, ' +
  'to run the volunteer network. Being a member can reveal your political opinion. Your name, ' +
  'phone number and email are encrypted. Nothing is sold, and you can download your data or ' +
  'delete your account.';

export const DELETION_NOTICE =
  'Deleting your account removes your details, points, task photos, group documents and member ' +
  'lists, and cannot be undone. Your reports, results and polling-day answers stay, with no link to you. ' +
  "So do your group's name, and any tasks, events or news that you posted. " +
  'Donations keep their amount, date and reference.';

/** The one text behind both the app's screen and the public page. */
export const privacyNotice = (
  operator: Operator | undefined,
): { heading: string; text: string }[] => [
  {
    heading: 'Who holds your data',
    text: `${operator?.name ?? 'The movement that runs this service'} holds it, with your consent, to run its volunteer network. Your data is never sold, and never used for advertising.`,
  },
  {
    heading: 'What is held',
    text:
      'Your name, phone number, email and polling unit; who referred you; whether you agree to be called; your tasks, events, training, points, badges, donations, notices and the news that you have read; ' +
      'where you choose to observe, with your answers there; ' +
      'and the reports, photos, documents and member lists that you send. Your position is kept only when you add it to a report, or to an event that you organise. ' +
      'Being a member can reveal your political opinion.',
  },
  {
    heading: 'Who sees it',
    text:
      'Other members see your first name, initial and points on the leaderboards of your area. Whoever invited you sees only how many joined and the points that they brought, and the author of an article only how many read it. ' +
      'If you are a coordinator or lead a group, members in its area can call you only if you agree. ' +
      'Administrators see your details, points, donations and group applications. Their audit log names you when someone reviews your work, checks you in or changes your account, and when you use the tools of a role. ' +
      'If you donate, Paystack or Flutterwave is given your email and the amount.',
  },
  {
    heading: 'What your coordinators see',
    text:
      'The coordinators of your ward, LGA and state see your first name, initial and ward, the tasks that you accept and your completions, how much training you have done, and whether you are new or have lately taken part. ' +
      'When you RSVP or check in, they also see your full name and the month in which you joined. ' +
      'They see your phone number and polling unit only if you agree to be called. You can change that answer under Account and privacy. ' +
      'Taking part in a task or event for one polling unit also shows them that it is yours.',
  },
  {
    heading: 'Who sees your reports',
    text:
      'Situation Room officers see them whole. Coordinators and administrators see the words, type, severity, ward and day of an incident, and also the address, position and photos of a civic one. ' +
      'They are not shown which reports are yours, though your own words or photos could give you away. ' +
      'If you choose a unit to observe, they see only how many units in each ward have an observer. Officers may publish totals for a state or the nation. ' +
      'Election reports and their photos may be passed on as evidence, without your name. ' +
      'An officer can ask for the name and phone number behind a report or a posting. Administrators appoint officers; the other officers can see each appointment and each request.',
  },
  {
    heading: 'If an administrator resets your password',
    text:
      "Once an administrator's reset code is used, your earlier reports and postings are hidden from your account, and left out of your download, until an officer gives them back. " +
      'Officers see your name and phone number so that they can check with you first. Your own recovery code hides nothing.',
  },
  {
    heading: 'How it is protected',
    text:
      'Names, phone numbers, emails, the addresses in reports, and files are encrypted on our server. Drafts, unsent work and saved photos are encrypted on your phone. ' +
      'Hidden details such as GPS tags are removed from photos. The app has no trackers.',
  },
  { heading: 'How long it is kept', text: `Until you delete your account. ${DELETION_NOTICE}` },
  {
    heading: 'Your rights',
    text:
      'Under the Nigeria Data Protection Act you may see, correct, download or delete your data, and withdraw your consent. ' +
      `You can do these in the app, under Account and privacy, or by contacting ${operator?.email ?? 'an administrator'}. ` +
      'You may also complain to the Nigeria Data Protection Commission.',
  },
];
