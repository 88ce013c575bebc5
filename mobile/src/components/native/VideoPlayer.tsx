import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../ui/Button';

export function VideoPlayer({ url }: { url: string }): ReactNode {
  // iOS cannot cache a stream.
  const source = { uri: url, useCaching: !url.includes('.m3u8') };
  const player = useVideoPlayer(source, (created) => created.play());
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  if (status === 'error') {
    return (
      <Button title="The video did not load. Retry" onPress={() => player.replaceAsync(source)} />
    );
  }
  return <VideoView player={player} style={StyleSheet.absoluteFill} />;
}
