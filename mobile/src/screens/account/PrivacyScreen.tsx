import { privacyNotice } from '@townbell/contract/privacy';
import { Fragment, type ReactNode } from 'react';
import { useOperator } from '../../api/own-account';
import { Body } from '../../components/layout/Body';
import { Screen } from '../../components/layout/Screen';
import { Text } from '../../components/ui/Text';

export function PrivacyScreen(): ReactNode {
  return (
    <Screen title="Privacy notice">
      <Body>
        {privacyNotice(useOperator()).map(({ heading, text }) => (
          <Fragment key={heading}>
            <Text role="heading" variant="heading">
              {heading}
            </Text>
            <Text className="-mt-2" selectable>
              {text}
            </Text>
          </Fragment>
        ))}
      </Body>
    </Screen>
  );
}
