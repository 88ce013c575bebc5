import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';
import { chosenId, optionalText, text, Timestamp, wholeNumber } from './common.ts';
import { withoutInvisible } from './invisible.ts';
import { CONSENT_VERSION } from './privacy.ts';
import { isWithin, NATION, UnitRef } from './units.ts';
import { Repeatable, Versioned } from './writes.ts';

export const Role = z.enum(['volunteer', 'coordinator', 'groupLeader', 'officer', 'admin']);
export type Role = z.infer<typeof Role>;

/** Those with a coordinator's tools. An admin has them nationwide. */
export const COORDINATING_ROLES: readonly Role[] = ['coordinator', 'admin'];

const PHONE_ADVICE = 'Enter a Nigerian number, like 0803 123 4567.';

export const Phone = z
  .string(PHONE_ADVICE)
  .overwrite(withoutInvisible)
  .trim()
  .max(40, PHONE_ADVICE)
  .transform((typed) => parsePhoneNumberFromString(typed, 'NG')?.number.toString() ?? '')
  // A number one digit short keeps its leading 0, and would otherwise pass as ten digits.
  .pipe(z.string().regex(/^\+234[1-9]\d{9}$/, PHONE_ADVICE));

export const Email = z
  .string('Enter your email.')
  .overwrite(withoutInvisible)
  .pipe(text('your email', 254).toLowerCase())
  .pipe(z.email('Enter an email like amina@example.com.'));

export const FullName = text('a full name', 100)
  .normalize('NFC')
  .overwrite((name) => name.replace(/\s+/g, ' '))
  .regex(/\p{L}/u, 'Enter a full name.');

const boundedPassword = z.string('Enter a password.').max(200, 'Use 200 characters or fewer.');
export const Password = boundedPassword.min(1, 'Enter your password.');
export const NewPassword = boundedPassword.min(8, 'Use at least 8 characters.');

/** A form sends an untouched field as empty text. */
const unlessBlank = (
  schema: z.ZodType<string, string>,
): z.ZodOptional<z.ZodType<string | undefined, string | null>> =>
  z
    .string()
    .nullable()
    .transform((typed) => withoutInvisible(typed ?? '').trim() || undefined)
    .pipe(schema.optional())
    .optional();

/** Names the privacy notice that the user was shown. */
export const Consent = z.object({ consentVersion: wholeNumber(1, CONSENT_VERSION) });

export const Registration = Repeatable.extend({
  fullName: FullName,
  phone: Phone,
  email: Email,
  password: NewPassword,
  referralCode: unlessBlank(optionalText('a referral code', 20)),
  consent: z.boolean('Tick the box to join.').refine(Boolean, 'Tick the box to join.'),
  consentVersion: Consent.shape.consentVersion.optional(),
  /** Left out, the user is asked afterwards. */
  sharesWithCoordinators: z.boolean().optional(),
});
export type Registration = z.infer<typeof Registration>;

export const Credentials = Repeatable.extend({
  phone: unlessBlank(Phone),
  email: unlessBlank(Email),
  password: Password,
}).refine(({ phone, email }) => phone ?? email, {
  path: ['phone'],
  error: 'Enter your phone number or your email.',
});
export type Credentials = z.infer<typeof Credentials>;

const CONTACT_ADVICE = 'Enter a phone number or an email.';

/** One box for either. */
export const Contact = z
  .string(CONTACT_ADVICE)
  .transform((typed) => (typed.includes('@') ? Email : Phone).safeParse(typed).data)
  .pipe(z.string(CONTACT_ADVICE));

export const PasswordProof = Repeatable.extend({ password: Password });
export type PasswordProof = z.infer<typeof PasswordProof>;

export const ProfileEdit = PasswordProof.extend({
  ...Versioned.shape,
  fullName: FullName,
  phone: Phone,
  email: Email,
});
export type ProfileEdit = z.infer<typeof ProfileEdit>;

export const PasswordChange = PasswordProof.extend({ newPassword: NewPassword });
export type PasswordChange = z.infer<typeof PasswordChange>;

export const PasswordReset = Repeatable.extend({
  contact: Contact,
  code: text('the code', 40),
  password: NewPassword,
});
export type PasswordReset = z.infer<typeof PasswordReset>;

export const ResetCode = z.object({ code: z.string() });
export type ResetCode = z.infer<typeof ResetCode>;

export const RefreshRequest = z.object({ refreshToken: text('a refresh token', 200) });

/** The code of the 401 that answers a refresh once the account has been deleted. */
export const ACCOUNT_DELETED = 'accountDeleted';

export const HomeUnitChoice = Repeatable.extend({ unitId: chosenId('Choose your polling unit.') });
export type HomeUnitChoice = z.infer<typeof HomeUnitChoice>;

/** Who may have a user's details: their coordinators, or the members whom they coordinate. */
export const ContactAudience = z.enum(['coordinators', 'members']);
export type ContactAudience = z.infer<typeof ContactAudience>;

export const ContactChoice = Repeatable.extend({
  shared: z.boolean('Say whether your details may be shared.'),
  audience: ContactAudience.default('coordinators'),
});
export type ContactChoice = z.infer<typeof ContactChoice>;

export const DAYS_BETWEEN_MOVES = 30;

export const User = z.object({
  id: z.string(),
  fullName: z.string(),
  /** Null once an admin has freed the number for its rightful owner. */
  phone: z.string().nullable(),
  email: z.string(),
  /** Rises when the name, phone or email changes. */
  version: z.number(),
  role: Role,
  scopeUnitId: z.string().nullable(),
  scopeUnit: UnitRef.nullable(),
  homeUnitId: z.string().nullable(),
  homeUnit: UnitRef.nullable(),
  homeUnitChangedAt: Timestamp.nullable(),
  /** When the home unit can next be changed; null when it can be now. */
  homeUnitLockedUntil: Timestamp.nullable(),
  points: z.number(),
  referralCode: z.string(),
  referredBy: z.string().nullable(),
  lastLoginAwardDate: z.string().nullable(),
  suspended: z.boolean(),
  /** True from an admin's reset until an officer gives back, whether or not there are reports. */
  reportsHidden: z.boolean(),
  /** Whether their coordinators get their full name, phone and polling unit. Null until asked. */
  sharesWithCoordinators: z.boolean().nullable(),
  /** Whether those whom they coordinate get their full name and phone. Asked at each appointment. */
  sharesWithMembers: z.boolean().nullable(),
  /** True from each new password until they make a recovery code or decline to. */
  recoveryCodeDue: z.boolean(),
  consentAt: Timestamp,
  consentVersion: z.number(),
  createdAt: Timestamp,
});
export type User = z.infer<typeof User>;

interface Scoped<Unit> {
  role: Role;
  scopeUnit: Unit | null;
}

/** The unit in which, and below which, a user has a coordinator's tools. An admin's is the nation. */
export const scopeOf = <Unit>(user: Scoped<Unit>): Unit | UnitRef | null =>
  user.role === 'admin' ? NATION : user.scopeUnit;

/** The app asks this to know what to offer, and the server to know what to allow. */
export function isInScope(user: Scoped<{ code: string }>, unit: { code: string }): boolean {
  const scope = scopeOf(user);
  return scope !== null && isWithin(unit, scope);
}

export const Tokens = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof Tokens>;

export const SignedIn = Tokens.extend({ user: User });
export type SignedIn = z.infer<typeof SignedIn>;
