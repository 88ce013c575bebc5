import type { Incident } from '@townbell/contract/incidents';
import type { ReactNode } from 'react';
import { useIncident, useSeriousWaiting } from '../../api/incidents';
import { INCIDENT_LINE } from '../../api/line-kinds';
import { useLine, type OpenLine } from '../../api/use-line';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { IncidentParticulars } from '../../components/reports/IncidentParticulars';
import { IncidentReviewButtons } from '../../components/reports/IncidentReviewButtons';
import { seriousWaitingText } from '../../components/reports/labels';
import { Notice } from '../../components/ui/Notice';
import type { RouteProps } from '../../routing/routes';
import { EmptyLineScreen, RefusalNotice, SkipAction } from './LineParts';

/** Tells an officer who has a lesser report in hand that a serious one has come in. */
function SeriousNotice({ unitId, onSkip }: { unitId?: string; onSkip: () => void }): ReactNode {
  const count = useSeriousWaiting(unitId).data?.count;
  if (!count) return null;
  return (
    <Notice
      tone="bad"
      text={seriousWaitingText(count)}
      link={{ title: 'Skip this one for now', onPress: onSkip }}
    />
  );
}

interface Props {
  /** As it was when it was handed over. Photos and notes may have come since. */
  handed: Incident;
  line: OpenLine<Incident>;
  unitId?: string;
}

function IncidentInHand({ handed, line, unitId }: Props): ReactNode {
  const read = useIncident(handed.id);
  return (
    <DetailScreen
      title="Triage"
      read={{ ...read, data: read.data ?? handed }}
      action={() => <SkipAction {...line} />}
      footer={(incident) => <IncidentReviewButtons incident={incident} isInLine />}
    >
      {(incident) => (
        <>
          <RefusalNotice held={line.held} noun="report" />
          {incident.severity !== 'high' && <SeriousNotice unitId={unitId} onSkip={line.skip} />}
          <IncidentParticulars incident={incident} />
        </>
      )}
    </DetailScreen>
  );
}

export function TriageIncidentScreen({ route }: RouteProps<'TriageIncident'>): ReactNode {
  const unitId = route.params?.unitId;
  const line = useLine(INCIDENT_LINE, { unitId });
  const handed = line.held[0]?.report;

  if (handed) return <IncidentInHand key={handed.id} handed={handed} line={line} unitId={unitId} />;
  return (
    <EmptyLineScreen
      {...line}
      title="Triage"
      hint="Any report still waiting is with another officer, or is one that you sent or skipped."
    />
  );
}
