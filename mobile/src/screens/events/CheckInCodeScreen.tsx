import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useCheckInCode, useRenewCode } from '../../api/attendance';
import { useCivicEvent } from '../../api/events';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { Card } from '../../components/ui/Card';
import { ConfirmButton } from '../../components/ui/SheetButton';
import { Text } from '../../components/ui/Text';
import type { RouteProps } from '../../routing/routes';
import { useDevice } from '../../session/context';
import { colors } from '../../theme/theme';

export function CheckInCodeScreen({ route }: RouteProps<'CheckInCode'>): ReactNode {
  const { id } = route.params;
  const renewCode = useRenewCode(id);
  const { KeepAwake } = useDevice();
  const event = useCivicEvent(id).data;
  const size = Math.min(useWindowDimensions().width - 64, 360);

  return (
    <DetailScreen title="Check-in code" read={useCheckInCode(id)}>
      {({ code }) => (
        <>
          <KeepAwake />
          <Card className="items-center gap-1">
            <Text variant="strong" className="text-center">
              {event?.title}
            </Text>
            <View accessible role="img" aria-label="QR code">
              <QRCode value={code} size={size} quietZone={24} color={colors.ink} />
            </View>
            <Text variant="hero" className="tracking-[4px]" allowFontScaling={false}>
              {code}
            </Text>
          </Card>
          <Text variant="caption">
            This is now saved on your phone, so you can show it with no signal.
          </Text>
          <ConfirmButton
            title="Renew code"
            variant="outline"
            question="Make a new code?"
            consequence="Do this if the code has been passed around. Scans that were already made still count."
            answer="Yes, renew it"
            onPress={renewCode}
          />
        </>
      )}
    </DetailScreen>
  );
}
