import { CONSENT_VERSION } from '@townbell/contract/privacy';
import type { ReactNode } from 'react';
import { useMe } from '../../api/accounts';
import { useAccountTools } from '../../api/own-account';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { useAppNavigation, useLeave } from '../../routing/routes';

export const useHasNewNotice = (): boolean => useMe().consentVersion < CONSENT_VERSION;

export function NewNoticePrompt(): ReactNode {
  const navigation = useAppNavigation();
  if (!useHasNewNotice()) return null;
  return (
    <Notice
      tone="note"
      text="Our privacy notice has changed since you agreed to it."
      link={{ title: 'Read the new notice', onPress: () => navigation.navigate('Privacy') }}
    />
  );
}

export function ConsentFooter(): ReactNode {
  const leave = useLeave();
  const { agreeToNotice } = useAccountTools();

  async function agree(): Promise<void> {
    await agreeToNotice();
    leave();
  }

  return (
    <>
      <Text variant="caption">
        If you do not agree, you can delete your account under Account and privacy.
      </Text>
      <Button title="I agree" onPress={agree} />
    </>
  );
}
