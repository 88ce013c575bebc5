import { scopeOf } from '@townbell/contract/accounts';
import type { Page } from '@townbell/contract/common';
import { matchesSearch } from '@townbell/contract/names';
import type { PeopleQuery, Person } from '@townbell/contract/people';
import { matchesPhoneSearch } from '@townbell/contract/phone-search';
import type { UnitRef } from '@townbell/contract/units';
import { mustBeInScope, type Actor } from '../../core/access.ts';
import type { Sql } from '../../core/database.ts';
import { forbidden } from '../../core/errors.ts';
import { everyRow, PAGE_LIMIT, toPage } from '../../core/paging.ts';
import type { Services } from '../../core/services.ts';
import type { Vault } from '../../core/vault.ts';
import { contactCard, shownName, shownPhone, type SealedContact } from '../accounts/service.ts';
import { updateAreaFigures } from '../areas/service.ts';
import { chosenUnit, unitWithCode } from '../units/service.ts';
import { periodsAt } from './periods.ts';
import { listContacts, listDetails, type Selection } from './queries.ts';

/** Other requests wait while a batch is opened, so it is kept to a few milliseconds' work. */
const NAMES_PER_BATCH = 150;
/** After so many, a search answers with what it has found and a cursor to go on from. */
const NAMES_PER_REQUEST = 100_000;

/** Only what is shown is searched, or a match would confirm a guess at a surname or a number. */
const isMatch = (vault: Vault, contact: SealedContact, search: string): boolean =>
  /\p{L}/u.test(search)
    ? matchesSearch(shownName(vault, contact), search)
    : matchesPhoneSearch(shownPhone(vault, contact) ?? '', search);

/** Names are encrypted, so the database cannot search them: they are opened until a page is full. */
async function findContacts(
  { db, vault }: Services,
  selection: Selection,
  { search, cursor }: PeopleQuery,
): Promise<Page<SealedContact>> {
  if (!search) return toPage(await listContacts(db, selection, cursor, PAGE_LIMIT));

  const contacts = everyRow(
    (last, limit) => listContacts(db, selection, last ?? cursor, limit),
    NAMES_PER_BATCH,
  );
  const matches: SealedContact[] = [];
  let opened = 0;
  for await (const contact of contacts) {
    if (isMatch(vault, contact, search)) matches.push(contact);
    if (matches.length === PAGE_LIMIT) break;
    opened += 1;
    if (opened === NAMES_PER_REQUEST) return { items: matches, nextCursor: contact.id };
  }
  return toPage(matches);
}

function wholeScopeOf(sql: Sql, actor: Actor): Promise<UnitRef> {
  const scope = scopeOf(actor);
  if (!scope) throw forbidden();
  return unitWithCode(sql, scope.code);
}

export async function readPeople(
  services: Services,
  actor: Actor,
  query: PeopleQuery,
): Promise<Page<Person>> {
  const { db, vault, now } = services;
  const unit = await (query.unitId ? chosenUnit(db, query.unitId) : wholeScopeOf(db, actor));
  mustBeInScope(actor, unit);

  await updateAreaFigures(db);
  const periods = periodsAt(now());
  const page = await findContacts(services, { unit, filter: query.filter, periods }, query);
  const ids = page.items.map(({ id }) => id);
  const people = (await listDetails(db, ids, periods)).map((row) => ({
    ...row,
    ...contactCard(vault, row),
    role: actor.role === 'admin' ? row.role : undefined,
  }));
  return { ...page, items: people };
}
