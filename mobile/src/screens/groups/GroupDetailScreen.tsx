import { formatNumber } from '@townbell/contract/common';
import type { SupportGroup } from '@townbell/contract/groups';
import type { ReactNode } from 'react';
import { useMe } from '../../api/accounts';
import { groupSubject, reviewGroup, useGroup } from '../../api/groups';
import { useEnqueue, useQueuedFor } from '../../api/queued';
import { useShareFile } from '../../api/sending';
import { ApprovalButtons } from '../../components/ApprovalButtons';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { QueuedCards } from '../../components/outbox/QueuedCard';
import { PhotoStrip } from '../../components/photos/PhotoStrip';
import { Button } from '../../components/ui/Button';
import { Facts } from '../../components/ui/Facts';
import { Heading } from '../../components/ui/Heading';
import { FileTextIcon, UsersIcon } from '../../components/ui/icons';
import { Notice } from '../../components/ui/Notice';
import { Pill, pillOf } from '../../components/ui/Pill';
import { Chevron, RowCard } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { labelOf } from '../../format/labels';
import { fullNameOf } from '../../format/places';
import { useAppNavigation, type RouteProps } from '../../navigation/routes';
import { GROUP_CATEGORIES, GROUP_PILLS } from './GroupCard';

function Documents({
  group: { documentUrls, pdfUrls, documentCount },
}: {
  group: SupportGroup;
}): ReactNode {
  const shareFile = useShareFile();
  if (documentCount === 0) return null;
  return (
    <>
      <Heading title="Documents" />
      {pdfUrls.map((url, index) => (
        <RowCard
          key={url}
          icon={FileTextIcon}
          title={`Open PDF ${index + 1}`}
          tail={<Chevron />}
          onPress={() =>
            shareFile(url, { fileName: 'group-document.pdf', mimeType: 'application/pdf' })
          }
        />
      ))}
      <PhotoStrip
        noun="document"
        photoUrls={documentUrls.filter((url) => !pdfUrls.includes(url))}
        photoCount={documentCount - pdfUrls.length}
      />
    </>
  );
}

function ReviewButtons({ group }: { group: SupportGroup }): ReactNode {
  const enqueue = useEnqueue();
  return (
    <ApprovalButtons
      noun="application"
      consequence="The group is listed in its area, and its leader can keep a member list."
      onDecide={(review) => enqueue(reviewGroup(group, review))}
    />
  );
}

export function GroupDetailScreen({ route }: RouteProps<'GroupDetail'>): ReactNode {
  const { id } = route.params;
  const navigation = useAppNavigation();
  const me = useMe();
  const queued = useQueuedFor(groupSubject(id));

  function footer(group: SupportGroup): ReactNode {
    if (queued.length > 0) return null;
    if (group.leaderId !== me.id)
      return group.status === 'submitted' && <ReviewButtons group={group} />;
    if (group.status === 'rejected')
      return (
        <Button
          title="Edit and submit again"
          onPress={() => navigation.navigate('ResubmitGroup', { id })}
        />
      );
    return (
      group.status === 'approved' && (
        <Button
          title="Member list"
          icon={UsersIcon}
          onPress={() => navigation.navigate('GroupMembers', { id })}
        />
      )
    );
  }

  return (
    <DetailScreen title="Support group" read={useGroup(id)} footer={footer}>
      {(group) => (
        <>
          <Pill {...pillOf(GROUP_PILLS, group.status)} />
          <Text role="heading" variant="headline">
            {group.name}
          </Text>
          <QueuedCards items={queued} />
          {group.reviewNote ? (
            <Notice tone="caution" text={`Review note: ${group.reviewNote}`} />
          ) : null}
          <Text>{group.description}</Text>
          <Facts
            facts={{
              Category: labelOf(GROUP_CATEGORIES, group.category),
              Area: fullNameOf(group.unit),
              Members: formatNumber(group.memberCount),
              Leader: group.leaderName,
              Phone: group.leaderPhone,
            }}
          />
          <Documents group={group} />
        </>
      )}
    </DetailScreen>
  );
}
