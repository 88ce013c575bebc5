import type { ReactNode } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useInvitation } from '../../api/inviting';
import { Body } from '../../components/layout/Body';
import { Screen } from '../../components/layout/Screen';
import { Button, ButtonRow } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { CodeCard } from '../../components/ui/CodeCard';
import { Gradient } from '../../components/ui/Gradient';
import { CopyIcon, Share2Icon } from '../../components/ui/icons';
import { Text } from '../../components/ui/Text';
import { toast } from '../../components/ui/toast';
import { useDevice } from '../../session/context';
import { colors } from '../../theme/theme';
import { ReferralTotals } from './ReferralTotals';

export function InviteScreen(): ReactNode {
  const { handoff } = useDevice();
  const { code, url, share } = useInvitation();

  async function copy(): Promise<void> {
    await handoff.copy(url);
    toast('Link copied.');
  }

  const footer = (
    <ButtonRow>
      <Button grow compact title="Copy link" variant="outline" icon={CopyIcon} onPress={copy} />
      <Button grow compact title="Share link" icon={Share2Icon} onPress={share} />
    </ButtonRow>
  );

  return (
    <Screen title="Invite a friend" footer={footer}>
      <Body>
        <Gradient className="items-center gap-3 rounded-lg p-4">
          <View accessible role="img" aria-label="QR code" className="overflow-hidden rounded-md">
            <QRCode value={url} size={216} quietZone={28} color={colors.ink} />
          </View>
          <Text variant="caption" color="brand-soft" className="text-center">
            Your friend scans this with their camera.
          </Text>
        </Gradient>
        <CodeCard code={code} />
        <Card>
          <ReferralTotals />
        </Card>
      </Body>
    </Screen>
  );
}
