import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import tokens from '../../mobile/src/theme/tokens.json' with { type: 'json' };

const { accent, card, 'brand-deep': deepGreen } = tokens.colors;
const asset = (name: string): string =>
  fileURLToPath(new URL(`../../mobile/assets/${name}`, import.meta.url));

/** Android crops an adaptive icon to its middle, so that one has the widest margin. */
const ICONS = [
  { name: 'icon.png', size: 1024, margin: 160, color: accent, background: deepGreen },
  { name: 'adaptive-icon.png', size: 1024, margin: 256, color: accent },
  { name: 'splash.png', size: 384, margin: 16, color: accent },
  { name: 'notification-icon.png', size: 96, margin: 4, color: card },
];

const bell = await readFile(asset('bell.svg'), 'utf8');
for (const { name, size, margin, color, background } of ICONS) {
  await sharp(Buffer.from(bell.replaceAll('currentColor', color)))
    .resize(size - 2 * margin)
    .flatten(background ? { background } : false)
    .extend({
      top: margin,
      bottom: margin,
      left: margin,
      right: margin,
      background: background ?? '#0000',
    })
    .toFile(asset(name));
}
