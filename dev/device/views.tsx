import { formatInLagos } from '@townbell/contract/time';
import { Button } from '@townbell/mobile/components/ui/Button.tsx';
import { Input } from '@townbell/mobile/components/ui/Input.tsx';
import { Sheet } from '@townbell/mobile/components/ui/Sheet.tsx';
import { Text } from '@townbell/mobile/components/ui/Text.tsx';
import type { DatePickerProps, ScannerProps } from '@townbell/mobile/device/device';
import { useEffect, useState, type ReactNode } from 'react';
import type { Listeners } from './listeners.ts';

export function TypedDatePicker({ value, onClose }: DatePickerProps): ReactNode {
  const [typed, setTyped] = useState(formatInLagos(value, 'yyyy-MM-dd HH:mm'));
  const picked = new Date(`${typed.replace(' ', 'T')}+01:00`);
  return (
    <Sheet title="Stand-in date picker" onClose={() => onClose()}>
      <Input label="Lagos date and time" value={typed} onChangeText={setTyped} />
      <Button
        title="Done"
        disabled={Number.isNaN(picked.getTime())}
        onPress={() => onClose(picked)}
      />
    </Sheet>
  );
}

export function BlankVideo({ url }: { url: string }): ReactNode {
  return <Text color="card">Playing {url}</Text>;
}

interface ViewfinderProps extends ScannerProps {
  isAllowed: boolean;
  codesInView: Listeners<string>;
}

export function Viewfinder({
  isAllowed,
  codesInView,
  onScan,
  onRefused,
}: ViewfinderProps): ReactNode {
  useEffect(() => {
    if (!isAllowed) onRefused();
    return codesInView.add(onScan);
  });
  return <Text color="card">Stand-in camera</Text>;
}
