import { privacyNotice } from '@townbell/contract/privacy';
import { Fragment, use, type ReactNode } from 'react';
import { useOperator } from '../../api/own-account';
import { Body } from '../../components/layout/Body';
import { Screen } from '../../components/layout/Screen';
import { Text } from '../../components/ui/Text';
import { UserSessionContext } from '../../session/context';
import { ConsentFooter, useHasNewNotice } from './Consent';

function PrivacyNotice({ footer }: { footer?: ReactNode }): ReactNode {
  return (
    <Screen title="Privacy notice" footer={footer}>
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

function SignedInPrivacyNotice(): ReactNode {
  return <PrivacyNotice footer={useHasNewNotice() && <ConsentFooter />} />;
}

export function PrivacyScreen(): ReactNode {
  return use(UserSessionContext) ? <SignedInPrivacyNotice /> : <PrivacyNotice />;
}
