import type { ReactNode } from 'react';
import { useMe } from '../../api/accounts';
import { Body } from '../../components/layout/Body';
import { Screen } from '../../components/layout/Screen';
import { Gradient } from '../../components/ui/Gradient';
import {
  FileTextIcon,
  MapPinIcon,
  RadioTowerIcon,
  SirenIcon,
  VoteIcon,
} from '../../components/ui/icons';
import { Chevron, RowCard } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { useOpenScreen, type PlainRoute } from '../../routing/routes';

export function ElectionMonitoringScreen(): ReactNode {
  const open = useOpenScreen();
  const opens = (screen: PlainRoute): { tail: ReactNode; onPress: () => void } => ({
    tail: <Chevron />,
    onPress: () => open(screen),
  });
  const isOfficer = useMe().role === 'officer';

  return (
    <Screen title="Election monitoring">
      <Body>
        <Gradient className="gap-1 rounded-lg p-4">
          <Text variant="title" color="card">
            Your safety comes first
          </Text>
          <Text color="brand-soft">
            Only Situation Room officers can see who reported. With no signal, reports wait on this
            phone and go by themselves.
          </Text>
        </Gradient>
        <RowCard
          icon={SirenIcon}
          title="Report incident"
          caption="Violence, vote buying, late materials"
          {...opens('ReportIncident')}
        />
        <RowCard
          icon={VoteIcon}
          title="Submit result"
          caption="The figures and a photo of form EC8A"
          {...opens('Sheets')}
        />
        <RowCard
          icon={MapPinIcon}
          title="My posting"
          caption="Where you will observe on polling day"
          {...opens('MyPosting')}
        />
        <RowCard
          icon={FileTextIcon}
          title="My reports"
          caption="What you sent, and what became of it"
          {...opens('MyReports')}
        />
        {isOfficer && (
          <RowCard
            icon={RadioTowerIcon}
            title="Situation Room"
            caption="The overview, feed, review line and tally"
            {...opens('SituationRoom')}
          />
        )}
      </Body>
    </Screen>
  );
}
