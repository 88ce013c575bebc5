import { aModule, givenModule } from '@townbell/tests/content';
import { aPhoto, storedFiles } from '@townbell/tests/files';
import { givenAdmin } from '@townbell/tests/users';
import { ok, statusesOf, times } from '@townbell/tests/world';
import { expect, test } from 'vitest';

const listedIds = async (admin) => (await ok(admin.get('/modules'))).items.map(({ id }) => id);

async function givenNewPicture() {
  const [module, admin] = [await givenModule(), await givenAdmin()];
  const { url } = await ok(admin.upload('module', module.id, await aPhoto()));
  return { module, admin, url, path: `/modules/${module.id}` };
}

test('a new module that is sent twice is one module', async () => {
  const admin = await givenAdmin();

  const [first, second] = await times(2, () =>
    ok(admin.post('/modules', aModule({ clientId: 'same' }))),
  );

  expect(second.id).toBe(first.id);
});

test('an edit that is sent twice is one edit', async () => {
  const [module, admin] = [await givenModule(), await givenAdmin()];
  const edit = { ...module, clientId: 'same', points: 5 };
  await ok(admin.put(`/modules/${module.id}`, edit));

  expect(await ok(admin.put(`/modules/${module.id}`, edit))).toMatchObject({ version: 2 });
});

test('of two edits from one copy, one is refused', async () => {
  const [module, admin] = [await givenModule(), await givenAdmin()];

  const replies = await times(2, (i) =>
    admin.put(`/modules/${module.id}`, { ...module, points: i + 1 }),
  );

  expect(statusesOf(replies)).toEqual([200, 409]);
});

test('a late copy of a retirement does not retire a module that was listed again', async () => {
  const [{ id }, admin] = [await givenModule(), await givenAdmin()];
  const retire = () =>
    ok(admin.put(`/modules/${id}/retirement`, { clientId: 'same', retired: true }));
  await retire();
  await ok(admin.put(`/modules/${id}/retirement`, { retired: false }));

  expect(await retire()).toMatchObject({ retired: false });
});

test('a late copy of a move does not undo the next move', async () => {
  const admin = await givenAdmin();
  const seenIds = await listedIds(admin);
  const move = { clientId: 'same', ids: [seenIds[1]], seenIds };
  await ok(admin.put('/modules/order', move));
  await ok(admin.put('/modules/order', { ids: [seenIds[2]] }));

  await ok(admin.put('/modules/order', move));

  expect((await listedIds(admin))[0]).toBe(seenIds[2]);
});

test('a move in a list that has since been reordered is refused', async () => {
  const admin = await givenAdmin();
  const seenIds = await listedIds(admin);
  await ok(admin.put('/modules/order', { ids: [seenIds[2]] }));

  expect((await admin.put('/modules/order', { ids: [seenIds[1]], seenIds })).status).toBe(409);
});

test('a picture that the text does not yet show outlasts retiring and listing again', async () => {
  const { admin, url, path } = await givenNewPicture();

  for (const retired of [true, false]) await ok(admin.put(`${path}/retirement`, { retired }));

  expect((await admin.get(url)).status).toBe(200);
});

test("a picture that the text does not yet show outlasts a colleague's edit", async () => {
  const { module, admin, url, path } = await givenNewPicture();

  await ok((await givenAdmin()).put(path, { ...module, points: 5 }));

  expect((await admin.get(url)).status).toBe(200);
});

test("a colleague's picture is deleted when it is taken out of the text", async () => {
  const { module, admin, url, path } = await givenNewPicture();
  const pictured = await ok(admin.put(path, { ...module, body: `![A sheet](${url})` }));

  await ok((await givenAdmin()).put(path, { ...pictured, body: 'Words alone.' }));

  expect(storedFiles()).toEqual([]);
});
