import type { Figures } from '@townbell/contract/figures';
import type { ParentKind } from '@townbell/contract/media';
import sharp from 'sharp';
import { ok, type SignedInCaller } from '../server/caller.ts';

const toJpeg = (width: number, height: number, shapes: string): Promise<Buffer> =>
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

export function resultSheet(code: string, { votes, ...counts }: Figures): Promise<Buffer> {
  const lines = Object.entries({ ...counts, ...votes }).map(
    ([label, count], index) => `<g transform="translate(50 ${150 + index * 60})" font-size="32">
      <rect width="700" height="60" fill="none" stroke="#555"/>
      <text x="16" y="41">${label.toUpperCase()}</text><text x="560" y="41" fill="#1d3a8a">${count}</text>
    </g>`,
  );
  return toJpeg(
    800,
    600,
    `<rect width="800" height="600" fill="#f4efe2"/><text x="50" y="95" font-size="38">Sample sheet, ${code}</text>${lines.join('')}`,
  );
}

export async function attachScenes(
  user: SignedInCaller,
  kind: ParentKind,
  id: string,
  count: number,
): Promise<void> {
  for (let index = 0; index < count; index += 1)
    await ok(user.upload(kind, id, await streetScene(Number(id) + index)));
}
