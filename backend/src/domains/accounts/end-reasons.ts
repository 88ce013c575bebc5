import { ACCOUNT_DELETED } from '@townbell/contract/accounts';
import { Refusal } from '../../core/errors.ts';

const MESSAGES = {
  signedOut: 'You signed out.',
  signedOutEverywhere: 'You are signed out on every phone.',
  signedOutByAnotherPhone:
    'You were signed out because “Sign out everywhere” was used on another phone.',
  passwordChanged:
    'You were signed out because your password was changed. If that was not you, contact an administrator.',
  suspended: 'You were signed out because an administrator suspended your account.',
  [ACCOUNT_DELETED]: 'Your account is deleted.',
};

/** Why a sign-in ended. */
export type EndReason = keyof typeof MESSAGES;

export const sessionEnded = (reason: EndReason): Refusal =>
  new Refusal(401, { code: reason, message: MESSAGES[reason] });
