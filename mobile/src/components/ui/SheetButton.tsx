import { useState, type ReactNode } from 'react';
import { Button, type ButtonProps } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface SheetButtonProps extends Omit<ButtonProps, 'onPress'> {
  sheetTitle?: string;
  children: (close: () => void) => ReactNode;
}

/** A button that opens a bottom sheet. */
export function SheetButton({ sheetTitle, children, ...button }: SheetButtonProps): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <Button variant="outline" {...button} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={sheetTitle ?? button.title} onClose={close}>
          {children(close)}
        </Sheet>
      )}
    </>
  );
}

export interface Confirmation {
  question: string;
  consequence: string;
  answer: string;
}

/** Asks before doing something that cannot be undone. */
export function ConfirmButton({
  question,
  consequence,
  answer,
  onPress,
  variant = 'danger',
  ...button
}: ButtonProps & Confirmation): ReactNode {
  return (
    <SheetButton {...button} variant={variant} sheetTitle={question}>
      {(close) => (
        <>
          <Text>{consequence}</Text>
          <Button
            title={answer}
            variant={variant === 'danger' ? 'danger' : 'primary'}
            onPress={async () => {
              await onPress();
              close();
            }}
          />
          <Button title="Not now" variant="quiet" onPress={close} />
        </>
      )}
    </SheetButton>
  );
}
