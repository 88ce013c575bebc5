import type { ReactNode } from 'react';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';
import { WithSheet } from './WithSheet';

interface SheetButtonProps extends Omit<ButtonProps, 'onPress'> {
  sheetTitle?: string;
  children: (close: () => void) => ReactNode;
}

/** A button that opens a bottom sheet. */
export function SheetButton({ sheetTitle, children, ...button }: SheetButtonProps): ReactNode {
  return (
    <WithSheet
      title={sheetTitle ?? button.title}
      opener={(open) => <Button variant="outline" {...button} onPress={open} />}
    >
      {children}
    </WithSheet>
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
