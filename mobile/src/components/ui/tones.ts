import type { Color } from '../../theme/theme';

/** Each pair has a contrast of at least 4.5. */
export const TONES = {
  brand: { box: 'bg-brand-soft', ink: 'brand' },
  accent: { box: 'bg-accent-soft', ink: 'accent-text' },
  good: { box: 'bg-good-soft', ink: 'good' },
  caution: { box: 'bg-caution-soft', ink: 'caution' },
  bad: { box: 'bg-bad-soft', ink: 'bad' },
  note: { box: 'bg-note-soft', ink: 'note' },
  plain: { box: 'bg-well', ink: 'muted' },
} satisfies Record<string, { box: string; ink: Color }>;

export type Tone = keyof typeof TONES;
