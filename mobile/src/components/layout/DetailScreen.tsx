import type { ReactNode } from 'react';
import type { Read } from '../../api/reading';
import { Body } from './Body';
import { Loaded, usableData } from './Loaded';
import { Screen } from './Screen';

interface Props<Data> {
  title: string;
  read: Read<Data>;
  action?: (data: Data) => ReactNode;
  footer?: (data: Data) => ReactNode;
  children: (data: Data) => ReactNode;
}

/** A screen about one thing that is read from the server. */
export function DetailScreen<Data>({
  title,
  read,
  action,
  footer,
  children,
}: Props<Data>): ReactNode {
  const data = usableData(read);
  return (
    <Screen
      title={title}
      action={data !== undefined && action?.(data)}
      footer={data !== undefined && footer?.(data)}
    >
      <Body onRefresh={read.refetch}>
        <Loaded read={read}>{children}</Loaded>
      </Body>
    </Screen>
  );
}
