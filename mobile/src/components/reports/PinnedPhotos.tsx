import type { UnitSubmission } from '@townbell/contract/results';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ZoomablePhoto } from '../photos/ZoomablePhoto';
import { Text } from '../ui/Text';

/** The photos of the sheets on screen, side by side. They stay put while the figures scroll. */
export function PinnedPhotos({
  sheets,
}: {
  sheets: Pick<UnitSubmission, 'sheetPhotoUrl'>[];
}): ReactNode {
  // A correction shares its original's photo.
  const urls = [...new Set(sheets.map(({ sheetPhotoUrl }) => sheetPhotoUrl))];
  return (
    <View className="h-[44%] flex-row gap-0.5 bg-muted">
      {urls.map((url, index) =>
        url ? (
          <ZoomablePhoto
            key={url}
            source={url}
            label={urls.length > 1 ? `photo ${index + 1}` : 'the sheet'}
          />
        ) : (
          <View key="awaited" className="flex-1 justify-center bg-ink p-4">
            <Text color="card" className="text-center">
              The photo of the sheet is on the way.
            </Text>
          </View>
        ),
      )}
    </View>
  );
}
