import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LinkButton, type ButtonProps } from './Button';
import { Text } from './Text';

interface Props {
  title: string;
  link?: Pick<ButtonProps, 'title' | 'onPress'>;
}

export function Heading({ title, link }: Props): ReactNode {
  return (
    <View className="-mb-2 min-h-12 flex-row items-center justify-between gap-3">
      <Text role="heading" variant="heading" className="shrink">
        {title}
      </Text>
      {link && <LinkButton {...link} />}
    </View>
  );
}
