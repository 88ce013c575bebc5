import { GroupMemberDetails, type GroupMember } from '@townbell/contract/groups';
import { useState, type ReactNode } from 'react';
import { useMemberApi, useRemoveMember } from '../../api/groups';
import { DraftNotices } from '../../components/forms/DraftNotices';
import type { Description } from '../../components/forms/stale-edits';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { useRecordForm } from '../../components/forms/use-record-form';
import { useSubmit } from '../../components/forms/use-submit';
import { Button } from '../../components/ui/Button';
import { Sheet } from '../../components/ui/Sheet';
import { formatPhone } from '../../format/words';

interface Props {
  groupId: string;
  /** Without one, the sheet adds a member. */
  member: GroupMember | undefined;
  onClose: () => void;
}

const valuesOf = (member: GroupMember | undefined): GroupMemberDetails => ({
  fullName: member?.fullName ?? '',
  phone: member?.phone ?? '',
});

const describe = ({ fullName, phone }: GroupMember): Description => ({
  'Full name': fullName,
  'Phone number': formatPhone(phone),
});

function MemberForm({ groupId, member, onClose }: Props): ReactNode {
  const api = useMemberApi(groupId);
  const removeMember = useRemoveMember(groupId);
  const [isRemoving, setRemoving] = useState(false);
  const draft = useRecordForm(GroupMemberDetails, {
    record: member,
    api,
    valuesOf,
    describe,
    sheet: member?.id ?? 'new',
  });
  const { form } = draft;

  async function finish(): Promise<void> {
    await draft.forget();
    onClose();
  }
  const submission = useSubmit(form, (details) => draft.saveRecord(details).then(finish));

  return (
    <>
      <DraftNotices {...draft} hasErrors={Object.keys(form.formState.errors).length > 0} />
      <TextField
        control={form.control}
        name="fullName"
        label="Full name"
        kind="name"
        onNext={() => form.setFocus('phone')}
      />
      <TextField control={form.control} name="phone" label="Phone number" kind="phone" />
      <SubmitButton title="Save member" submission={submission} />
      {member && (
        <Button
          title={isRemoving ? 'Yes, remove them' : 'Remove from the list'}
          variant="danger"
          onPress={() => (isRemoving ? removeMember(member.id).then(finish) : setRemoving(true))}
        />
      )}
    </>
  );
}

export function MemberSheet(props: Props): ReactNode {
  return (
    <Sheet title={props.member ? 'Edit member' : 'Add a member'} onClose={props.onClose}>
      <MemberForm {...props} />
    </Sheet>
  );
}
