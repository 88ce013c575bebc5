import { aMemberCsv, givenApprovedGroup } from '@townbell/tests/groups';
import { countRows, ok } from '@townbell/tests/world';
import { expect, test } from 'vitest';

const BISI = { fullName: 'Bísí Àjàyí', phone: '+2348031112222' };

async function givenList() {
  const { leader, members } = await givenApprovedGroup();
  const send = (csv, mode = 'save') => leader.postFile(`${members}/import`, { mode }, csv);
  return {
    leader,
    members,
    send,
    listed: async (query = '') => (await leader.get(members + query)).body.items,
  };
}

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
])('a list with %s gives the same member', async (_, csv) => {
  const { send, listed } = await givenList();

  await send(csv);

  expect(await listed()).toMatchObject([BISI]);
});

test('a preview names each bad row, counts repeats and saves nothing', async () => {
  const { send, listed } = await givenList();

  const reply = await send(
    'Title\nname,phone\nAda,08031112222\n\nObi,123\n,08031113333\nAda again,803 111 2222',
    'preview',
  );

  expect(reply.body).toEqual({
    added: 1,
    repeats: 1,
    badRows: [
      { row: 5, problem: '"123" is not a Nigerian phone number.' },
      { row: 6, problem: 'The name is missing.' },
    ],
  });
  expect(await listed()).toEqual([]);
});

test('a phone that Excel shortened is refused, with how to save it', async () => {
  const { send } = await givenList();

  const reply = await send('name,phone\nAda,2.34803E+12');

  expect(reply.body).toMatchObject({
    added: 0,
    badRows: [{ row: 2, problem: expect.stringContaining('Format the column as Text') }],
  });
});

test.each([
  [
    'a workbook',
    Buffer.concat([Buffer.from('PK\x03\x04'), Buffer.alloc(60)]),
    'This is a workbook',
  ],
  [
    'a stray quote',
    'name,phone\n"Ada,08031112222\nObi "O" Eze,08031113333\nJo "J",08031114444',
    'Row 2 has a quotation mark',
  ],
  ['a file with no phone column', 'name,age\nAda,40', 'no column headed "phone"'],
  ['a file of 5,001 members', aMemberCsv(5001), '5,000 members at most'],
])('%s is refused with its cause', async (_, file, cause) => {
  const { send } = await givenList();

  expect((await send(file)).body.error.message).toContain(cause);
});

test('importing 5,000 members a second time adds nobody', async () => {
  const { send } = await givenList();
  await send(aMemberCsv(5000));

  expect((await send(aMemberCsv(5000))).body).toEqual({ added: 0, repeats: 5000, badRows: [] });
});

test('a search finds a member far down a long list', async () => {
  const { leader, members, send, listed } = await givenList();
  await leader.post(members, BISI);
  await send(aMemberCsv(1200));

  expect(await listed('?search=bisi')).toMatchObject([BISI]);
});

test("a member cannot be given another member's number", async () => {
  const { leader, members } = await givenList();
  await leader.post(members, BISI);
  const ada = await ok(leader.post(members, { fullName: 'Ada', phone: '08031113333' }));

  const reply = await leader.put(`${members}/${ada.id}`, { ...ada, phone: BISI.phone });

  expect(reply.body.error.fields).toEqual({ phone: 'That number is already in the list.' });
});

test("a leader cannot reach another group's member through their own group", async () => {
  const [theirs, mine] = [await givenList(), await givenList()];
  const { id } = await ok(theirs.leader.post(theirs.members, BISI));

  await mine.leader.delete(`${mine.members}/${id}`);

  expect(await theirs.listed()).toHaveLength(1);
});

test("a listed number cannot be matched to an account's, even in the database", async () => {
  const { leader, members } = await givenList();

  await ok(leader.post(members, { fullName: 'Myself', phone: leader.user.phone }));

  expect(await countRows('group_members join users using (phone_hash)')).toBe(0);
});
