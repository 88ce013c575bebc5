import type { ParentKind } from '@townbell/contract/media';
import sharp from 'sharp';
import { ok, type Member } from '../server/caller.ts';

export const toJpeg = (width: number, height: number, shapes: string): Promise<Buffer> =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" font-family="sans-serif">${shapes}</svg>`,
    ),
  )
    .jpeg()
    .toBuffer();

/** A drawing of a street, in colours that vary with `seed`. */
export function streetScene(seed: number): Promise<Buffer> {
  const houses = [0, 1, 2].map(
    (index) => `<g transform="translate(${60 + index * 250} ${220 + ((seed + index) % 3) * 20})">
      <rect width="190" height="220" fill="hsl(${(seed * 70 + index * 45) % 360}, 40%, 72%)"/>
      <path d="M-20 0 95-70 210 0Z" fill="#7c4a32"/>
      <rect x="70" y="90" width="50" height="130" fill="#3f3429"/>
    </g>`,
  );
  return toJpeg(
    800,
    600,
    `<rect width="800" height="600" fill="#bfdcec"/><circle cx="680" cy="90" r="44" fill="#f6d878"/>
     ${houses.join('')}<rect y="430" width="800" height="170" fill="#b5805a"/>`,
  );
}

export async function attachScenes(
  member: Member,
  kind: ParentKind,
  id: string,
  count: number,
): Promise<void> {
  for (let index = 0; index < count; index += 1)
    await ok(member.upload(kind, id, await streetScene(Number(id) + index)));
}
