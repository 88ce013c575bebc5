import type { ReactNode } from 'react';
import { failureOf, messageOf } from '../../api/api-error';
import type { Read } from '../../api/reading';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { CircleAlertIcon, RotateCwIcon, WifiOffIcon } from '../ui/icons';
import { Skeleton } from '../ui/Skeleton';

/** The last reply stands in when there is no signal, but not once the server has said no. */
export const usableData = <Data,>({ data, error }: Read<Data>): Data | undefined =>
  failureOf(error) === 'refused' ? undefined : data;

interface Props<Data> {
  read: Read<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows a read's data, or that it is loading or has failed. */
export function Loaded<Data>({ read, children }: Props<Data>): ReactNode {
  const data = usableData(read);
  if (data !== undefined) return children(data);
  if (!read.error) return <Skeleton />;
  return (
    <EmptyState
      icon={failureOf(read.error) === 'unreachable' ? WifiOffIcon : CircleAlertIcon}
      tone="caution"
      title="This did not load"
      hint={messageOf(read.error)}
    >
      <Button title="Retry" variant="outline" icon={RotateCwIcon} onPress={() => read.refetch()} />
    </EmptyState>
  );
}
