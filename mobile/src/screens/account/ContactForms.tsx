import { ContactChoice, type ContactAudience } from '@townbell/contract/accounts';
import type { ReactNode } from 'react';
import { useMe } from '../../api/accounts';
import { useAccountTools } from '../../api/own-account';
import { CheckField } from '../../components/forms/CheckField';
import { SheetForm } from '../../components/forms/SheetForm';
import { usePlainForm } from '../../components/forms/use-submit';
import { Text } from '../../components/ui/Text';
import type { AccountFormProps } from './AccountForms';

export const CONTACT_QUESTIONS = {
  coordinators: {
    title: 'Calls from your coordinators',
    label: 'My coordinators may call me',
    explanation:
      'If you tick this, the coordinators of your ward, LGA and state see your full name, phone number and polling unit. If not, their list has only your first name and initial.',
  },
  members: {
    title: 'Calls from your members',
    label: 'Members in my area may call me',
    explanation:
      'If you tick this, anyone who joins in the area that you coordinate sees your full name and phone number. If not, they see only your first name and initial.',
  },
} satisfies Record<ContactAudience, object>;

function ContactForm({ onDone, ...choice }: AccountFormProps & ContactChoice): ReactNode {
  const form = usePlainForm(ContactChoice, choice);
  const { label, explanation } = CONTACT_QUESTIONS[choice.audience];
  return (
    <SheetForm
      form={form}
      submitTitle="Save my choice"
      onSubmit={useAccountTools().chooseContact}
      onDone={onDone}
    >
      <Text>{explanation}</Text>
      <CheckField control={form.control} name="shared" label={label} />
      <Text variant="caption">You can change this at any time, under Account and privacy.</Text>
    </SheetForm>
  );
}

export function CoordinatorCallsForm({ onDone }: AccountFormProps): ReactNode {
  const shared = useMe().sharesWithCoordinators ?? false;
  return <ContactForm audience="coordinators" shared={shared} onDone={onDone} />;
}

export function MemberCallsForm({ onDone }: AccountFormProps): ReactNode {
  const shared = useMe().sharesWithMembers ?? false;
  return <ContactForm audience="members" shared={shared} onDone={onDone} />;
}
