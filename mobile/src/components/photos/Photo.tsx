import { Image, type ImageSource } from 'expo-image';
import { useState, type ReactNode } from 'react';
import type { KeptFile } from '../../device/device';
import { useDevice, useWorkspace } from '../../store/context';
import { colors } from '../../theme/theme';
import { RotateCwIcon } from '../ui/icons';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

/** A path on our server, a web address, or a file on the phone. */
export type PhotoSource = string | KeptFile;

interface Props {
  source: PhotoSource;
  label: string;
  /** A thumbnail costs a twentieth of the data, and is cropped to fill its box. */
  size?: 'thumbnail' | 'full';
  fit?: 'cover' | 'contain';
}

/** Fills its parent with a photo. Our token goes only with a path on our own server. */
export function Photo({ source, label, size = 'full', fit = 'cover' }: Props): ReactNode {
  const { api } = useWorkspace();
  const { files } = useDevice();
  const [tries, setTries] = useState(0);
  const [hasFailed, setFailed] = useState(false);

  function imageSource(): ImageSource {
    if (typeof source !== 'string') return { uri: files.uriOf(source.name) };
    if (!source.startsWith('/media/')) return { uri: source };
    const { url, headers } = api.signed(`${source}?size=${size}`);
    return { uri: url, headers, cacheKey: url };
  }

  /** The usual cause of a failure is an expired token, which any ordinary request renews. */
  async function retry(): Promise<void> {
    await api.get('/me');
    setTries(tries + 1);
    setFailed(false);
  }

  function fail(): void {
    if (tries === 0) retry().catch(() => setFailed(true));
    else setFailed(true);
  }

  if (hasFailed) {
    return (
      <Touch
        aria-label={`${label} did not load. Retry`}
        className="flex-1 items-center justify-center gap-1 bg-well"
        onPress={retry}
      >
        <RotateCwIcon size={20} color={colors.muted} />
        <Text variant="tiny" color="muted">
          Retry
        </Text>
      </Touch>
    );
  }
  return (
    <Image
      key={tries}
      source={imageSource()}
      accessibilityLabel={label}
      contentFit={fit}
      allowDownscaling={fit === 'cover'}
      style={{ flex: 1 }}
      onError={fail}
    />
  );
}
