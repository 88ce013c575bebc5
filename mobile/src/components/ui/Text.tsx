import { use, type ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { colors, type Color } from '../../theme/theme';
import { TextGrowthLimit } from './large-text';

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

type Variant = keyof typeof VARIANTS;

/** Type that starts big grows less, to about 40 points. Android does this itself only from version 14. */
const MOST_GROWTH: Partial<Record<Variant, number>> = {
  hero: 1.2,
  figure: 1.4,
  title: 1.6,
  headline: 1.6,
  heading: 1.8,
};

interface Props extends TextProps {
  variant?: Variant;
  color?: Color;
}

export function Text({
  variant = 'body',
  color = variant === 'caption' ? 'muted' : 'ink',
  className = '',
  ...props
}: Props): ReactNode {
  const growthLimit = use(TextGrowthLimit);
  return (
    <NativeText
      className={`${VARIANTS[variant]} ${className}`}
      style={{ color: colors[color] }}
      maxFontSizeMultiplier={growthLimit ?? MOST_GROWTH[variant]}
      {...props}
    />
  );
}
