import { IdParams, pageOf, PageQuery } from '@townbell/contract/common';
import {
  DealtWithFlag,
  Donation,
  KOBO_PER_NAIRA,
  LedgerDetail,
  LedgerEntry,
  LedgerQuery,
  LedgerTotals,
  NewDonation,
  PROCESSOR_LABELS,
  ProcessorName,
  ReferenceParams,
} from '@townbell/contract/donations';
import { csvStream, csvTime, sendCsv, type CsvColumns } from '../../core/csv-writing.ts';
import type { App } from '../../core/domain.ts';
import { everyRow, toPage, wholeList } from '../../core/paging.ts';
import type { Services } from '../../core/services.ts';
import { SharedReads } from '../../core/shared-reads.ts';
import { audit } from '../audit/service.ts';
import { listLedger, sumLedger, type LedgerRow } from './ledger-queries.ts';
import { dealWithFlag, readLedger, readLedgerDetail } from './ledger.ts';
import { processorRoutes } from './processor-routes.ts';
import { listDonationsBy } from './queries.ts';
import { pollDonation, processorNamed, startDonation } from './service.ts';

const LEDGER_COLUMNS: CsvColumns<LedgerRow> = {
  Reference: ({ reference }) => reference,
  'Started (Lagos time)': ({ createdAt }) => csvTime(createdAt),
  'Amount (NGN)': ({ amountKobo }) => amountKobo / KOBO_PER_NAIRA,
  Processor: ({ processor }) => PROCESSOR_LABELS[processor],
  Status: ({ status }) => status,
  Flag: ({ flag }) => flag,
  'Member number': ({ userId }) => (userId ? Number(userId) : null),
  'Flag dealt with': ({ isDealtWith }) => (isDealtWith ? 'yes' : null),
};

function memberRoutes(app: App, services: Services): void {
  const { db, settings } = services;

  app.get('/processors', { schema: { response: { 200: pageOf(ProcessorName) } } }, () =>
    wholeList(ProcessorName.options.filter((name) => processorNamed(settings, name))),
  );

  app.post(
    '/donations',
    { schema: { body: NewDonation, response: { 200: Donation } } },
    ({ actor, body, protocol, host }) =>
      startDonation(services, actor, body, settings.PUBLIC_URL ?? `${protocol}://${host}`),
  );

  app.get(
    '/donations/:reference',
    { schema: { params: ReferenceParams, response: { 200: Donation } } },
    ({ actor, params }) => pollDonation(services, actor, params.reference),
  );

  app.get(
    '/me/donations',
    { schema: { querystring: PageQuery, response: { 200: pageOf(Donation) } } },
    async ({ actor, query }) => toPage(await listDonationsBy(db, actor.id, query.cursor)),
  );
}

function adminRoutes(app: App, services: Services): void {
  const { db } = services;
  const config = { access: ['admin'] } as const;

  app.get(
    '/ledger',
    { config, schema: { querystring: LedgerQuery, response: { 200: pageOf(LedgerEntry) } } },
    ({ query }) => readLedger(services, query),
  );

  app.get(
    '/ledger/:id',
    { config, schema: { params: IdParams, response: { 200: LedgerDetail } } },
    ({ params }) => readLedgerDetail(services, params.id),
  );

  app.post(
    '/ledger/:id/dealt-with',
    { config, schema: { params: IdParams, body: DealtWithFlag, response: { 200: LedgerDetail } } },
    ({ actor, params, body }) => dealWithFlag(services, actor, params.id, body),
  );

  app.get('/ledger/totals', { config, schema: { response: { 200: LedgerTotals } } }, () =>
    totals.share('ledger', () => sumLedger(db)),
  );

  app.get('/ledger.csv', { config }, async ({ actor }, reply) => {
    await audit(services, db, actor, { action: 'ledger.export' });
    const entries = everyRow((cursor, limit) => listLedger(db, { view: 'all', cursor }, limit));
    return sendCsv(reply, 'donations.csv', csvStream(LEDGER_COLUMNS, entries));
  });
}

const totals = new SharedReads<LedgerTotals>();

export function routes(app: App, services: Services): void {
  memberRoutes(app, services);
  adminRoutes(app, services);
  processorRoutes(app, services);
}
