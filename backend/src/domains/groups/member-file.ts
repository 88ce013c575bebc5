import { FullName } from '@townbell/contract/accounts';
import { formatNumber } from '@townbell/contract/common';
import {
  MAX_IMPORT_ROWS,
  type GroupMemberDetails,
  type ImportReport,
  type MemberColumns,
} from '@townbell/contract/groups';
import { fileTypeFromBuffer } from 'file-type';
import { readRows, type Row } from '../../core/csv-reading.ts';
import { invalid } from '../../core/errors.ts';
import { readWorkbookRows } from '../../core/workbook-reading.ts';
import {
  columnsOf,
  findHeader,
  guessNameColumns,
  guessPhoneColumn,
  type Column,
} from './member-columns.ts';
import { firstPhoneIn, numbersIn, wasShortened } from './phone-cells.ts';

/** Room for a title, and for a blank line after each member. */
const LARGEST_CSV = { megabytes: 2, lines: 2 * MAX_IMPORT_ROWS + 100 };
const LONGEST_QUOTE = 40;

export interface MemberFile extends Omit<ImportReport, 'added' | 'repeats'> {
  members: GroupMemberDetails[];
}

async function rowsOf(bytes: Buffer): Promise<Row[]> {
  const kind = (await fileTypeFromBuffer(bytes))?.ext ?? '';
  if (['xlsx', 'zip'].includes(kind)) return readWorkbookRows(bytes);
  if (['ods', 'cfb', 'docx', 'pdf', 'jpg', 'png'].includes(kind))
    throw invalid({
      file: 'We cannot read this kind of file. Save the list as .xlsx or CSV, with no password.',
    });
  return readRows(bytes, LARGEST_CSV);
}

function chooseColumns(
  columns: Column[],
  rows: Row[],
  chosen: Partial<MemberColumns>,
): MemberColumns {
  const phoneColumn = chosen.phoneColumn ?? guessPhoneColumn(columns);
  if (phoneColumn === undefined)
    throw invalid({ file: 'This file has no column of phone numbers.' });
  const others = columns.filter(({ position }) => position !== phoneColumn);
  const nameColumns = chosen.nameColumns ?? guessNameColumns(others, rows);
  if (nameColumns.length === 0) throw invalid({ file: 'This file has no column of names.' });
  return { nameColumns, phoneColumn };
}

/** Gives the member on a row, or what is wrong with it. */
function readMember(
  cells: string[],
  { nameColumns, phoneColumn }: MemberColumns,
): GroupMemberDetails | string {
  const name = nameColumns
    .map((position) => cells[position])
    .join(' ')
    .trim();
  if (!name) return 'The name is missing.';
  const fullName = FullName.safeParse(name).data;
  if (!fullName) return 'The name is too long, or is not readable as a name.';

  const typed = cells[phoneColumn];
  if (!typed) return 'The phone number is missing.';
  const quoted = typed.slice(0, LONGEST_QUOTE);
  if (wasShortened(typed))
    return `Excel shortened the phone number to ${quoted}, and its last digits are lost. Format the column as Text, type the number again, and save.`;
  const phone = firstPhoneIn(typed);
  return phone ? { fullName, phone } : `"${quoted}" is not a Nigerian phone number.`;
}

/** Reads a CSV or a workbook. Whichever columns are not `chosen` are guessed. */
export async function readMemberFile(
  bytes: Buffer,
  chosen: Partial<MemberColumns> = {},
): Promise<MemberFile> {
  const allRows = await rowsOf(bytes);
  const header = findHeader(allRows);
  const rows = allRows.filter(({ row }) => row > (header?.row ?? 0));
  if (rows.length === 0) throw invalid({ file: 'This file lists no members.' });
  if (rows.length > MAX_IMPORT_ROWS)
    throw invalid({
      file: `A file can have ${formatNumber(MAX_IMPORT_ROWS)} members at most. Split it into smaller ones.`,
    });

  const columns = columnsOf(header, rows);
  const used = chooseColumns(columns, rows, chosen);
  const members: GroupMemberDetails[] = [];
  const badRows: MemberFile['badRows'] = [];
  let withExtraNumbers = 0;
  for (const { row, cells } of rows) {
    const overflows = header && cells.findLastIndex(Boolean) >= header.cells.length;
    const member = overflows ? 'It has more cells than the header.' : readMember(cells, used);
    if (typeof member === 'string') {
      badRows.push({ row, problem: member });
      continue;
    }
    members.push(member);
    if (numbersIn(cells[used.phoneColumn] ?? '').length > 1) withExtraNumbers += 1;
  }

  return {
    ...used,
    members,
    badRows,
    withExtraNumbers,
    sample: members[0],
    columns: columns.map(({ position, heading, cells: [first = ''] }) => ({
      position,
      label: (heading || `Column ${position + 1}: ${first}`).slice(0, LONGEST_QUOTE),
    })),
  };
}
