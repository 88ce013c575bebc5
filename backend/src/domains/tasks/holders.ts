import type { Page } from '@townbell/contract/common';
import { shortName } from '@townbell/contract/names';
import type { SlotHolder } from '@townbell/contract/tasks';
import { mustBeInScope, type Actor } from '../../core/access.ts';
import { toPage } from '../../core/paging.ts';
import type { Services } from '../../core/services.ts';
import { listHolders } from './assignment-queries.ts';
import { readTask } from './service.ts';

export async function readHolders(
  services: Services,
  actor: Actor,
  taskId: string,
  cursor?: string,
): Promise<Page<SlotHolder>> {
  const { db, vault, now } = services;
  mustBeInScope(actor, (await readTask(services, db, actor, taskId)).unit);
  const rows = await listHolders(db, now(), taskId, cursor);
  return toPage(rows.map((row) => ({ ...row, name: shortName(vault.open(row.sealedName)) })));
}
