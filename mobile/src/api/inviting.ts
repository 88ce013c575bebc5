import { codeInAppLink, invitationUrl, type Referrals } from '@townbell/contract/inviting';
import { useEffect, useEffectEvent } from 'react';
import { useDevice, useSessionManager } from '../session/context';
import { useMe } from './accounts';
import { useRead, type Read } from './reading';

export const useReferrals = (): Read<Referrals> =>
  useRead({ topic: 'points', path: '/me/referrals' });

interface Invitation {
  code: string;
  url: string;
  share: () => Promise<void>;
}

/** Made on the phone, so that it can be shown and shared with no signal. */
export function useInvitation(): Invitation {
  const { device, network } = useSessionManager();
  const code = useMe().referralCode;
  const url = invitationUrl(network.serverUrl, code);
  const message = `Join me on Townbell and volunteer in your ward. My referral code is ${code}.\n${url}`;
  return { code, url, share: () => device.handoff.shareText(message) };
}

/** Hears the code in each invitation that opens the app. */
export function useOnInvitation(onInvitation: (code: string) => void): void {
  const { watchLinks } = useDevice();
  const onLink = useEffectEvent((url: string) => {
    const code = codeInAppLink(url);
    if (code) onInvitation(code);
  });
  useEffect(() => watchLinks(onLink), [watchLinks]);
}
