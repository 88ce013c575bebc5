import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { world } from './world.ts';

export const aPicture = (width = 400, height = 300) =>
  world().sharp({
    create: { width, height, channels: 3, background: '#1f6b3f' },
    limitInputPixels: false,
  });

export const aPhoto = () => aPicture().jpeg().toBuffer();

export const aPdf = () =>
  Buffer.from('%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n');

/** The bytes of each file in the server's media folder. */
export function storedFiles() {
  const folder = world().env.MEDIA_DIR;
  if (!existsSync(folder)) return [];
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => readFileSync(path.join(entry.parentPath, entry.name)));
}
