import type { ReactNode } from 'react';
import type { Read } from '../../api/reading';
import { codeOf, failureOf, messageOf } from '../../network/api-error';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { CircleAlertIcon, InfoIcon, RotateCwIcon, WifiOffIcon } from '../ui/icons';
import { Skeleton } from '../ui/Skeleton';

/** The last reply stands in when there is no signal, but not once the server has said no. */
export const usableData = <Data,>({ data, error }: Read<Data>): Data | undefined =>
  failureOf(error) === 'refused' ? undefined : data;

interface Props<Data> {
  read: Read<Data>;
  children: (data: Data) => ReactNode;
}

/** Asking again would get the same answer, so there is no Retry. */
function Refused({ error }: { error: Error }): ReactNode {
  const words =
    codeOf(error) === 'notFound'
      ? {
          title: 'This is no longer available',
          hint: 'It has been withdrawn or deleted, or is no longer open to you.',
        }
      : { title: 'This cannot be shown', hint: messageOf(error) };
  return <EmptyState icon={InfoIcon} tone="plain" {...words} />;
}

/** Shows a read's data, or that it is loading or has failed. */
export function Loaded<Data>({ read, children }: Props<Data>): ReactNode {
  const data = usableData(read);
  if (data !== undefined) return children(data);
  if (!read.error) return <Skeleton />;
  if (failureOf(read.error) === 'refused') return <Refused error={read.error} />;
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
