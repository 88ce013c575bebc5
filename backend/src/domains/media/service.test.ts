import { createHash } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { aPdf, aPhoto, aPicture, storedFiles } from '@townbell/tests/files';
import { givenCompletion, givenTask } from '@townbell/tests/tasks';
import { givenCoordinator, givenVolunteer } from '@townbell/tests/users';
import { countRows, statusesOf, times, world } from '@townbell/tests/world';
import sharp from 'sharp';
import { expect, test } from 'vitest';

/** A record that waits for photos, and a way for its owner to send one. */
async function givenRecord(photoCount = 1) {
  const owner = await givenVolunteer();
  const { id } = await givenCompletion(owner, await givenTask(), { photoCount });
  return { id, owner, send: (bytes, clientId) => owner.upload('assignment', id, bytes, clientId) };
}

async function stored(bytes) {
  const { owner, send } = await givenRecord();
  return (await owner.get((await send(bytes)).body.url)).body;
}

test('a clean photo is kept byte for byte, with its SHA-256', async () => {
  const [{ owner, send }, photo] = [await givenRecord(), await aPhoto()];

  const { url, sha256 } = (await send(photo)).body;

  expect((await owner.get(url)).body).toEqual(photo);
  expect(sha256).toBe(createHash('sha256').update(photo).digest('hex'));
});

test('a file is encrypted on disk', async () => {
  const photo = await aPhoto();

  await stored(photo);

  expect(storedFiles().map((file) => file.includes(photo.subarray(0, 16)))).toEqual([false]);
});

test.each(['jpeg', 'png', 'webp'])(
  'a sideways %s with GPS tags is stored upright and without them',
  async (format) => {
    const tagged = aPicture(400, 300)
      .withExif({
        IFD0: { Artist: 'Amina Bello' },
        IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '6/1 36/1 0/1' },
      })
      .withMetadata({ orientation: 6 });

    const photo = await stored(await tagged.toFormat(format).toBuffer());

    const { width, height, exif } = await sharp(photo).metadata();
    expect({ width, height, exif }).toEqual({ width: 300, height: 400, exif: undefined });
  },
);

test.each([0xfe, 0xe0, 0xeb])('text in JPEG segment %i is removed', async (segment) => {
  const photo = await aPhoto();
  const comment = Buffer.concat([Buffer.from([0xff, segment, 0, 7]), Buffer.from('Amina')]);

  const kept = await stored(Buffer.concat([photo.subarray(0, 2), comment, photo.subarray(2)]));

  expect(kept.includes('Amina')).toBe(false);
});

test("data after a JPEG's picture is removed", async () => {
  const kept = await stored(Buffer.concat([await aPhoto(), Buffer.from('Amina')]));

  expect(kept.includes('Amina')).toBe(false);
});

test('a large photo is scaled to 1600 px', async () => {
  const photo = await stored(await aPicture(3200, 2400).jpeg().toBuffer());

  expect(await sharp(photo).metadata()).toMatchObject({ width: 1600, height: 1200 });
});

test('a thumbnail is 240 px on its shorter side', async () => {
  const { owner, send } = await givenRecord();
  const { url } = (await send(await aPhoto())).body;

  const thumbnail = await owner.get(`${url}?size=thumbnail`);

  expect(await sharp(thumbnail.body).metadata()).toMatchObject({ width: 320, height: 240 });
});

test.each([
  ['a page of HTML', async () => Buffer.from('<html><script>alert(1)</script></html>'), 415],
  ['an empty file', async () => Buffer.alloc(0), 415],
  ['a PDF where photos belong', async () => aPdf(), 415],
  ['a photo that was cut off', async () => (await aPhoto()).subarray(0, -300), 400],
  ['a file over 10 MB', async () => Buffer.concat([await aPhoto(), Buffer.alloc(11 << 20)]), 413],
  [
    'a photo over 50 megapixels',
    () => aPicture(8000, 6400).jpeg({ optimiseCoding: false }).toBuffer(),
    413,
  ],
])('%s is refused and leaves nothing behind', async (_, makeFile, status) => {
  const { send } = await givenRecord();

  const reply = await send(await makeFile());

  expect(reply.status).toBe(status);
  expect(storedFiles().length).toBe(0);
  expect(await countRows('media')).toBe(0);
});

test('a form that stops halfway is refused', async () => {
  const { id, owner } = await givenRecord();
  const part = (name, value, rest = '') =>
    `--b\r\nContent-Disposition: form-data; name="${name}"${rest}\r\n\r\n${value}\r\n`;
  const half =
    part('clientId', 'c') +
    part('parentKind', 'assignment') +
    part('parentId', id) +
    part('file', 'abc', '; filename="f"');

  const reply = await owner.call('POST', '/media', half, {
    'content-type': 'multipart/form-data; boundary=b',
  });

  expect(reply.status).toBe(400);
});

test('one file sent ten times at once is stored once', async () => {
  const [{ send }, photo] = [await givenRecord(3), await aPhoto()];

  const replies = await times(10, () => send(photo, 'same'));

  expect(new Set(replies.map((reply) => reply.body.url)).size).toBe(1);
  expect(storedFiles()).toHaveLength(1);
});

test('a record takes no more files than it said to expect', async () => {
  const [{ send }, photo] = [await givenRecord(2), await aPhoto()];

  const replies = await times(4, () => send(photo));

  expect(statusesOf(replies)).toEqual([200, 200, 409, 409]);
  expect(storedFiles()).toHaveLength(2);
});

test("nobody adds a file to another user's record", async () => {
  const [{ id }, stranger] = [await givenRecord(), await givenVolunteer()];

  expect((await stranger.upload('assignment', id, await aPhoto())).status).toBe(404);
});

test("a completion's photo is read by its coordinator, and not by another volunteer", async () => {
  const { url } = (await (await givenRecord()).send(await aPhoto())).body;

  expect((await (await givenCoordinator()).get(url)).status).toBe(200);
  expect((await (await givenVolunteer()).get(url)).status).toBe(404);
});

test('reviewers stop waiting for a photo that its owner has dropped', async () => {
  const { id, owner } = await givenRecord(2);

  await owner.put('/media/expected', { parentKind: 'assignment', parentId: id, count: 1 });

  const queue = await (await givenCoordinator()).get('/assignments');
  expect(queue.body.items[0].photoCount).toBe(1);
});

test('a media folder that cannot be written never yields a success', async () => {
  const { send } = await givenRecord();
  await rm(world().env.MEDIA_DIR, { recursive: true });
  await writeFile(world().env.MEDIA_DIR, 'a file where the folder should be');

  const reply = await send(await aPhoto());

  expect(reply.status).toBe(500);
  expect(await countRows('media')).toBe(0);
});

test('a photo that was sent as evidence cannot be replaced', async () => {
  const { id, owner, send } = await givenRecord();
  const { url } = (await send(await aPhoto())).body;
  const fields = { clientId: 'swap', parentKind: 'assignment', parentId: id, replaces: url };

  expect((await owner.postFile('/media', fields, await aPhoto())).status).toBe(403);
});
