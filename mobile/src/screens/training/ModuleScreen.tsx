import { isPlayable, type TrainingModule } from '@townbell/contract/training';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useEnqueue, useQueuedFor } from '../../api/queued';
import { completeModule, moduleSubject, useModule } from '../../api/training';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { Markdown } from '../../components/markdown/Markdown';
import { QueuedCard } from '../../components/outbox/QueuedCard';
import { QueuedPill } from '../../components/outbox/QueuedPill';
import { Button } from '../../components/ui/Button';
import { CheckIcon, ExternalLinkIcon, PlayIcon } from '../../components/ui/icons';
import { Notice } from '../../components/ui/Notice';
import { Pill } from '../../components/ui/Pill';
import { RowCard } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { formatDay } from '../../format/times';
import { formatSigned } from '../../format/words';
import { isRefused } from '../../outbox/item';
import type { RouteProps } from '../../routing/routes';
import { useDevice } from '../../session/context';

/** Video is costly, so nothing is fetched until the user asks. */
function Video({ url }: { url: string }): ReactNode {
  const { VideoPlayer, handoff } = useDevice();
  const [isPlaying, setPlaying] = useState(false);
  if (!isPlayable(url))
    return (
      <RowCard
        icon={ExternalLinkIcon}
        title="Watch the video"
        caption="Opens in your browser, and uses data"
        onPress={() => handoff.openPage(url)}
      />
    );
  if (!isPlaying)
    return (
      <RowCard
        icon={PlayIcon}
        title="Play the video"
        caption="Uses data"
        onPress={() => setPlaying(true)}
      />
    );
  return (
    <View className="aspect-video items-center justify-center overflow-hidden rounded-lg bg-ink">
      <VideoPlayer url={url} />
    </View>
  );
}

export function ModuleScreen({ route }: RouteProps<'Module'>): ReactNode {
  const { id } = route.params;
  const enqueue = useEnqueue();
  const queued = useQueuedFor(moduleSubject(id)).at(-1);

  function footer(module: TrainingModule): ReactNode {
    if (module.completedAt)
      return <Notice tone="good" text={`Completed on ${formatDay(module.completedAt)}.`} />;
    if (queued && isRefused(queued)) return <QueuedCard item={queued} />;
    if (queued)
      return (
        <View className="min-h-12 flex-row flex-wrap content-center items-center justify-between gap-1.5">
          <Text variant="strong">Marked complete</Text>
          <QueuedPill item={queued} />
        </View>
      );
    return (
      <Button
        title="Mark complete"
        icon={CheckIcon}
        onPress={() => enqueue(completeModule(module))}
      />
    );
  }

  return (
    <DetailScreen
      title="Module"
      read={useModule(id)}
      action={({ points }) => <Pill tone="accent" label={formatSigned(points)} />}
      footer={footer}
    >
      {({ title, videoUrl, body }) => (
        <>
          <Text role="heading" variant="headline">
            {title}
          </Text>
          {videoUrl ? <Video url={videoUrl} /> : null}
          <Markdown>{body}</Markdown>
        </>
      )}
    </DetailScreen>
  );
}
