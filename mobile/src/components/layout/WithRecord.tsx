import type { ReactNode } from 'react';
import type { Read } from '../../api/reading';
import { DetailScreen } from './DetailScreen';

interface Props<Data> {
  title: string;
  read: Read<Data>;
  children: (data: Data) => ReactNode;
}

/** Holds a form's screen back until the record that it starts from has been read. */
export function WithRecord<Data>({ title, read, children }: Props<Data>): ReactNode {
  if (read.data !== undefined) return children(read.data);
  return (
    <DetailScreen title={title} read={read}>
      {children}
    </DetailScreen>
  );
}
