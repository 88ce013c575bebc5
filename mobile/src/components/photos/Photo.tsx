import { Image } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { PHOTO_TIMEOUT } from '../../network/client';
import { colors } from '../../theme/theme';
import { RotateCwIcon } from '../ui/icons';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';
import type { PressHandler } from '../ui/use-press';
import { usePhotoUri, type PhotoSize, type PhotoSource } from './use-photo';

interface Props {
  source: PhotoSource;
  label: string;
  /** A thumbnail costs a twentieth of the data, and is cropped to fill its box. */
  size?: PhotoSize;
  fit?: 'cover' | 'contain';
}

function Retry({ label, onPress }: { label: string; onPress: PressHandler }): ReactNode {
  return (
    <Touch
      aria-label={`${label} did not load. Retry`}
      className="flex-1 items-center justify-center gap-1 bg-well"
      onPress={onPress}
    >
      <RotateCwIcon size={20} color={colors.muted} />
      <Text variant="tiny" color="muted">
        Retry
      </Text>
    </Touch>
  );
}

function Picture({ uri, label, fit }: Pick<Props, 'label' | 'fit'> & { uri: string }): ReactNode {
  const [state, setState] = useState<'loading' | 'shown' | 'failed'>('loading');

  // Android's image view waits for a web address without limit.
  useEffect(() => {
    if (state !== 'loading') return undefined;
    const timer = setTimeout(() => setState('failed'), PHOTO_TIMEOUT);
    return () => clearTimeout(timer);
  }, [state]);

  if (state === 'failed') return <Retry label={label} onPress={() => setState('loading')} />;
  return (
    <Image
      source={{ uri }}
      // Its own disk cache is not sealed.
      cachePolicy="memory"
      accessibilityLabel={label}
      contentFit={fit}
      allowDownscaling={fit === 'cover'}
      style={{ flex: 1 }}
      onLoad={() => setState('shown')}
      onError={() => setState('failed')}
    />
  );
}

/** Fills its parent with a photo. */
export function Photo({ source, label, size = 'full', fit = 'cover' }: Props): ReactNode {
  const { data: uri, isError, refetch } = usePhotoUri(source, size);
  if (uri) return <Picture key={JSON.stringify(source)} uri={uri} label={label} fit={fit} />;
  if (isError) return <Retry label={label} onPress={() => refetch()} />;
  return <ActivityIndicator color={colors.muted} style={{ flex: 1 }} />;
}
