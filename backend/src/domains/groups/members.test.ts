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

test('a preview accounts for every row', async () => {
  const { send } = await givenList();

  const reply = await send(
    'Title\nname,phone\nAda,08031112222\n\nObi,123\n,08031113333\nAda again,803 111 2222',
    'preview',
  );

  expect(reply.body).toMatchObject({
    added: 1,
    repeats: 1,
    badRows: [
      { row: 5, problem: '"123" is not a Nigerian phone number.' },
      { row: 6, problem: 'The name is missing.' },
    ],
  });
});

test('a preview saves nothing', async () => {
  const { send, listed } = await givenList();

  await ok(send(aMemberCsv(3), 'preview'));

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

test('importing 5,000 members a second time adds nobody', async () => {
  const { send } = await givenList();
  await send(aMemberCsv(5000));

  expect((await send(aMemberCsv(5000))).body).toMatchObject({
    added: 0,
    repeats: 5000,
    badRows: [],
  });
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

test('an import that is sent twice says both times how many it added', async () => {
  const { leader, members } = await givenList();
  const send = () =>
    ok(leader.postFile(`${members}/import`, { mode: 'save', clientId: 'same' }, aMemberCsv(3)));
  await send();

  expect(await send()).toMatchObject({ added: 3, repeats: 0 });
});

test('a search by phone finds a member far down a long list', async () => {
  const { leader, members, send, listed } = await givenList();
  await leader.post(members, BISI);
  await send(aMemberCsv(600));

  expect(await listed('?search=0803 111')).toMatchObject([BISI]);
});

test('a member who is added twice under one clientId is one member', async () => {
  const { leader, members } = await givenList();
  const first = await ok(leader.post(members, { ...BISI, clientId: 'same' }));

  expect(await ok(leader.post(members, { ...BISI, clientId: 'same' }))).toEqual(first);
});

async function givenEditedMember() {
  const { leader, members } = await givenList();
  const bisi = await ok(leader.post(members, BISI));
  const edit = (clientId) =>
    leader.put(`${members}/${bisi.id}`, { ...bisi, fullName: 'Bisi Obi', clientId });
  await ok(edit('first'));
  return { edit };
}

test('an edit that is sent twice is one edit', async () => {
  const { edit } = await givenEditedMember();

  expect(await ok(edit('first'))).toMatchObject({ version: 2 });
});

test('an edit from an older copy is refused', async () => {
  const { edit } = await givenEditedMember();

  expect((await edit('second')).body.error.code).toBe('staleVersion');
});
