import { z } from 'zod';

export const Operator = z.object({ name: z.string().nullable(), email: z.string().nullable() });
export type Operator = z.infer<typeof Operator>;

/** Stored with each consent. Raise it whenever a notice here changes in meaning. */
export const CONSENT_VERSION = 2;

export const CONSENT_NOTICE =
  'Townbell keeps your name, phone number, email, polling unit and what you do in the app, ' +
  'to run the volunteer network. Being a member can reveal your political opinion. Your details ' +
  'are encrypted and never sold, and you can download or delete them at any time.';

export const DELETION_NOTICE =
  'Deleting your account removes your details, points, task photos, group documents and member ' +
  'lists, and cannot be undone. Your reports and results stay, with no link to you. ' +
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
      'Your name, phone number, email and polling unit; your tasks, events, training, points and donations; ' +
      'and the reports, photos and documents that you send. Your position is kept only when you add it to a report. ' +
      'Being a member can reveal your political opinion.',
  },
  {
    heading: 'Who sees it',
    text:
      'Other members see your first name, initial and points. Coordinators see your task completions, and your name when you RSVP or check in. ' +
      'Coordinators and administrators see the words, ward and day of an incident report, and the place and photos of a civic one. ' +
      'Administrators see your details, points and donations, but not which reports are yours. Only Situation Room officers see who made a report. ' +
      'If you donate, Paystack or Flutterwave is given your email and the amount.',
  },
  {
    heading: 'How it is protected',
    text: 'Names, phone numbers, emails, typed addresses and files are encrypted on our server. Hidden details such as GPS tags are removed from photos. The app has no trackers.',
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
