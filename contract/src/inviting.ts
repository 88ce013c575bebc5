import { z } from 'zod';

export const Referrals = z.object({
  /** How many joined with the user's code. */
  joined: z.number(),
  /** What they have earned the user. */
  points: z.number(),
});
export type Referrals = z.infer<typeof Referrals>;

export const looksLikeReferralCode = (code: string): boolean => /^[A-Z0-9]{1,20}$/.test(code);

/** The page that an invitation leads to. */
export const invitationUrl = (serverUrl: string, code: string): string =>
  `${serverUrl}/join/${code}`;

const APP_LINK = 'townbell://join/';

/** Opens the app with the code filled in. */
export const appLinkFor = (code: string): string => APP_LINK + code;

/** Undefined for any link that `appLinkFor` did not make. */
export function codeInAppLink(url: string): string | undefined {
  const code = url.slice(APP_LINK.length);
  return url.startsWith(APP_LINK) && looksLikeReferralCode(code) ? code : undefined;
}
