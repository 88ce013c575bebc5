import type { ReactNode } from 'react';
import { View } from 'react-native';
import { countOf } from '../../format/words';
import { Pill } from '../ui/Pill';
import { PhotoTile } from './PhotoTile';

interface Props {
  photoUrls: string[];
  photoCount: number;
  noun?: string;
}

/** A record's photos, and word of any that have yet to arrive. */
export function PhotoStrip({ photoUrls, photoCount, noun = 'photo' }: Props): ReactNode {
  const awaited = photoCount - photoUrls.length;
  if (photoCount === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {photoUrls.map((url, index) => (
        <PhotoTile key={url} source={url} label={`${noun} ${index + 1}`} />
      ))}
      {awaited > 0 && <Pill tone="note" label={`${countOf(awaited, noun)} on the way`} />}
    </View>
  );
}
