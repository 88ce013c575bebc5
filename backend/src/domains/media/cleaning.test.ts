import sharp from 'sharp';
import { expect, test } from 'vitest';
import { cleanFile } from './cleaning.ts';

/** Noise, so that encoding it a second time would change it. */
const aGrainyPicture = () =>
  sharp({
    create: {
      width: 64,
      height: 48,
      channels: 3,
      noise: { type: 'gaussian', mean: 128, sigma: 60 },
    },
  });

function aSegment(marker, ...parts) {
  const content = Buffer.concat(parts.map((part) => Buffer.from(part)));
  const head = Buffer.from([0xff, marker, 0, 0]);
  head.writeUInt16BE(content.length + 2, 2);
  return Buffer.concat([head, content]);
}

const inserting = (jpeg, at, ...segments) =>
  Buffer.concat([jpeg.subarray(0, at), ...segments, jpeg.subarray(at)]);

const cleaned = async (jpeg) => (await cleanFile(jpeg)).bytes;

const BARE = await aGrainyPicture().jpeg().toBuffer();
const TAGGED = await aGrainyPicture()
  .withExif({ IFD0: { Artist: 'Amina Bello' } })
  .withIccProfile('srgb')
  .jpeg()
  .toBuffer();
const { exif, icc } = await sharp(TAGGED).metadata();

test.each([
  ["Android's colour profile", [aSegment(0xe2, 'ICC_PROFILE\0', [1, 1], icc)]],
  ["iOS's EXIF and IPTC", [aSegment(0xe1, exif), aSegment(0xed, 'Photoshop 3.0\0', '8BIM')]],
  ['XMP', [aSegment(0xe1, 'http://ns.adobe.com/xap/1.0/\0', '<dc:creator>Amina</dc:creator>')]],
])('cutting %s out of a JPEG leaves its picture byte for byte', async (_, segments) => {
  expect(await cleaned(inserting(BARE, 2, ...segments))).toEqual(BARE);
});

test('a second picture after the first is cut off', async () => {
  expect(await cleaned(Buffer.concat([BARE, TAGGED]))).toEqual(BARE);
});

test('a comment between the picture and its end marker is removed', async () => {
  const kept = await cleaned(inserting(BARE, -2, aSegment(0xfe, 'Amina')));

  expect(kept.includes('Amina')).toBe(false);
});

test('a progressive JPEG loses its tags too', async () => {
  const progressive = await sharp(TAGGED).keepExif().jpeg({ progressive: true }).toBuffer();

  expect((await cleaned(progressive)).includes('Amina')).toBe(false);
});

const aPlainPicture = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } });

test.each([
  ['a progressive JPEG', (picture) => picture.jpeg({ progressive: true })],
  ['an interlaced PNG', (picture) => picture.png({ progressive: true, compressionLevel: 1 })],
  ['a WebP', (picture) => picture.webp({ effort: 0 })],
])('%s too large to decode whole is refused', async (_, encode) => {
  const bytes = await encode(aPlainPicture(3100, 2000)).toBuffer();

  await expect(cleanFile(bytes)).rejects.toThrow('6 megapixels at most');
});

test('a strip whose rows would fill the memory is refused', async () => {
  const bytes = await aPlainPicture(100_000, 2).png().toBuffer();

  await expect(cleanFile(bytes)).rejects.toThrow('10,000 pixels long at most');
});

test('a JPEG padded with tiny segments is encoded again, without them', async () => {
  const padded = inserting(BARE, 2, ...Array(5000).fill(aSegment(0xdd, [0, 0])));

  expect((await cleaned(padded)).length).toBeLessThan(2 * BARE.length);
});
