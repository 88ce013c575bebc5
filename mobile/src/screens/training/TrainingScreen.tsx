import type { TrainingModule } from '@townbell/contract/training';
import type { ReactNode } from 'react';
import { useQueuedFor } from '../../api/queued';
import { moduleSubject, useModules } from '../../api/training';
import { List } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { QueuedPill } from '../../components/outbox/QueuedPill';
import { Card } from '../../components/ui/Card';
import { IconDisc } from '../../components/ui/IconDisc';
import { BookOpenIcon, CheckIcon, GraduationCapIcon } from '../../components/ui/icons';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Chevron, RowCard } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { countOf, dotted } from '../../format/words';
import { useAppNavigation } from '../../routing/routes';

function ModuleCard({
  module: { id, title, points, completedAt, videoUrl },
}: {
  module: TrainingModule;
}): ReactNode {
  const navigation = useAppNavigation();
  const queued = useQueuedFor(moduleSubject(id)).at(-1);
  return (
    <RowCard
      lead={
        <IconDisc
          icon={completedAt ? CheckIcon : BookOpenIcon}
          tone={completedAt ? 'good' : 'plain'}
        />
      }
      title={title}
      caption={dotted(
        completedAt ? 'Completed' : countOf(points, 'point'),
        videoUrl && 'has a video',
      )}
      tail={<Chevron />}
      onPress={() => navigation.navigate('Module', { id })}
    >
      {queued && <QueuedPill item={queued} />}
    </RowCard>
  );
}

export function TrainingScreen(): ReactNode {
  const read = useModules();
  const total = read.data?.length ?? 0;
  const done = read.data?.filter(({ completedAt }) => completedAt).length ?? 0;
  const progress = total > 0 && (
    <Card>
      <Text variant="heading">
        {done} of {total} completed
      </Text>
      <ProgressBar label="Training progress" fraction={done / total} />
    </Card>
  );
  return (
    <Screen title="Training">
      <List
        read={read}
        header={progress}
        empty={{
          icon: GraduationCapIcon,
          title: 'No modules yet',
          hint: 'Lessons appear here once they are published.',
        }}
        renderItem={(module) => <ModuleCard module={module} />}
      />
    </Screen>
  );
}
