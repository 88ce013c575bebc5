import type { ReactNode } from 'react';
import { useInvitation } from '../../api/inviting';
import { Button, ButtonRow } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { CodeCard } from '../../components/ui/CodeCard';
import { CopyIcon, QrCodeIcon, Share2Icon } from '../../components/ui/icons';
import { toast } from '../../components/ui/toast';
import { useAppNavigation } from '../../routing/routes';
import { useDevice } from '../../session/context';
import { ReferralTotals } from './ReferralTotals';

export function ReferralCard(): ReactNode {
  const navigation = useAppNavigation();
  const { handoff } = useDevice();
  const { code, share } = useInvitation();

  async function copy(): Promise<void> {
    await handoff.copy(code);
    toast('Code copied.');
  }

  return (
    <Card className="gap-3">
      <ReferralTotals />
      <CodeCard code={code} />
      <ButtonRow>
        <Button grow title="Copy" variant="outline" icon={CopyIcon} onPress={copy} />
        <Button
          grow
          title="QR code"
          variant="outline"
          icon={QrCodeIcon}
          onPress={() => navigation.navigate('Invite')}
        />
      </ButtonRow>
      <Button title="Share code" icon={Share2Icon} onPress={share} />
    </Card>
  );
}
