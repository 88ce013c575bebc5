import { useState, type ReactNode } from 'react';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  /** What the user taps to open the sheet. */
  opener: (open: () => void) => ReactNode;
  children: (close: () => void) => ReactNode;
}

export function WithSheet({ title, opener, children }: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      {opener(() => setOpen(true))}
      {isOpen && (
        <Sheet title={title} onClose={close}>
          {children(close)}
        </Sheet>
      )}
    </>
  );
}
