import { REFERRAL_POINTS } from '@townbell/contract/points';
import type { ReactNode } from 'react';
import { Button, ButtonRow } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { CodeCard } from '../../components/ui/CodeCard';
import { CopyIcon, Share2Icon } from '../../components/ui/icons';
import { Text } from '../../components/ui/Text';
import { toast } from '../../components/ui/toast';
import { useDevice } from '../../session/context';

export function ReferralCard({ code }: { code: string }): ReactNode {
  const { handoff } = useDevice();
  const invitation = `Join me on Townbell and volunteer in your ward. Enter my referral code when you register: ${code}`;

  async function copy(): Promise<void> {
    await handoff.copy(code);
    toast('Code copied.');
  }

  return (
    <Card className="gap-3">
      <Text variant="caption">
        You earn {REFERRAL_POINTS} points when a friend who joins with your code has a first task
        approved.
      </Text>
      <CodeCard code={code} />
      <ButtonRow>
        <Button grow title="Copy" variant="outline" icon={CopyIcon} onPress={copy} />
        <Button
          grow
          title="Share code"
          icon={Share2Icon}
          onPress={() => handoff.shareText(invitation)}
        />
      </ButtonRow>
    </Card>
  );
}
