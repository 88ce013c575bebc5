import { SERVER_HEADER } from '@townbell/contract/common';
import { world } from '@townbell/tests/world';
import { expect, test } from 'vitest';

test.each([
  ['a broken escape', '/tasks/%E0%A4%A'],
  ['an overlong id', `/tasks/${'1'.repeat(200)}`],
])('the refusal of an address with %s is marked as ours', async (_, path) => {
  const reply = await world().fetch(world().url + path);

  expect(reply.headers.get(SERVER_HEADER)).toBe('1');
});
