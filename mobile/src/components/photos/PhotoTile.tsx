import { useState, type ReactNode } from 'react';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';
import { Photo } from './Photo';
import { PhotoViewer } from './PhotoViewer';
import type { PhotoSource } from './use-photo';

interface Props {
  source: PhotoSource;
  label: string;
  /** The whole photo, as wide as the screen, in place of a small square of it. */
  large?: boolean;
}

/** A photo that opens on the whole screen when tapped. */
export function PhotoTile({ source, label, large }: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Touch
        aria-label={`Open ${label}`}
        className={`overflow-hidden ${large ? 'h-72 rounded-lg bg-ink' : 'h-[88px] w-[88px] rounded-md bg-well'}`}
        onPress={() => setOpen(true)}
      >
        <Photo
          source={source}
          label={label}
          size={large ? 'full' : 'thumbnail'}
          fit={large ? 'contain' : 'cover'}
        />
        {large && (
          <Text variant="tiny" color="card" className="py-1 text-center">
            Tap to zoom
          </Text>
        )}
      </Touch>
      {isOpen && <PhotoViewer source={source} label={label} onClose={() => setOpen(false)} />}
    </>
  );
}
