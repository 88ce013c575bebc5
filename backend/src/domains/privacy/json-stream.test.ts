import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { jsonStream } from './json-stream.ts';

test('JSON written in pieces is the same as JSON written at once', async () => {
  const incidents = Array.from({ length: 250 }, (_, id) => ({ id, note: 'Ọjà "A"' }));
  const sections = { profile: { fullName: 'Ẹ̀bùn' }, results: [], incidents, group: null };

  expect(await text(jsonStream(sections))).toBe(JSON.stringify(sections));
});
