import type { Incident } from '@townbell/contract/incidents';
import type { ReactNode } from 'react';
import { formatDay, formatMoment, formatRecent } from '../../format/times';
import { dotted } from '../../format/words';
import { Facts } from '../ui/Facts';
import { GavelIcon } from '../ui/icons';
import { pillOf } from '../ui/Pill';
import { RowCard } from '../ui/Row';
import { REPORT_PILLS } from './labels';

type Props = Pick<
  Incident,
  'madeAt' | 'createdAt' | 'dayOnly' | 'timeDoubtful' | 'reason' | 'reporter' | 'decisions'
>;

/** When a report was made and received and, for officers, by whom and with what decisions. */
export function ReportHistory({
  madeAt,
  createdAt,
  dayOnly,
  timeDoubtful,
  reason,
  reporter,
  decisions,
}: Props): ReactNode {
  return (
    <>
      <Facts
        facts={{
          Made: dotted(
            dayOnly ? formatDay(madeAt) : formatMoment(madeAt),
            timeDoubtful && "uncertain, as the phone's clock was wrong",
          ),
          Received: !dayOnly && formatMoment(createdAt),
          Reporter: reporter === null ? 'Account deleted' : reporter?.fullName,
          Phone: reporter?.phone,
          Reviewer: !decisions && reason,
        }}
      />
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
