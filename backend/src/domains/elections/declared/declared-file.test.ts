import { expect, test } from 'vitest';
import { readDeclaredFile } from './declared-file.ts';

const read = (csv) => readDeclaredFile(Buffer.from(csv), ['OAK', 'ELM', 'FIG']);

test.each([
  ['a clean file', 'code,OAK,ELM,FIG\n24/01,1200,0,'],
  [
    'semicolons, a mark of byte order and Windows lines',
    '\uFEFFcode;OAK;ELM;FIG\r\n24/01;1200;0;\r\n',
  ],
  [
    'a title, blank rows and a footnote',
    'Declared results\n\ncode,OAK,ELM\n\n24/01,1200,0\nAs of noon',
  ],
  ['other headings in another order', 'elm votes,Oak,Unit Code\n0,1200,24/01'],
  ['figures as people write them', 'code,OAK,ELM,FIG\n24-1,"1,200",NIL,n/a'],
  ['a place that has yet to declare', 'code,OAK,ELM\n24/01,1200,0\n24/02,,\n24/03,,'],
  ['shares beside the votes', 'code,OAK,OAK %,ELM\n24/01,1200,100,0'],
])('%s is read as the same figures', (_, csv) => {
  expect(read(csv).places.map(({ code, votes }) => ({ code, votes }))).toEqual([
    { code: '24/01', votes: { OAK: 1200, ELM: 0 } },
  ]);
});

test('a column that is no party is left out, and named', () => {
  expect(read('code,OAK,TOTAL\n24,5,5').unreadColumns).toEqual(['TOTAL']);
});

test.each([
  ['code,OAK\n24,1.200', 'Row 2: OAK is "1.200"'],
  ['code,OAK\n24,-', 'Row 2: OAK is "-"'],
  ['code,OAK\n24,-5', 'Row 2: OAK is "-5"'],
  ['code,OAK\n24,1,200', 'Row 2: it has more cells than the header'],
  ['code,OAK\n24-Nov,5', 'Row 2: code is "24-Nov"'],
  ['code,OAK\n24.1,5', 'Row 2: code is "24.1"'],
  ['code,OAK\n,5', 'Row 2: code is empty'],
  ['code,OAK,Oak\n24,5,6', 'Row 1: OAK heads two columns'],
  ['name,OAK\nLagos,5', 'no column headed "code"'],
  ['code,Total\n24,5', "no column headed with a party's code"],
  ['code,OAK\n24,', 'no figures'],
])('%j is refused with "%s"', (csv, message) => {
  expect(() => read(csv)).toThrow(message);
});
