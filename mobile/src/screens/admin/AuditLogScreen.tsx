import { AUDIT_ACTIONS, type AuditEntry } from '@townbell/contract/audit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAuditLog } from '../../api/administration';
import { List } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { ROLE_LABELS } from '../../components/roles';
import { LinkButton } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ScrollTextIcon } from '../../components/ui/icons';
import { Row } from '../../components/ui/Row';
import { labelOf } from '../../format/labels';
import { formatRecent } from '../../format/times';
import { countOf, dotted } from '../../format/words';
import { useAppNavigation } from '../../routing/routes';

function describeDetail({ role, status, points }: AuditEntry['detail']): string {
  return dotted(
    typeof role === 'string' && labelOf(ROLE_LABELS, role),
    typeof status === 'string' && status,
    typeof points === 'number' && countOf(points, 'point'),
  );
}

function AuditCard({
  entry: { action, actorId, subjectId, detail, createdAt },
}: {
  entry: AuditEntry;
}): ReactNode {
  const navigation = useAppNavigation();
  const link = (title: string, id: string | null): ReactNode =>
    id && <LinkButton title={title} onPress={() => navigation.navigate('MemberDetail', { id })} />;
  return (
    <Card className="pb-0">
      <Row
        icon={ScrollTextIcon}
        title={labelOf(AUDIT_ACTIONS, action)}
        caption={dotted(formatRecent(createdAt), describeDetail(detail))}
      />
      <View className="min-h-4 flex-row justify-end gap-5">
        {link('Who did it', actorId)}
        {action.startsWith('member.') && link('To whom', subjectId)}
      </View>
    </Card>
  );
}

export function AuditLogScreen(): ReactNode {
  return (
    <Screen title="Audit log">
      <List
        read={useAuditLog()}
        empty={{
          icon: ScrollTextIcon,
          title: 'Nothing recorded yet',
          hint: 'Each privileged action is listed here.',
        }}
        renderItem={(entry) => <AuditCard entry={entry} />}
      />
    </Screen>
  );
}
