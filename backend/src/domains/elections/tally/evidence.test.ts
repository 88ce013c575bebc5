import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { runEntry } from '@townbell/tests/commands';
import {
  givenContest,
  givenIrregularSheet,
  givenResult,
  givenVerifiedResult,
} from '@townbell/tests/reports';
import { givenOfficer, givenVolunteer, HOME, IN_OTHER_LGA, LGA } from '@townbell/tests/users';
import { ok, world } from '@townbell/tests/world';
import { expect, test } from 'vitest';

async function exportEvidence() {
  const contest = await givenContest();
  const by = await givenVolunteer({ fullName: 'Zainab Quadri' });
  const result = await givenVerifiedResult(contest, { by, clientId: 'zainabs-client-id' });
  await givenResult(contest, { by, at: IN_OTHER_LGA });
  const folder = `${world().env.MEDIA_DIR}-evidence`;
  await runEntry('commands/export-evidence', {
    args: ['--contest', contest.id, '--unit', '24-11', '--out', folder],
  });
  return { result, folder, read: (name) => readFileSync(`${folder}/${name}`) };
}

test("SHA256SUMS lists the true sum of every file of the area's evidence", async () => {
  const { result, read } = await exportEvidence();

  const names = [
    `sheets/24-11-01-001_${result.id}.jpeg`,
    'submissions.csv',
    'decisions.csv',
    'declared.csv',
    'incidents.csv',
  ];

  const sums = names.map(
    (name) => `${createHash('sha256').update(read(name)).digest('hex')}  ${name}\n`,
  );
  expect(String(read('SHA256SUMS'))).toBe(sums.join(''));
});

test('evidence holds the figures and the decisions', async () => {
  const { result, read } = await exportEvidence();

  expect(String(read('submissions.csv'))).toContain('"24/11/01/001",750,312,6,141,118,47');
  expect(String(read('decisions.csv'))).toContain(`${result.id},"verified"`);
});

test('evidence names no reporter', async () => {
  const { folder, read } = await exportEvidence();

  const everything = [
    readdirSync(folder, { recursive: true }),
    read('submissions.csv'),
    read('decisions.csv'),
  ].join();

  expect(everything).not.toMatch(/zainab|\+234|reporter/i);
});

test("an officer's CSV holds every submission of the area and no other", async () => {
  const [contest, officer] = [await givenContest(), await givenOfficer()];
  for (const at of [HOME, HOME, IN_OTHER_LGA]) await givenResult(contest, { at });

  const csv = await ok(
    officer.get(`/contests/${contest.id}/results.csv?unitId=${(await officer.unit(LGA)).id}`),
  );

  expect(String(csv).match(/\d\d\/\d\d\/\d\d\/\d{3}/g)).toEqual([HOME, HOME]);
});

const csvOf = async (contest) =>
  String(await ok((await givenOfficer()).get(`/contests/${contest.id}/results.csv`)));

test('the CSV has an irregular sheet, with what does not add up', async () => {
  const contest = await givenContest();
  await givenIrregularSheet(contest);

  expect(await csvOf(contest)).toMatch(
    /750,812,6,141,118,47,,"irregular, pending".*Accredited cannot be more/,
  );
});

test('the CSV leaves a figure that nobody typed empty', async () => {
  const contest = await givenContest();
  await givenResult(contest, { votes: { OAK: 141, FIG: 0 } });

  expect(await csvOf(contest)).toContain('750,312,6,141,,0,');
});

test('the CSV has a column for a party that a sheet names and the ballot does not', async () => {
  const contest = await givenContest();
  await givenResult(contest, { votes: { OAK: 141, ASH: 9 } });

  expect(await csvOf(contest)).toContain('750,312,6,141,,,9,');
});

async function exportAll(contest) {
  const folder = `${world().env.MEDIA_DIR}-evidence`;
  const run = await runEntry('commands/export-evidence', {
    args: ['--contest', contest.id, '--out', folder],
  });
  return {
    ...run,
    sheets: readdirSync(`${folder}/sheets`),
    sums: readFileSync(`${folder}/SHA256SUMS`, 'utf8'),
  };
}

test("evidence holds an irregular sheet's photo", async () => {
  const contest = await givenContest();
  const { id } = await givenIrregularSheet(contest);

  expect((await exportAll(contest)).sheets).toEqual([`24-11-01-001_${id}.jpeg`]);
});

async function exportWithDamagedSheet() {
  const contest = await givenContest();
  const [damaged, whole] = [await givenResult(contest), await givenResult(contest)];
  const name = damaged.sheetPhotoUrl.replace('/media/', '');
  writeFileSync(`${world().env.MEDIA_DIR}/${name.slice(0, 2)}/${name}`, 'x'.repeat(100));
  const fileOf = ({ id }) => `24-11-01-001_${id}.jpeg`;
  return { ...(await exportAll(contest)), damaged: fileOf(damaged), whole: fileOf(whole) };
}

test('with a damaged sheet, the export names it and fails', async () => {
  const run = await exportWithDamagedSheet();

  expect(run).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(run.damaged) });
});

test('with a damaged sheet, the rest are still written', async () => {
  const { sheets, whole } = await exportWithDamagedSheet();

  expect(sheets).toEqual([whole]);
});

test('a damaged sheet stays in SHA256SUMS, so that the folder cannot pass as whole', async () => {
  const { sums, damaged } = await exportWithDamagedSheet();

  expect(sums).toContain(damaged);
});
