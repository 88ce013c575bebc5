import { givenVolunteer, LGA } from '@townbell/tests/members';
import { expect, test } from 'vitest';

const codesIn = (reply) => reply.body.items.map((unit) => unit.code);

test('with no parent, the units are the states', async () => {
  const member = await givenVolunteer();

  expect(codesIn(await member.get('/units'))).toEqual(['19', '24']);
});

test("an LGA's units are its wards", async () => {
  const member = await givenVolunteer();
  const lga = await member.unit(LGA);

  expect(codesIn(await member.get(`/units?parentId=${lga.id}`))).toEqual(['24/11/01', '24/11/02']);
});

test("a unit is found by its code as a voter's card spells it", async () => {
  const member = await givenVolunteer();

  expect(codesIn(await member.get('/units?code=24-11-01-002'))).toEqual(['24/11/01/002']);
});

test("the units kept for offline use cover the member's own LGA and no other", async () => {
  const member = await givenVolunteer();

  const codes = codesIn(await member.get('/me/units'));

  expect(codes.join(' ')).toBe(
    '19 24 24/11 24/11/01 24/11/01/001 24/11/01/002 24/11/01/003 24/11/02 24/11/02/001 24/12',
  );
});
