import type { ContactCard } from '@townbell/contract/people';
import type { ReactNode } from 'react';
import { useMe } from '../api/accounts';
import { useDevice } from '../session/context';
import { Avatar } from './ui/Avatar';
import { IconButton } from './ui/Button';
import { PhoneIcon } from './ui/icons';
import { Row, type RowProps } from './ui/Row';

interface Props extends Pick<RowProps, 'caption'> {
  contact: ContactCard;
}

/** A user, with a button for others to call them if they have agreed to it. */
export function ContactRow({ contact: { id, name, phone }, caption }: Props): ReactNode {
  const { handoff } = useDevice();
  const isMe = useMe().id === id;
  const call = !isMe && phone && (
    <IconButton
      label={`Call ${name}`}
      icon={PhoneIcon}
      color="brand"
      onPress={() => handoff.dial(phone)}
    />
  );
  return <Row lead={<Avatar name={name} />} title={name} caption={caption} tail={call} />;
}
