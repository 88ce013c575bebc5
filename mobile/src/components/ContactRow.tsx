import type { ContactCard } from '@townbell/contract/people';
import type { ReactNode } from 'react';
import { useDevice } from '../session/context';
import { Avatar } from './ui/Avatar';
import { IconButton } from './ui/Button';
import { PhoneIcon } from './ui/icons';
import { Row, type RowProps } from './ui/Row';

interface Props extends Pick<RowProps, 'caption'> {
  contact: ContactCard;
}

/** Another user, with a button to call them if they have agreed to it. */
export function ContactRow({ contact: { name, phone }, caption }: Props): ReactNode {
  const { handoff } = useDevice();
  const call = phone && (
    <IconButton
      label={`Call ${name}`}
      icon={PhoneIcon}
      color="brand"
      onPress={() => handoff.dial(phone)}
    />
  );
  return <Row lead={<Avatar name={name} />} title={name} caption={caption} tail={call} />;
}
