import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { runEntry } from '@townbell/tests/commands';
import { givenOfficer, givenVolunteer, HOME, IN_OTHER_LGA, LGA } from '@townbell/tests/members';
import { givenContest, givenResult, givenVerifiedResult } from '@townbell/tests/reports';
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

  const names = [`sheets/24-11-01-001_${result.id}.jpeg`, 'submissions.csv', 'decisions.csv'];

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
