import { Picker } from '@react-native-picker/picker';
import { formatNumber } from '@townbell/contract/common';
import { useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { colors, fonts } from '../../theme/theme';
import { Button } from '../ui/Button';

interface Props {
  label: string;
  items: { id: string; label: string }[];
  onChoose: (id: string) => void;
}

const LETTERING = { color: colors.ink, fontFamily: fonts.body, fontSize: 16 };

/** The phone's own list. iOS's wheel reports wherever it comes to rest, so there a button confirms. */
export function SystemList({ label, items, onChoose }: Props): ReactNode {
  const [restingId, setRestingId] = useState('');
  const resting = items.find(({ id }) => id === restingId);
  const isWheel = Platform.OS === 'ios';
  return (
    <>
      <View className="overflow-hidden rounded-md border border-field bg-card px-1.5">
        <Picker
          accessibilityLabel={`${label} list`}
          prompt={label}
          numberOfLines={isWheel ? 1 : 5}
          selectedValue={resting?.id ?? ''}
          onValueChange={(id) => (isWheel ? setRestingId(id) : onChoose(id))}
          style={{ ...LETTERING, minHeight: 50, borderWidth: 0, backgroundColor: colors.card }}
          itemStyle={LETTERING}
          dropdownIconColor={colors.muted}
        >
          <Picker.Item value="" label={`Or choose from ${formatNumber(items.length)}`} />
          {items.map((item) => (
            <Picker.Item key={item.id} value={item.id} label={item.label} />
          ))}
        </Picker>
      </View>
      {resting && (
        <Button
          title={`Choose ${resting.label}`}
          variant="outline"
          onPress={() => onChoose(resting.id)}
        />
      )}
    </>
  );
}
