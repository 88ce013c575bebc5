import { CODE_LENGTH } from '@townbell/contract/units';
import type { Dice } from './dice.ts';
import { chaptersOf, type Movement } from './movement.ts';
import { bytea, insertInOrder, insertRows } from './rows.ts';

const COMPLAINTS = [
  { category: 'Roads', description: 'A pothole has taken up half of the road.' },
  { category: 'Waste', description: 'Refuse has not been collected for three weeks.' },
  { category: 'Electricity', description: 'The transformer has blown, and four streets are dark.' },
  { category: 'Water', description: 'The public tap has been dry since last month.' },
  { category: 'Flooding', description: 'The culvert has collapsed, and water enters the shops.' },
  { category: 'Health', description: 'The health centre has no nurse after noon.' },
  { category: 'Schools', description: 'Two classrooms have lost their roof.' },
  { category: 'Safety', description: 'A live cable hangs low over the footpath.' },
];

const LANDMARKS = ['Beside the motor park', 'Behind the post office', 'At the market junction'];

/** Members' reports of things to mend. Their state's coordinator has dealt with the older ones. */
export async function addCivicReports(movement: Movement, dice: Dice): Promise<void> {
  const { services, calendar } = movement;
  const planned = chaptersOf(movement)
    .filter(({ area }) => area.code.length === CODE_LENGTH.state)
    .flatMap((chapter) =>
      chapter.others
        .filter(({ zeal }) => dice.chance(0.2 * zeal))
        .map((reporter) => {
          const daysAgo = dice.between(0.5, Math.min(reporter.daysAgo, chapter.daysAgo));
          const status =
            daysAgo < 3 ? 'open' : dice.pickUnevenly(['resolved', 'inReview', 'dismissed']);
          const reason = status === 'dismissed' ? 'The council already has this in hand.' : null;
          return { reporter, reviewer: chapter.coordinator, status, reason, daysAgo };
        }),
    );

  const reports = await insertInOrder(services.db, 'incidents', planned, (report) => ({
    ...dice.pickUnevenly(COMPLAINTS),
    kind: 'civic',
    reporter_id: report.reporter.id,
    unit_id: report.reporter.home.id,
    unit_code: report.reporter.home.code,
    photo_count: 0,
    sealed_address: bytea(services.vault.seal(dice.pick(LANDMARKS))),
    status: report.status,
    reason: report.reason,
    made_at: calendar.moment(report.daysAgo),
    created_at: calendar.moment(report.daysAgo),
  }));

  const decisions = reports
    .filter(({ status }) => status !== 'open')
    .map(({ id, reviewer, status, reason, daysAgo }) => ({
      report_id: id,
      reviewer_id: reviewer.id,
      status,
      reason,
      created_at: calendar.moment(daysAgo - 2),
    }));
  await insertRows(services.db, 'decisions', decisions);
}
