import { FullName, Phone } from '@townbell/contract/accounts';
import { formatNumber } from '@townbell/contract/common';
import {
  MAX_IMPORT_ROWS,
  type GroupMemberDetails,
  type ImportReport,
} from '@townbell/contract/groups';
import { fileTypeFromBuffer } from 'file-type';
import { readTable, type Columns, type TableRow } from '../../core/csv-reading.ts';
import { invalid } from '../../core/errors.ts';

type Column = 'name' | 'otherNames' | 'surname' | 'phone';

const COLUMNS: Columns<Column> = {
  headings: {
    name: [
      'name',
      'names',
      'full name',
      'full names',
      'member',
      'member name',
      'first name',
      'other names',
    ],
    otherNames: ['other names', 'middle name'],
    surname: ['surname', 'last name'],
    phone: [
      'phone',
      'phone number',
      'phone numbers',
      'phone no',
      'mobile',
      'mobile number',
      'mobile no',
      'telephone',
      'tel',
      'gsm',
      'gsm number',
      'gsm no',
    ],
  },
  required: ['name', 'phone'],
};

export interface MemberFile {
  members: GroupMemberDetails[];
  badRows: ImportReport['badRows'];
}

/** Gives the member on a row, or what is wrong with it. */
function readRow({
  cells: { name, otherNames, surname, phone },
  overflows,
}: TableRow<Column>): GroupMemberDetails | string {
  if (overflows) return 'It has more cells than the header.';
  if (/\dE\+?\d/i.test(phone)) {
    return `Excel shortened the phone number to ${phone.slice(0, 20)}, and its last digits are lost. Format the column as Text, type the number again, and save.`;
  }
  // A file may have a full name beside its parts, so a part that is already there is left out.
  const parts = [otherNames, surname].filter(
    (part) => !` ${name} `.toLowerCase().includes(` ${part} `.toLowerCase()),
  );
  const fullName = FullName.safeParse([name, ...parts].join(' ')).data;
  if (!fullName)
    return name ? 'The name is too long, or is not readable as a name.' : 'The name is missing.';
  // A cell formatted as a number may have gained decimals.
  const number = Phone.safeParse(phone.replace(/^(\d{10,13})[.,]0+$/, '$1')).data;
  if (!number)
    return phone
      ? `"${phone.slice(0, 40)}" is not a Nigerian phone number.`
      : 'The phone number is missing.';
  return { fullName, phone: number };
}

export async function readMemberFile(bytes: Buffer): Promise<MemberFile> {
  const file: MemberFile = { members: [], badRows: [] };
  if (['xlsx', 'ods', 'cfb', 'zip'].includes((await fileTypeFromBuffer(bytes))?.ext ?? '')) {
    throw invalid({
      file: 'This is a workbook, not a CSV. In Excel, choose Save As, then "CSV UTF-8".',
    });
  }

  readTable(bytes, COLUMNS, (row) => {
    if (file.members.length + file.badRows.length === MAX_IMPORT_ROWS) {
      throw invalid({
        file: `A file can have ${formatNumber(MAX_IMPORT_ROWS)} members at most. Split it into smaller ones.`,
      });
    }
    const read = readRow(row);
    if (typeof read === 'string') file.badRows.push({ row: row.row, problem: read });
    else file.members.push(read);
  });
  return file;
}
