import { formatNumber } from '@townbell/contract/common';
import { badRow } from '../../core/bad-rows.ts';
import type { Database, Transaction } from '../../core/database.ts';
import type { Domain } from '../../core/domain.ts';
import * as queries from './import-queries.ts';
import { readRegister, REGISTER_LEVELS, type RegisterLevel } from './register-file.ts';

export interface ImportSummary {
  added: number;
  recoded: number;
  updated: number;
  /** Polling units that the file does not list. They are kept, since records may point at them. */
  absent: number;
  totals: Record<RegisterLevel, number>;
}

const BATCH_SIZE = 10_000;
const LEVEL_NAMES = { state: 'states', lga: 'LGAs', ward: 'wards', pu: 'polling units' };

async function refuseClashingCodes(tx: Transaction): Promise<void> {
  const outdated = await queries.findOutdatedCode(tx);
  if (outdated) {
    throw badRow(
      outdated.row,
      `${outdated.code} has since become ${outdated.otherCode}, so this file is older than the register`,
    );
  }
  const taken = await queries.findTakenCode(tx);
  if (taken) {
    throw badRow(
      taken.row,
      `${taken.otherCode} cannot become ${taken.code}, which another unit has`,
    );
  }
}

/** Loads or updates the register, all or nothing. A unit keeps its id through any change. */
export async function importRegister(
  db: Database,
  bytes: Uint8Array,
  domains: readonly Domain[],
  report?: (progress: string) => void,
): Promise<ImportSummary> {
  report?.('Reading the file');
  const units = readRegister(bytes);

  return db.transaction(async (tx) => {
    await tx.lock('register import');
    report?.(`Checking ${formatNumber(units.length)} places`);
    await queries.createListing(tx);
    for (let start = 0; start < units.length; start += BATCH_SIZE) {
      await queries.addToListing(tx, units.slice(start, start + BATCH_SIZE));
    }
    await queries.planRecoding(tx);
    await refuseClashingCodes(tx);

    const changes = { recoded: await queries.beginRecoding(tx), updated: 0, added: 0 };
    for (const level of REGISTER_LEVELS) {
      report?.(`Saving ${LEVEL_NAMES[level]}`);
      changes.updated += await queries.updateUnits(tx, level);
      changes.added += await queries.insertUnits(tx, level);
    }
    const hasNewShape = changes.recoded + changes.added > 0;
    if (hasNewShape) await queries.recountPollingUnits(tx);
    const totals = await queries.countUnits(tx);
    const listed = units.filter((unit) => unit.level === 'pu').length;

    // Only this part makes other writes wait, so it comes after all that is slow.
    if (hasNewShape) {
      const lgaIds = await queries.listRecodedLgaIds(tx);
      for (const domain of domains) await domain.beforeUnitsChange?.(tx);
      await queries.recodeUnits(tx);
      for (const domain of domains) await domain.onUnitsChanged?.(tx, lgaIds);
    }
    return { ...changes, absent: totals.pu - listed, totals };
  });
}
