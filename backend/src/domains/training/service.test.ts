import { givenModule } from '@townbell/tests/content';
import { aPhoto, storedFiles } from '@townbell/tests/files';
import { givenAdmin, givenVolunteer, pointsOf } from '@townbell/tests/users';
import { ok, statusesOf, times } from '@townbell/tests/world';
import { expect, test } from 'vitest';

const titlesFor = async (user) => (await user.get('/modules')).body.items.map(({ title }) => title);

test('a new installation has modules, starting with the mission', async () => {
  const titles = await titlesFor(await givenVolunteer());

  expect(titles.length).toBe(6);
  expect(titles[0]).toBe('Why we are here');
});

test('marking a module complete many times at once pays its points once', async () => {
  const [{ id }, user] = [await givenModule({ points: 25 }), await givenVolunteer()];

  const replies = await times(5, () => user.post(`/modules/${id}/complete`));

  expect(statusesOf(replies)).toEqual(Array(5).fill(200));
  expect(await pointsOf(user)).toBe(27);
});

test('a module can be moved to the top', async () => {
  const [{ id, title }, admin] = [await givenModule(), await givenAdmin()];

  await admin.put('/modules/order', { ids: [id] });

  expect((await titlesFor(admin)).slice(0, 2)).toEqual([title, 'Why we are here']);
});

async function givenRetiredModule() {
  const { id } = await givenModule();
  return ok((await givenAdmin()).put(`/modules/${id}/retirement`, { retired: true }));
}

test('a retired module is not listed', async () => {
  const { title } = await givenRetiredModule();

  expect(await titlesFor(await givenVolunteer())).not.toContain(title);
});

test('a retired module cannot be completed', async () => {
  const [{ id }, user] = [await givenRetiredModule(), await givenVolunteer()];

  expect((await user.post(`/modules/${id}/complete`)).body.error.code).toBe('moduleRetired');
});

test('an edit keeps the pictures that the text shows, and deletes the rest', async () => {
  const [module, admin] = [await givenModule(), await givenAdmin()];
  const [shown] = await times(2, async () => ok(admin.upload('module', module.id, await aPhoto())));

  await admin.put(`/modules/${module.id}`, { ...module, body: `![A sheet](${shown.url})` });

  expect((await admin.get(shown.url)).status).toBe(200);
  expect(storedFiles().length).toBe(1);
});

test('a video link must be https', async () => {
  await expect(givenModule({ videoUrl: 'javascript:alert(1)' })).rejects.toThrow(
    'starts with https://',
  );
});
