import type { Incident } from '@townbell/contract/incidents';
import type { ReactNode } from 'react';
import { useMe } from '../../api/accounts';
import { formatPosition, fullNameOf } from '../../format/units';
import { PhotoStrip } from '../photos/PhotoStrip';
import { Facts } from '../ui/Facts';
import { Text } from '../ui/Text';
import { FiguresTable } from './FiguresTable';
import { FollowUp } from './FollowUp';
import { incidentTitle } from './labels';
import { OtherReports } from './OtherReports';
import { ReportHistory } from './ReportHistory';
import { ReportPills } from './ReportPills';

export function IncidentParticulars({ incident }: { incident: Incident }): ReactNode {
  const { unit, description, addressText, lat, lng, figures } = incident;
  const isFollowedUp = useMe().role === 'officer' && incident.kind === 'election';
  return (
    <>
      <ReportPills {...incident} />
      <Text role="heading" variant="headline">
        {incidentTitle(incident)}
      </Text>
      {description ? (
        <Text selectable>{description}</Text>
      ) : (
        <Text color="muted">Sent without words.</Text>
      )}
      <PhotoStrip {...incident} />
      {figures && <FiguresTable figures={figures} />}
      <Facts
        facts={{
          Place: fullNameOf(unit),
          Address: addressText,
          Position: lat !== null && lng !== null && formatPosition({ lat, lng }),
        }}
      />
      {isFollowedUp && <FollowUp incident={incident} />}
      <ReportHistory {...incident} />
      {isFollowedUp && <OtherReports incident={incident} />}
    </>
  );
}
