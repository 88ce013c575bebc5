import { AUDIT_ACTIONS, isDoneToUser, type AuditEntry } from '@townbell/contract/audit';
import { useState, type ReactNode } from 'react';
import { ROLE_LABELS } from '../../components/roles';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { IconDisc } from '../../components/ui/IconDisc';
import { SearchIcon, UserIcon } from '../../components/ui/icons';
import { RowCard } from '../../components/ui/Row';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { labelOf, plainWords } from '../../format/labels';
import { formatRecent } from '../../format/times';
import { readableName } from '../../format/units';
import { countOf, dotted } from '../../format/words';
import { useAppNavigation } from '../../routing/routes';

export const actorOf = ({ actorName }: AuditEntry): string => actorName ?? 'a deleted member';

/** To whom or what it was done, and with what outcome. */
function describeSubject({ action, userName, subjectName, areaName, detail }: AuditEntry): string {
  const { role, status, flag, points } = detail;
  return dotted(
    isDoneToUser(action) && (userName ?? 'A deleted member'),
    subjectName,
    typeof role === 'string' && labelOf(ROLE_LABELS, role),
    areaName && readableName(areaName),
    typeof status === 'string' && plainWords(status),
    typeof flag === 'string' && plainWords(flag),
    typeof points === 'number' && countOf(points, 'point'),
  );
}

interface Props {
  entry: AuditEntry;
  onFilterByActor: () => void;
}

function EntrySheet({
  entry,
  onFilterByActor,
  onClose,
}: Props & { onClose: () => void }): ReactNode {
  const navigation = useAppNavigation();
  const { action, actorId, actorName, userId, userName } = entry;

  function openUser(id: string): void {
    onClose();
    navigation.navigate('MemberDetail', { id });
  }

  return (
    <Sheet title={labelOf(AUDIT_ACTIONS, action)} onClose={onClose}>
      {actorName !== null && (
        <Button
          title={`Open ${actorName}`}
          variant="outline"
          icon={UserIcon}
          onPress={() => openUser(actorId)}
        />
      )}
      {userId !== null && userName !== null && (
        <Button
          title={`Open ${userName}`}
          variant="outline"
          icon={UserIcon}
          onPress={() => openUser(userId)}
        />
      )}
      <Button
        title={`Show only what ${actorName ?? 'this deleted member'} did`}
        variant="outline"
        icon={SearchIcon}
        onPress={() => {
          onClose();
          onFilterByActor();
        }}
      />
    </Sheet>
  );
}

export function AuditCard(props: Props): ReactNode {
  const { entry } = props;
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <RowCard
        lead={
          entry.actorName ? (
            <Avatar name={entry.actorName} />
          ) : (
            <IconDisc icon={UserIcon} tone="plain" />
          )
        }
        title={labelOf(AUDIT_ACTIONS, entry.action)}
        caption={describeSubject(entry)}
        onPress={() => setOpen(true)}
      >
        <Text variant="caption" color="ink">
          {dotted(`By ${actorOf(entry)}`, formatRecent(entry.createdAt))}
        </Text>
      </RowCard>
      {isOpen && <EntrySheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
