import { openHeadlessPhone } from '@townbell/dev/device/headless-phone';
import { RoughLink } from '@townbell/dev/network/rough-link';
import { Line } from '@townbell/mobile/api/line';
import { RESULT_LINE } from '@townbell/mobile/api/line-kinds';
import { correctResult, reviewReport } from '@townbell/mobile/api/report-writes';
import { wordsToSend } from '@townbell/mobile/outbox/item';
import axios from 'axios';
import { expect, onTestFinished, test } from 'vitest';
import { aResult, givenContest, givenResult, verify } from '../support/reports.ts';
import { importUnits, REGISTER_HEADER } from '../support/units.ts';
import { givenOfficer, givenVolunteer } from '../support/users.ts';
import { countRows, ok, times, world } from '../support/world.ts';

// The app's own review line and outbox, on links that delay, repeat and drop requests.

const PATIENCE = { timeout: 30_000 };

async function givenOfficerInLine(seed = 1) {
  const { id, tokens } = await givenOfficer();
  const link = new RoughLink(axios.getAdapter('http'), { seed, delayMs: [5, 40] });
  const { api, outbox } = await openHeadlessPhone({
    serverUrl: world().url,
    adapter: link.adapter,
    userId: id,
    tokens,
    photo: new Blob(),
  });
  const line = new Line(RESULT_LINE, api, outbox, {});
  const leave = line.open();
  onTestFinished(() => outbox.close());

  const state = () => line.state.getState();
  const settled = () => expect.poll(() => state().isAsking, PATIENCE).toBe(false);
  const decide = (review) =>
    outbox.add(reviewReport('results', state().held[0].report.id, 'a sheet', review));
  const sent = () =>
    expect.poll(() => outbox.queue.items.filter(wordsToSend), PATIENCE).toEqual([]);
  await settled();
  return { link, line, outbox, leave, state, settled, decide, sent };
}

async function givenUnitsWithResults(count) {
  const codes = Array.from({ length: count }, (_, i) => `24/11/02/${101 + i}`);
  await importUnits(
    [REGISTER_HEADER, ...codes.map((code) => `${code},LAGOS,HARBOUR,MARKET SIDE,STALL`)].join('\n'),
  );
  const [contest, by] = [await givenContest(), await givenVolunteer()];
  for (const at of codes) await givenResult(contest, { by, at });
  return codes;
}

/** Verifies until the line is empty, and gives the codes of the units that were shown. */
async function clearLine(officer) {
  const shown = [];
  while (officer.state().held.length > 0) {
    shown.push(officer.state().held[0].report.unit.code);
    await officer.decide({ status: 'verified' });
    await officer.settled();
  }
  await officer.sent();
  return shown;
}

test('two officers who work sixty results are shown each unit once', async () => {
  const codes = await givenUnitsWithResults(60);
  const officers = await times(2, givenOfficerInLine);

  const shown = await Promise.all(officers.map(clearLine));

  expect(shown.flat().sort()).toEqual(codes);
});

test('a unit whose rejection was dropped on the way is not handed to a colleague', async () => {
  await givenUnitsWithResults(1);
  const first = await givenOfficerInLine();
  const dropped = first.link.dropRequest(/review/);
  await first.decide({ status: 'rejected', reason: 'Forged.' });
  await Promise.all([dropped, first.settled()]);

  const second = await givenOfficerInLine();

  expect(second.state().held).toEqual([]);
});

test('a unit whose decision is refused comes back, with the refusal', async () => {
  await givenUnitsWithResults(1);
  const officer = await givenOfficerInLine();
  await ok(verify(await givenOfficer(), officer.state().held[0].report));

  await officer.decide({ status: 'rejected', reason: 'Forged.' });

  await expect
    .poll(() => officer.state().held, PATIENCE)
    .toMatchObject([{ report: { status: 'verified' }, refused: { words: 'refused' } }]);
});

test('rejecting one of two differing sheets leaves the unit on screen for the other', async () => {
  const contest = await givenContest();
  const { id } = await givenResult(contest);
  await givenResult(contest, { rejected: 5 });
  const officer = await givenOfficerInLine();

  await officer.decide({ status: 'rejected', reason: 'Forged.' });

  expect(officer.state().held).toMatchObject([{ rejectedIds: [id] }]);
});

test('a unit that an officer corrects leaves their line', async () => {
  const { id } = await givenResult(await givenContest());
  const officer = await givenOfficerInLine();

  await officer.outbox.add(correctResult(id, 'a sheet', aResult({ rejected: 5 })));
  await officer.sent();
  await officer.settled();

  expect(officer.state().held).toEqual([]);
});

test('the units in hand are freed when an officer leaves the line', async () => {
  await givenUnitsWithResults(2);
  const officer = await givenOfficerInLine();

  officer.leave();

  await expect.poll(() => countRows('contest_units where held_by is null'), PATIENCE).toBe(2);
});
