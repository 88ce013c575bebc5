import { ProfileEdit, type User } from '@townbell/contract/accounts';
import { STALE_VERSION } from '@townbell/contract/writes';
import { useState, type ReactNode } from 'react';
import { useMe } from '../../api/accounts';
import { useAccountTools } from '../../api/own-account';
import { ChangesCard } from '../../components/forms/DraftNotices';
import { changesBetween, mergeEdits, type Description } from '../../components/forms/stale-edits';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { usePlainForm, useSubmit } from '../../components/forms/use-submit';
import { Problem } from '../../components/ui/ScrollArea';
import { formatPhone } from '../../format/words';
import { codeOf } from '../../network/api-error';
import type { AccountFormProps } from './AccountForms';

/** A profile that was saved without a version gets one that no copy has, and so counts as stale. */
const valuesOf = ({
  fullName,
  phone,
  email,
  version = 0,
}: Partial<User>): Partial<ProfileEdit> => ({
  fullName,
  phone: phone ?? '',
  email,
  version,
});

const describe = ({ fullName, phone, email }: User): Description => ({
  'Full name': fullName,
  'Phone number': formatPhone(phone ?? ''),
  Email: email,
});

/** It holds a password, so unlike other edits it keeps no draft. */
export function DetailsForm({ onDone }: AccountFormProps): ReactNode {
  const { editDetails, readLatestDetails } = useAccountTools();
  const [original, setOriginal] = useState(useMe());
  const [changes, setChanges] = useState<Description>();
  const form = usePlainForm(ProfileEdit, { ...valuesOf(original), password: '' });

  function catchUpWith(latest: User): void {
    setChanges(changesBetween(describe(original), describe(latest)));
    form.reset(mergeEdits(valuesOf(original), form.getValues(), valuesOf(latest)));
    setOriginal(latest);
  }

  const submission = useSubmit(form, async (edit) => {
    try {
      await editDetails(edit);
      onDone();
    } catch (error) {
      if (codeOf(error) !== STALE_VERSION) throw error;
      catchUpWith(await readLatestDetails());
    }
  });

  return (
    <>
      {changes && (
        <Problem message="Changed meanwhile">
          <ChangesCard changes={changes} />
        </Problem>
      )}
      <TextField control={form.control} name="fullName" label="Full name" kind="name" />
      <TextField control={form.control} name="phone" label="Phone number" kind="phone" />
      <TextField control={form.control} name="email" label="Email" kind="email" />
      <TextField control={form.control} name="password" label="Your password" kind="password" />
      <SubmitButton title="Save details" submission={submission} />
    </>
  );
}
