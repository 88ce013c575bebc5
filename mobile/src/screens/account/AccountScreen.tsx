import type { ComponentType, ReactNode } from 'react';
import { useMe } from '../../api/accounts';
import { useAccountTools } from '../../api/own-account';
import { Body } from '../../components/layout/Body';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Heading } from '../../components/ui/Heading';
import {
  DownloadIcon,
  KeyRoundIcon,
  LockIcon,
  PhoneIcon,
  ShieldCheckIcon,
  TrashIcon,
  UserIcon,
  UsersIcon,
} from '../../components/ui/icons';
import { Chevron, RowCard, type RowProps } from '../../components/ui/Row';
import { ConfirmButton } from '../../components/ui/SheetButton';
import { WithSheet } from '../../components/ui/WithSheet';
import { formatPhone } from '../../format/words';
import { useAppNavigation } from '../../routing/routes';
import {
  DeletionForm,
  PasswordForm,
  RecoveryCodeForm,
  type AccountFormProps,
} from './AccountForms';
import { CONTACT_QUESTIONS, CoordinatorCallsForm, MemberCallsForm } from './ContactForms';
import { DetailsForm } from './DetailsForm';

function FormRow({
  form: Form,
  ...row
}: Pick<RowProps, 'icon' | 'title' | 'caption'> & {
  form: ComponentType<AccountFormProps>;
}): ReactNode {
  return (
    <WithSheet
      title={row.title}
      opener={(open) => <RowCard {...row} tail={<Chevron />} onPress={open} />}
    >
      {(close) => <Form onDone={close} />}
    </WithSheet>
  );
}

export function AccountScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { phone, email, role, sharesWithCoordinators, sharesWithMembers } = useMe();
  const { downloadData, signOutEverywhere } = useAccountTools();
  return (
    <Screen title="Account and privacy">
      <Body>
        <FormRow
          icon={UserIcon}
          title="Name, phone and email"
          caption={`${phone ? formatPhone(phone) : 'No phone number'}\n${email}`}
          form={DetailsForm}
        />
        <FormRow icon={LockIcon} title="Change password" form={PasswordForm} />
        <FormRow
          icon={KeyRoundIcon}
          title="Make a recovery code"
          caption="For when you forget your password"
          form={RecoveryCodeForm}
        />
        <ConfirmButton
          title="Sign out everywhere"
          variant="outline"
          question="Sign out everywhere?"
          consequence="This phone is signed out too. Anything unsent stays here until you sign in again."
          answer="Yes, sign out"
          onPress={signOutEverywhere}
        />
        <Heading title="Your data" />
        <FormRow
          icon={PhoneIcon}
          title={CONTACT_QUESTIONS.coordinators.title}
          caption={sharesWithCoordinators ? 'Allowed' : 'Not allowed'}
          form={CoordinatorCallsForm}
        />
        {role === 'coordinator' && (
          <FormRow
            icon={UsersIcon}
            title={CONTACT_QUESTIONS.members.title}
            caption={sharesWithMembers ? 'Allowed' : 'Not allowed'}
            form={MemberCallsForm}
          />
        )}
        <RowCard
          icon={ShieldCheckIcon}
          title="Privacy notice"
          tail={<Chevron />}
          onPress={() => navigation.navigate('Privacy')}
        />
        <Button
          title="Download my data"
          variant="outline"
          icon={DownloadIcon}
          onPress={downloadData}
        />
        <FormRow icon={TrashIcon} title="Delete my account" form={DeletionForm} />
      </Body>
    </Screen>
  );
}
