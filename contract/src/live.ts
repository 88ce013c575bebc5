import { z } from 'zod';
import { Id } from './common.ts';
import { Scope, type Standing } from './leaderboard.ts';
import type { ReportStatus } from './reports.ts';

/** So that the message fits the server's limit of a kilobyte. */
export const MAX_IDS_PER_WATCH = 40;

/** What a phone sends on the socket. A socket watches one board at a time. */
export const LiveRequest = z.discriminatedUnion('type', [
  z.object({ type: z.literal('leaderboard.watch'), scope: Scope }),
  z.object({ type: z.literal('leaderboard.unwatch') }),
  // Adds to the reports of which an officer hears every event, and not just one a second.
  z.object({ type: z.literal('reports.watch'), ids: z.array(Id).max(MAX_IDS_PER_WATCH) }),
  z.object({ type: z.literal('ping') }),
]);
export type LiveRequest = z.infer<typeof LiveRequest>;

/** A family of reads that go stale together. On the phone, the first part of a query's key. */
export type Topic =
  | 'admin'
  | 'attendance'
  | 'badges'
  | 'completions'
  | 'contests'
  | 'donations'
  | 'events'
  | 'feed'
  | 'groups'
  | 'home'
  | 'incidents'
  | 'leaderboard'
  | 'me'
  | 'modules'
  | 'myReports'
  | 'news'
  | 'notices'
  | 'officers'
  | 'overview'
  | 'people'
  | 'places'
  | 'points'
  | 'postings'
  | 'results'
  | 'retractions'
  | 'tasks';

/** What the server sends. Events about reports carry ids alone, and never name a reporter. */
export type LiveEvent =
  | { type: 'leaderboard.updated'; scope: Scope; items: Standing[]; me?: Standing }
  | { type: 'incident.created' | 'result.created' | 'report.photo' | 'report.note'; id: string }
  | { type: 'incident.status' | 'result.status'; id: string; status: ReportStatus }
  | { type: 'article.retracted'; id: string }
  /** These reads are stale. The phone waits a random part of `spreadMs` before it refetches. */
  | { type: 'changed'; topics: Topic[]; spreadMs?: number }
  | { type: 'error'; message: string }
  | { type: 'pong' };
