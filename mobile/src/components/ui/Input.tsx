import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { colors } from '../../theme/theme';
import { IconButton } from './Button';
import { EyeIcon, EyeOffIcon } from './icons';
import { fieldBox, Labelled, type LabelProps } from './Labelled';

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false } as const;

/** The keyboard and autofill for each kind of answer. */
const KINDS = {
  text: {},
  paragraph: { multiline: true, textAlignVertical: 'top', returnKeyType: 'default' },
  name: { autoCapitalize: 'words', autoComplete: 'name', autoCorrect: false },
  phone: { keyboardType: 'phone-pad', autoComplete: 'tel', placeholder: '+234 803 000 0000' },
  email: { ...AS_TYPED, keyboardType: 'email-address', autoComplete: 'email' },
  password: { ...AS_TYPED, autoComplete: 'current-password' },
  newPassword: { ...AS_TYPED, autoComplete: 'new-password' },
  number: { keyboardType: 'number-pad' },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  link: { ...AS_TYPED, keyboardType: 'url' },
  search: { ...AS_TYPED, returnKeyType: 'search' },
} satisfies Record<string, TextInputProps>;

export interface InputProps extends LabelProps, TextInputProps {
  kind?: keyof typeof KINDS;
  ref?: Ref<TextInput>;
}

export function Input({ label, hint, error, kind = 'text', ...props }: InputProps): ReactNode {
  const [isRevealed, setRevealed] = useState(false);
  const isSecret = kind === 'password' || kind === 'newPassword';
  return (
    <Labelled label={label} hint={hint} error={error}>
      <View className={fieldBox(error)}>
        <TextInput
          aria-label={label}
          accessibilityHint={error}
          className={`min-w-0 flex-1 rounded-md px-3.5 py-3 font-body text-[16px] text-ink ${kind === 'paragraph' ? 'max-h-64 min-h-28' : ''}`}
          placeholderTextColor={colors.muted}
          secureTextEntry={isSecret && !isRevealed}
          {...KINDS[kind]}
          {...props}
        />
        {isSecret && (
          <IconButton
            label={isRevealed ? 'Hide password' : 'Show password'}
            icon={isRevealed ? EyeOffIcon : EyeIcon}
            color="muted"
            onPress={() => setRevealed(!isRevealed)}
          />
        )}
      </View>
    </Labelled>
  );
}
