import type { BadgeProgress } from '@townbell/contract/badges';
import { formatNumber } from '@townbell/contract/common';
import { useState, type ReactNode } from 'react';
import { useBadges } from '../../api/badges';
import { METRIC_LABELS } from '../../components/badges/labels';
import { Loaded } from '../../components/layout/Loaded';
import { Card } from '../../components/ui/Card';
import { IconDisc } from '../../components/ui/IconDisc';
import { AwardIcon, LockIcon } from '../../components/ui/icons';
import { useIsTextLarge } from '../../components/ui/large-text';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Row } from '../../components/ui/Row';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { Touch } from '../../components/ui/Touch';
import { labelOf } from '../../format/labels';
import { formatDay } from '../../format/times';

const progressOf = ({ count, threshold }: BadgeProgress): string =>
  `${formatNumber(count)} of ${formatNumber(threshold)}`;

function BadgeTile({ badge, onPress }: { badge: BadgeProgress; onPress: () => void }): ReactNode {
  const standing = badge.earnedAt ? 'Earned' : progressOf(badge);
  const width = useIsTextLarge() ? 'w-[49%]' : 'w-[33%]';
  return (
    <Touch
      aria-label={`${badge.name}: ${standing}`}
      className={`items-center gap-1 px-1 ${width}`}
      onPress={onPress}
    >
      <IconDisc
        icon={badge.earnedAt ? AwardIcon : LockIcon}
        tone={badge.earnedAt ? 'accent' : 'plain'}
      />
      <Text variant="tiny" className="text-center">
        {badge.name}
      </Text>
      <Text variant="tiny" color={badge.earnedAt ? 'accent-text' : 'muted'} className="text-center">
        {standing}
      </Text>
    </Touch>
  );
}

export function BadgeShelf(): ReactNode {
  const [opened, setOpened] = useState<BadgeProgress>();
  return (
    <Loaded read={useBadges()}>
      {(badges) => (
        <Card className="flex-row flex-wrap gap-y-4">
          {badges.map((badge) => (
            <BadgeTile key={badge.id} badge={badge} onPress={() => setOpened(badge)} />
          ))}
          {badges.length === 0 && <Text variant="caption">There are no badges to earn yet.</Text>}
          {opened && (
            <Sheet title="Badge" onClose={() => setOpened(undefined)}>
              <Row icon={AwardIcon} title={opened.name} caption={opened.description} />
              <ProgressBar label="Progress" fraction={opened.count / opened.threshold} />
              <Text variant="caption">
                {opened.earnedAt
                  ? `Earned on ${formatDay(opened.earnedAt)}`
                  : `${labelOf(METRIC_LABELS, opened.metric)}: ${progressOf(opened)}`}
              </Text>
            </Sheet>
          )}
        </Card>
      )}
    </Loaded>
  );
}
