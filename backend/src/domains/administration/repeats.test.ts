import { givenAdmin, givenVolunteer, NEXT_DOOR } from '@townbell/tests/users';
import { countRows, ok } from '@townbell/tests/world';
import { describe, expect, test } from 'vitest';

const clientId = 'sent-twice';

describe.each([
  ['a change of role', ({ id }) => ['PUT', `/users/${id}/role`, { role: 'officer' }]],
  ['a suspension', ({ id }) => ['PUT', `/users/${id}/suspension`, { suspended: true }]],
  [
    'a move',
    async (user) => [
      'PUT',
      `/users/${user.id}/home-unit`,
      { unitId: (await user.unit(NEXT_DOOR)).id },
    ],
  ],
  ['freeing a number', ({ id }) => ['DELETE', `/users/${id}/phone`]],
  ['a reset code', ({ id }) => ['POST', `/users/${id}/reset-code`]],
  [
    'a reversal',
    async (user) => ['POST', `/points/${(await ok(user.get('/me/points'))).items[0].id}/reversal`],
  ],
])('a repeat of %s', (_, requestFor) => {
  async function givenSentTwice() {
    const admin = await givenAdmin();
    const [method, path, body] = await requestFor(await givenVolunteer());
    const send = () => ok(admin.call(method, path, { ...body, clientId }));
    return { first: await send(), second: await send() };
  }

  test('gets the same answer', async () => {
    const { first, second } = await givenSentTwice();

    expect(second).toEqual(first);
  });

  test('is in the audit log once', async () => {
    await givenSentTwice();

    expect(await countRows('audit_entries')).toBe(1);
  });
});

test('a late repeat of a suspension does not undo the restoring that followed', async () => {
  const [admin, user] = [await givenAdmin(), await givenVolunteer()];
  const send = (body) => ok(admin.put(`/users/${user.id}/suspension`, body));
  await send({ suspended: true, clientId });
  await send({ suspended: false });

  expect((await send({ suspended: true, clientId })).suspended).toBe(false);
});
