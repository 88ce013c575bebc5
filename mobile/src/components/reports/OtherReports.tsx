import type { Incident } from '@townbell/contract/incidents';
import type { ReactNode } from 'react';
import { useUnitReports } from '../../api/incidents';
import { Loaded } from '../layout/Loaded';
import { Button } from '../ui/Button';
import { Heading } from '../ui/Heading';
import { Text } from '../ui/Text';
import { ReportCard } from './ReportCard';

/** What else has come from an incident's unit, newest first. For officers. */
export function OtherReports({ incident }: { incident: Incident }): ReactNode {
  const read = useUnitReports(incident.unitId);
  const others = read.data?.filter(({ id }) => id !== incident.id);
  return (
    <>
      <Heading title="Other reports from this unit" />
      <Loaded read={{ ...read, data: others }}>
        {(reports) =>
          reports.length > 0 ? (
            reports.map((report) => <ReportCard key={report.id} report={report} />)
          ) : (
            <Text color="muted">Nothing else has come from here.</Text>
          )
        }
      </Loaded>
      {read.hasMore && <Button title="Show older" variant="outline" onPress={read.loadMore} />}
    </>
  );
}
