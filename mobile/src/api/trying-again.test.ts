import { OutboxRig } from '@townbell/tests/outbox-rig';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { choosePosting, sendAnswers, withdrawPosting } from './posting-writes';
import { noteIncident } from './report-writes';

const NOW = '2027-01-16T08:00:00.000Z';
const DAY = {
  pollDate: '2027-01-16',
  unit: { id: '7', level: 'pu', name: 'Town hall', code: '24/11/01/001', trail: [] },
};
const ARRIVED = sendAnswers(DAY, { arrived: { at: NOW } }, NOW);
const COUNTED = sendAnswers(DAY, { counted: { resultPosted: true } }, NOW);
const note = (text) => noteIncident('12', 'Note', { text });

let rig;

beforeEach(async () => {
  vi.useFakeTimers();
  rig = new OutboxRig();
  await rig.start();
});

afterEach(() => vi.useRealTimers());

async function sendWhen(fate, ...writes) {
  rig.server.fate = () => fate;
  for (const write of writes) {
    await rig.outbox.add(write);
    await vi.advanceTimersByTimeAsync(0);
  }
}

test('answering a question again clears the refusal of the last try', async () => {
  await sendWhen(409, ARRIVED, ARRIVED);

  expect(rig.items).toHaveLength(1);
});

test('a refused answer stays when another question is answered', async () => {
  await sendWhen(409, ARRIVED, COUNTED);

  expect(rig.items.map(({ title }) => title)).toEqual([
    'Answer: I have arrived · 24/11/01/001',
    'Answer: Votes counted · 24/11/01/001',
  ]);
});

test('a refused note stays when another is written', async () => {
  await sendWhen(409, note('Rang twice'), note('She is safe'));

  expect(rig.items.map(({ payload }) => payload.text)).toEqual(['Rang twice', 'She is safe']);
});

test.each(['lost', 503])('a withdrawal is not tried before its choice is in (%s)', async (fate) => {
  await sendWhen(fate, choosePosting(DAY, NOW), withdrawPosting(DAY.pollDate, NOW));

  expect(rig.items.at(-1)).toMatchObject({ kind: 'posting.withdraw', attempts: 0 });
});
