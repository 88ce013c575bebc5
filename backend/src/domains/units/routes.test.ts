import { givenVolunteer, LGA } from '@townbell/tests/users';
import { expect, test } from 'vitest';

const codesIn = (reply) => reply.body.items.map((unit) => unit.code);

test('with no parent, the units are the states', async () => {
  const user = await givenVolunteer();

  expect(codesIn(await user.get('/units'))).toEqual(['19', '24']);
});

test("an LGA's units are its wards", async () => {
  const user = await givenVolunteer();
  const lga = await user.unit(LGA);

  expect(codesIn(await user.get(`/units?parentId=${lga.id}`))).toEqual(['24/11/01', '24/11/02']);
});

test("a unit is found by its code as a voter's card spells it", async () => {
  const user = await givenVolunteer();

  expect(codesIn(await user.get('/units?code=24-11-01-002'))).toEqual(['24/11/01/002']);
});

test("the units kept for offline use cover the user's own LGA and no other", async () => {
  const user = await givenVolunteer();

  const codes = codesIn(await user.get('/me/units'));

  expect(codes.join(' ')).toBe(
    '19 24 24/11 24/11/01 24/11/01/001 24/11/01/002 24/11/01/003 24/11/02 24/11/02/001 24/12',
  );
});
