import type { Incident } from '@townbell/contract/incidents';
import type { ReactNode } from 'react';
import { useMe } from '../../api/accounts';
import { formatDay, formatMoment, formatRecent } from '../../format/times';
import { dotted } from '../../format/words';
import { Facts } from '../ui/Facts';
import { GavelIcon } from '../ui/icons';
import { pillOf } from '../ui/Pill';
import { RowCard } from '../ui/Row';
import { REPORT_PILLS } from './labels';
import { ShowReporter } from './ShowReporter';

type Props = Pick<
  Incident,
  'id' | 'isMine' | 'madeAt' | 'createdAt' | 'dayOnly' | 'timeDoubtful' | 'reason' | 'decisions'
>;

/** When a report was made and received and, for officers, its decisions and a way to ask by whom. */
export function ReportHistory({
  id,
  isMine,
  madeAt,
  createdAt,
  dayOnly,
  timeDoubtful,
  reason,
  decisions,
}: Props): ReactNode {
  const { role } = useMe();
  return (
    <>
      <Facts
        facts={{
          Made: dotted(
            dayOnly ? formatDay(madeAt) : formatMoment(madeAt),
            timeDoubtful && "uncertain, as the phone's clock was wrong",
          ),
          Received: !dayOnly && formatMoment(createdAt),
          'Review note': !decisions && reason,
        }}
      />
      {role === 'officer' && !isMine && <ShowReporter key={id} reportId={id} />}
      {decisions?.map((decision, index) => (
        <RowCard
          key={index}
          icon={GavelIcon}
          title={`${pillOf(REPORT_PILLS, decision.status).label} by ${decision.reviewerName ?? 'a former member'}`}
          caption={dotted(formatRecent(decision.createdAt), decision.reason)}
        />
      ))}
    </>
  );
}
