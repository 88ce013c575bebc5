import { aMemberCsv } from '@townbell/tests/groups';
import { aWorkbook } from '@townbell/tests/workbooks';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { readMemberFile } from './member-file.ts';

const BISI = { fullName: 'Bísí Àjàyí', phone: '+2348031112222' };
const TEN_MEGABYTES = 10 * 1024 * 1024;

const read = (file, chosen = undefined) => readMemberFile(Buffer.from(file), chosen);

test.each([
  ['a clean file', 'name,phone\nBísí Àjàyí,08031112222'],
  ["Excel's byte-order mark and line ends", '\uFEFFname,phone\r\nBísí Àjàyí,08031112222\r\n'],
  ['other headings, order and case', 'S/N,PHONE NO.,Full Name\n1,+234 803 111 2222,Bísí Àjàyí'],
  ['first name and surname apart', 'Surname,First Name,GSM\nÀjàyí,Bísí,08031112222'],
  ['a column of other names', 'Surname,Other Names,First Name,Phone\nÀjàyí,,Bísí,08031112222'],
  ['semicolons', 'name;phone\nBísí Àjàyí;08031112222'],
  ['a title and blank rows', 'Harbour Tailors, 2027\n,\nname,phone\n\nBísí Àjàyí,08031112222\n,\n'],
  ['a phone that lost its zero', 'name,phone\nBísí Àjàyí,8031112222'],
  ['a phone kept as text by an apostrophe', "name,phone\nBísí Àjàyí,'08031112222"],
  ['a phone shown with decimals', 'name,phone\nBísí Àjàyí,8031112222.00'],
  ['a phone shown in thousands', 'name,phone\nBísí Àjàyí,"8,031,112,222"'],
  [
    "an address book's headings",
    'Given Name,Additional Name,Family Name,Phone 1 - Type,Phone 1 - Value\nBísí,,Àjàyí,Mobile,0803 111 2222',
  ],
  [
    "an online form's headings",
    'Timestamp,Ward,Your name (surname last),Mobile (WhatsApp)\n2/1/2027 8:15:00,Oke Ira,Bísí Àjàyí,08031112222',
  ],
  ['headings in Yoruba', 'Orúkọ,Nọ́mbà\nBísí Àjàyí,08031112222'],
  ['no headings', '1,Ikeja,08031112222,Bísí Àjàyí'],
  [
    'empty columns under the likeliest headings',
    'Name,Phone,First name,Surname,GSM\n,,Bísí,Àjàyí,08031112222',
  ],
  ['a full name beside its parts', 'Surname,Name,Phone\nÀjàyí,Bísí Àjàyí,08031112222'],
  [
    'a next of kin',
    'Next of kin name,Next of kin phone,Name of tailor,Tel\nObi Eze,08051110000,Bísí Àjàyí,08031112222',
  ],
  ['an identity number and no headings', 'Bísí Àjàyí,1234567890,08031112222'],
])('a list with %s gives the same member', async (_, csv) => {
  expect(await read(csv)).toMatchObject({ members: [BISI], badRows: [] });
});

test.each(['First name', 'Name'])(
  'a surname that is the same as the %s is kept',
  async (heading) => {
    const { members } = await read(`${heading},Surname,Phone\nSani,Sani,08031112222`);

    expect(members).toMatchObject([{ fullName: 'Sani Sani' }]);
  },
);

test.each([', ', '/', ' ::: ', ' or ', ' ', '\n'])(
  'of two numbers with %j between, the first is taken and that is said',
  async (between) => {
    const file = await read(`Name,Phone\nBísí Àjàyí,"0803 111 2222${between}0805 111 0000"`);

    expect(file).toMatchObject({ members: [BISI], withExtraNumbers: 1 });
  },
);

test('with no headings, a first row with a bad number is named', async () => {
  const { badRows } = await read('Obi Eze,0803\nBísí Àjàyí,08031112222');

  expect(badRows).toMatchObject([{ row: 1 }]);
});

test('columns that the leader chooses overrule the guess', async () => {
  const file = await read('Name,Phone,A,B,C\nObi Eze,08051110000,Àjàyí,Bísí,08031112222', {
    nameColumns: [3, 2],
    phoneColumn: 4,
  });

  expect(file.members).toEqual([BISI]);
});

test('empty columns are not offered', async () => {
  const { columns } = await read('Name,Notes,Phone\nBísí Àjàyí,,08031112222');

  expect(columns.map(({ label }) => label)).toEqual(['Name', 'Phone']);
});

test.each(['0803 111 2222', 8031112222, 2348031112222])(
  'a workbook whose phone cell holds %j is read',
  async (phone) => {
    const workbook = await aWorkbook([
      ['Harbour Tailors'],
      [],
      ['Name', 'Phone'],
      [BISI.fullName, phone],
    ]);

    expect((await read(workbook)).members).toEqual([BISI]);
  },
);

test("a workbook's bad row is named by its number in the sheet", async () => {
  const workbook = await aWorkbook([['Name', 'Phone'], [], ['Obi Eze', '123']]);

  expect((await read(workbook)).badRows).toMatchObject([{ row: 3 }]);
});

async function aWorkbookWhoseSheet(change) {
  const entries = unzipSync(
    await aWorkbook([
      ['Name', 'Phone'],
      ['Obi Eze', '08051110000'],
    ]),
  );
  const sheet = 'xl/worksheets/sheet1.xml';
  return zipSync({ ...entries, [sheet]: strToU8(change(strFromU8(entries[sheet]))) });
}

test.each([
  ['unpacks to over 10 MB', (xml) => xml + ' '.repeat(TEN_MEGABYTES)],
  ['has a cell in the last column', (xml) => xml.replace('r="B2"', 'r="XFD2"')],
  ['has a cell in the last row', (xml) => xml.replace(/r="([AB]?)2"/g, 'r="$11048576"')],
])('a workbook that %s is refused', async (_, change) => {
  await expect(read(await aWorkbookWhoseSheet(change))).rejects.toThrow('too large');
});

test.each([
  [
    'a damaged workbook',
    Buffer.concat([Buffer.from('PK\x03\x04'), Buffer.alloc(60)]),
    'workbook is damaged',
  ],
  [
    'an old .xls workbook',
    Buffer.from('d0cf11e0a1b11ae10000', 'hex'),
    'Save the list as .xlsx or CSV',
  ],
  [
    'a stray quote',
    'name,phone\n"Ada,08031112222\nObi "O" Eze,08031113333\nJo "J",08031114444',
    'Row 2 has a quotation mark',
  ],
  ['a quote left open', 'name,phone\n\n"Ada,08031112222', 'Row 3 has a quotation mark'],
  ['a file with no phones', 'name,age\nAda,40', 'no column of phone numbers'],
  ['a file with no names', '1,08031112222', 'no column of names'],
  ['a file of wards but no names', 'Name,Ward,Phone\n,Oke Ira,08031112222', 'no column of names'],
  ['a file of headings alone', 'name,phone\n', 'lists no members'],
  ['a file of 5,001 members', aMemberCsv(5001), '5,000 members at most'],
  ['10 MB of blank lines', '\n'.repeat(TEN_MEGABYTES), 'This file is empty'],
  [
    'a member under a million blank lines',
    `${'\n'.repeat(1_000_000)}Ada,08031112222`,
    'blank ones included',
  ],
])('%s is refused with its cause', async (_, file, cause) => {
  await expect(read(file)).rejects.toThrow(cause);
});

test('a million empty rows under the last member are passed over', async () => {
  const file = await read(`name,phone\r\nBísí Àjàyí,08031112222${'\r\n,'.repeat(1_000_000)}`);

  expect(file.members).toEqual([BISI]);
});
