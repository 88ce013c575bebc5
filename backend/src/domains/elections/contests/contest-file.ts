import { ContestDetails, splitCodes } from '@townbell/contract/contests';
import { NATION, readUnitCode } from '@townbell/contract/units';
import { badRow, quoted } from '../../../core/bad-rows.ts';
import { readTable, type Columns, type TableRow } from '../../../core/csv-reading.ts';
import { invalid } from '../../../core/errors.ts';
import { readPollDate } from './poll-dates.ts';

export interface ListedContest extends Omit<ContestDetails, 'unitIds'> {
  row: number;
  areaCodes: string[];
}

type Column = 'name' | 'office' | 'pollDate' | 'areas' | 'parties';
type Row = TableRow<Column>;

const COLUMNS: Columns<Column> = {
  headings: {
    name: ['name', 'contest'],
    office: ['office'],
    pollDate: ['poll_date', 'polling day', 'date'],
    areas: ['areas', 'area'],
    parties: ['parties'],
  },
  required: ['name', 'office', 'pollDate', 'areas', 'parties'],
};

const Details = ContestDetails.omit({ unitIds: true });

const tidyWords = (words: string): string => words.replace(/\s+/g, ' ').normalize();

/** A name and a polling day identify a contest. */
export const identityOf = ({ name, pollDate }: Pick<ContestDetails, 'name' | 'pollDate'>): string =>
  `${pollDate} ${tidyWords(name).toLowerCase()}`;

function readAreas({ row, cells }: Row): string[] {
  const areas = splitCodes(cells.areas.replace(/\s*\/\s*/g, '/'));
  if (areas.length === 0) throw badRow(row, 'areas is empty, and should be Nigeria or unit codes');
  return areas.map((area) => {
    const code = area.toLowerCase() === 'nigeria' ? NATION.code : readUnitCode(area);
    // "24.1" is what a spreadsheet leaves of 24.10, so it cannot be taken for 24/01.
    if (code !== null && !area.includes('.')) return code;
    throw badRow(
      row,
      `areas has ${quoted(area)}, which should be Nigeria or a code like 24/11. ` +
        'If a spreadsheet made it a date or a number, format the column as text',
    );
  });
}

function readContest(listed: Row): ListedContest {
  const { row, cells, overflows } = listed;
  if (overflows) throw badRow(row, 'it has more cells than the header');

  const pollDate = readPollDate(cells.pollDate);
  if (!pollDate) {
    const advice = 'should be like 2027-01-16 or, with the day first, 16/01/2027';
    throw badRow(row, `poll_date is ${quoted(cells.pollDate)}, and ${advice}`);
  }

  const { data, error } = Details.safeParse({
    name: tidyWords(cells.name),
    office: tidyWords(cells.office) || null,
    pollDate,
    parties: splitCodes(cells.parties),
  });
  if (data) return { ...data, row, areaCodes: readAreas(listed) };
  const problems = new Set(error.issues.map(({ message }) => message.replace(/\.$/, '')));
  throw badRow(row, [...problems].join('. '));
}

export function readContestFile(bytes: Uint8Array): ListedContest[] {
  const contests = new Map<string, ListedContest>();
  readTable(bytes, COLUMNS, (row) => {
    const contest = readContest(row);
    const twin = contests.get(identityOf(contest));
    if (twin) throw badRow(row.row, `${contest.name} is also on row ${twin.row}, for the same day`);
    contests.set(identityOf(contest), contest);
  });
  if (contests.size === 0) throw invalid({ file: 'The file lists no contests.' });
  return [...contests.values()];
}
