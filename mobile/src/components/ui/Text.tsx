import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { colors, type Color } from '../../theme/theme';

/** The display face lacks ṣ and ṅ, so it is only for our own headings and for numbers. */
const VARIANTS = {
  hero: 'font-display text-[36px] leading-[44px]',
  figure: 'font-display text-[28px] leading-[34px]',
  title: 'font-display text-[21px] leading-[28px]',
  heading: 'font-display text-[18px] leading-[24px]',
  headline: 'font-strong text-[21px] leading-[30px]',
  strong: 'font-strong text-[15px] leading-[22px]',
  body: 'font-body text-[15px] leading-[22px]',
  label: 'font-strong text-[13px] leading-[19px]',
  caption: 'font-body text-[13px] leading-[19px]',
  tiny: 'font-strong text-[12px] leading-[16px]',
};

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  color?: Color;
}

export function Text({
  variant = 'body',
  color = variant === 'caption' ? 'muted' : 'ink',
  className = '',
  ...props
}: Props): ReactNode {
  return (
    <NativeText
      className={`${VARIANTS[variant]} ${className}`}
      style={{ color: colors[color] }}
      {...props}
    />
  );
}
