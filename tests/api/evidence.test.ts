import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { runEntry } from '../support/commands.ts';
import { givenDeclared, SOURCE } from '../support/declared.ts';
import { aPhoto } from '../support/files.ts';
import {
  givenContest,
  givenIncident,
  givenIrregularSheet,
  givenResult,
} from '../support/reports.ts';
import { givenOfficer, givenVolunteer, IN_OTHER_STATE, LGA } from '../support/users.ts';
import { ok, world } from '../support/world.ts';

const DAY = '2030-01-16';

async function exportEvidence(...args) {
  const folder = `${world().env.MEDIA_DIR}-evidence`;
  const run = await runEntry('commands/export-evidence', { args: [...args, '--out', folder] });
  const rowsOf = (name) => readFileSync(`${folder}/${name}`, 'utf8').trim().split('\r\n').slice(1);
  return { ...run, folder, rowsOf };
}

function givenPollingDay() {
  world().setTime(`${DAY}T09:41:00Z`);
  return givenContest({ pollDate: DAY });
}

async function givenVerifiedIncident(details = {}) {
  const [by, officer] = [await givenVolunteer(), await givenOfficer()];
  const { id } = await givenIncident({ by, photoCount: 1, ...details });
  await ok(by.upload('incident', id, await aPhoto()));
  await ok(officer.post(`/incidents/${id}/notes`, { text: 'Rang her.', passedTo: 'police' }));
  await ok(officer.post(`/incidents/${id}/review`, { status: 'verified' }));
}

test("a polling day's evidence has a folder for each of that day's contests", async () => {
  const governor = await givenPollingDay();
  const senate = await givenContest({ name: 'Senate: ../Lagos West', pollDate: DAY });
  await givenContest({ pollDate: '2030-02-06' });

  const { folder } = await exportEvidence('--day', '16/01/2030');

  expect(readdirSync(`${folder}/contests`)).toEqual([
    `governor-${governor.id}`,
    `senate-lagos-west-${senate.id}`,
  ]);
});

test("every file of a polling day's evidence passes sha256sum", async () => {
  await givenResult(await givenPollingDay());
  await givenVerifiedIncident();
  const { folder } = await exportEvidence('--day', DAY);

  const checked = execFileSync('sha256sum', ['-c', 'SHA256SUMS'], {
    cwd: folder,
    encoding: 'utf8',
  });

  const files = readdirSync(folder, { recursive: true }).filter((name) =>
    /\.(csv|jpeg)$/.test(name),
  );
  expect(checked.trim().split('\n').sort()).toEqual(files.map((name) => `${name}: OK`).sort());
});

test('a verified incident has its unit, day, words and photo, and nothing else', async () => {
  await givenPollingDay();
  await givenVerifiedIncident({
    description: 'Cash.',
    lat: 6.6,
    lng: 3.35,
    addressText: '4 Ferry Road',
  });

  const { rowsOf } = await exportEvidence('--day', DAY);

  expect(rowsOf('incidents.csv').join()).toMatch(
    /^1,("[A-Z ,]+",){4}"24\/11\/01\/001","2030-01-16","voteBuying","high","Cash\.","incidents\/24-11-01-001_1_1\.jpeg"$/,
  );
});

test('an incident that is not verified is left out', async () => {
  await givenPollingDay();
  await givenIncident();

  expect((await exportEvidence('--day', DAY)).rowsOf('incidents.csv')).toEqual([]);
});

test("a polling day's incidents run from its eve to three days after, by Lagos time", async () => {
  await givenPollingDay();
  for (const time of ['14T22:59', '14T23:00', '19T22:59', '19T23:00']) {
    world().setTime(`2030-01-${time}:00Z`);
    await givenVerifiedIncident();
  }

  const { rowsOf } = await exportEvidence('--day', DAY);

  expect(
    rowsOf('incidents.csv')
      .join()
      .match(/2030-01-\d\d/g),
  ).toEqual(['2030-01-15', '2030-01-19']);
});

test("a contest's evidence has only the incidents in its area", async () => {
  const { id } = await givenPollingDay();
  await givenVerifiedIncident();
  await givenVerifiedIncident({ at: IN_OTHER_STATE });

  const { rowsOf } = await exportEvidence('--contest', id);

  expect(rowsOf('incidents.csv')).toEqual([expect.stringContaining('24/11/01/001')]);
});

test('an irregular sheet has its day and not its time', async () => {
  const contest = await givenPollingDay();
  await givenIrregularSheet(contest);

  const { rowsOf } = await exportEvidence('--contest', contest.id);

  expect(rowsOf('submissions.csv')).toEqual([expect.stringContaining(`"${DAY}","${DAY}"`)]);
});

test('declared figures are listed with their corrections, and an unknown one is empty', async () => {
  const contest = await givenPollingDay();
  await givenDeclared(contest, LGA, { OAK: 14, FIG: 0 });
  await givenDeclared(contest, LGA, { OAK: 140, FIG: 0 });

  const { rowsOf } = await exportEvidence('--contest', contest.id);

  expect(rowsOf('declared.csv')).toEqual([
    `"lga","LAGOS","HARBOUR",,14,,0,"${SOURCE}",1,"corrected","${DAY}"`,
    `"lga","LAGOS","HARBOUR",,140,,0,"${SOURCE}",2,"current","${DAY}"`,
  ]);
});

test.each([
  [[], 'Give either this or --day.'],
  [['--day', 'soon'], 'A polling day looks like 2027-01-16.'],
  [['--day', DAY], 'That day has no contest in this area.'],
])('the options %j are refused with "%s"', async (args, message) => {
  expect(await exportEvidence(...args)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(message),
  });
});
