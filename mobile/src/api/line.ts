import { MAX_SKIP_IDS } from '@townbell/contract/lines';
import type { LiveEvent } from '@townbell/contract/live';
import type { ReportReview } from '@townbell/contract/reports';
import type { NextResultRequest } from '@townbell/contract/results';
import { createStore } from 'zustand';
import { logError } from '../device/log';
import type { Api } from '../network/client';
import { wordsToSend, type OutboxItem } from '../outbox/item';
import type { Outbox } from '../outbox/outbox';
import { decidedId, type ReportTopic } from './report-writes';

export type LineFilters = Pick<NextResultRequest, 'unitId' | 'office'>;

/** What sets the line of results and the line of incidents apart. */
export interface LineKind<Report> {
  topic: ReportTopic;
  /** How many the officer holds at once, counting the one on screen. */
  inHand: number;
  /** The live events after which there may be more to hand out. */
  growsOn: LiveEvent['type'][];
  askForNext: (api: Api, request: object) => Promise<{ report: Report | null; waiting: number }>;
  /** The reports that are reviewed together with this one, itself among them. */
  partsOf: (report: Report) => { id: string; needsReview: boolean }[];
  areReviewedTogether: (one: Report, other: Report) => boolean;
}

/** A report that is this officer's to review. */
export interface Held<Report> {
  report: Report;
  /** Those of its parts that the officer has rejected, while others still need a review. */
  rejectedIds: string[];
  /** Their own decision on it, which the server refused. That is why it has come back. */
  refused?: OutboxItem;
}

export interface LineState<Report> {
  /** The first is the one on screen. */
  held: Held<Report>[];
  /** How many are in the line. Undefined until the server has said. */
  waiting: number | undefined;
  isAsking: boolean;
  error: Error | null;
}

/**
 * An officer's place in a line. Their decisions go through the outbox, and the line follows it:
 * a report leaves when a decision on it is queued, and comes back if that is refused.
 */
export class Line<Report> {
  readonly state = createStore<LineState<Report>>(() => ({
    held: [],
    waiting: undefined,
    isAsking: false,
    error: null,
  }));
  private skippedIds: string[] = [];
  private isOpen = false;

  constructor(
    private readonly kind: LineKind<Report>,
    private readonly api: Api,
    private readonly outbox: Outbox,
    private readonly filters: LineFilters,
  ) {}

  /** Gives the function that leaves the line, and lets colleagues have what was not decided. */
  open(): () => void {
    this.isOpen = true;
    const stopFollowing = this.outbox.queue.state.subscribe((now, before) =>
      this.follow(now.items, before.items),
    );
    void this.fill();

    return () => {
      this.isOpen = false;
      stopFollowing();
      for (const entry of this.held) this.release(entry);
      this.state.setState({ held: [] });
    };
  }

  /** Asks for reports until the officer has enough in hand, or there are no more. */
  async fill(): Promise<void> {
    if (this.state.getState().isAsking) return;
    this.state.setState({ isAsking: true, error: null });
    try {
      let mayBeMore = true;
      while (this.isOpen) {
        const refused = this.findRefused();
        if (refused) await this.bringBack(refused);
        else if (mayBeMore && this.held.length < this.kind.inHand)
          mayBeMore = await this.askForNext();
        else break;
      }
    } catch (error) {
      this.state.setState({ error: error as Error });
    }
    this.state.setState({ isAsking: false });
  }

  /** Leaves the one on screen to a colleague. */
  skip(): void {
    const [entry] = this.held;
    if (!entry) return;
    this.skippedIds.push(...this.idsIn(entry));
    this.release(entry);
    this.moveOnFrom(entry);
  }

  /** Asks again, this time for what was skipped too. */
  checkAgain(): Promise<void> {
    this.skippedIds = [];
    return this.fill();
  }

  private get held(): Held<Report>[] {
    return this.state.getState().held;
  }

  private get unsentIds(): string[] {
    return this.outbox.queue.items
      .filter(wordsToSend)
      .flatMap((item) => decidedId(this.kind.topic, item) ?? []);
  }

  private idsIn({ report }: Held<Report>): string[] {
    return this.kind.partsOf(report).map(({ id }) => id);
  }

  private follow(items: OutboxItem[], earlier: OutboxItem[]): void {
    for (const item of items) {
      const id = decidedId(this.kind.topic, item);
      if (!id) continue;
      const before = earlier.find(({ clientId }) => clientId === item.clientId);
      const isResubmitted = before?.words === 'refused' && item.words === 'waiting';
      if (!before || isResubmitted) this.applyDecision(id, item);
      else if (before.words !== item.words) void this.fill();
    }
  }

  private applyDecision(id: string, { payload }: OutboxItem): void {
    const entry = this.held.find((each) => this.idsIn(each).includes(id));
    if (!entry) return;
    const rejectedIds = [...entry.rejectedIds, id];
    const isRejection = (payload as Partial<ReportReview>).status === 'rejected';
    const hasMore = this.kind
      .partsOf(entry.report)
      .some((part) => part.needsReview && !rejectedIds.includes(part.id));
    if (isRejection && hasMore) {
      const rest = { ...entry, rejectedIds };
      this.state.setState({ held: this.held.map((each) => (each === entry ? rest : each)) });
    } else {
      this.moveOnFrom(entry);
    }
  }

  private moveOnFrom(entry: Held<Report>): void {
    this.state.setState({ held: this.held.filter((each) => each !== entry) });
    if (entry.refused && this.outbox.queue.find(entry.refused.clientId)?.words === 'refused')
      this.outbox.discard(entry.refused.clientId).catch(logError);
    void this.fill();
  }

  /** Refused decisions come back one at a time. */
  private findRefused(): OutboxItem | undefined {
    if (this.held.some(({ refused }) => refused)) return undefined;
    return this.outbox.queue.items.find(
      (item) => item.words === 'refused' && decidedId(this.kind.topic, item),
    );
  }

  /** It comes next, so that the report on screen is not swapped under the officer's thumb. */
  private async bringBack(refused: OutboxItem): Promise<void> {
    const { topic, areReviewedTogether } = this.kind;
    const report = await this.api.get<Report>(`/${topic}/${decidedId(topic, refused) ?? ''}`);
    const others = this.held.filter((each) => !areReviewedTogether(each.report, report));
    const place = others[0] === this.held[0] ? 1 : 0;
    others.splice(place, 0, { report, rejectedIds: [], refused });
    this.state.setState({ held: others });
  }

  /** False when the line has nothing more for this officer. */
  private async askForNext(): Promise<boolean> {
    const inHandIds = this.held.flatMap((entry) => this.idsIn(entry));
    const known = [...this.skippedIds, ...this.unsentIds, ...inHandIds];
    const { report, waiting } = await this.kind.askForNext(this.api, {
      ...this.filters,
      skipIds: known.slice(-MAX_SKIP_IDS),
    });
    this.state.setState({ waiting });
    if (!report) return false;

    const entry = { report, rejectedIds: [] };
    if (this.isOpen) this.state.setState({ held: [...this.held, entry] });
    else this.release(entry);
    return true;
  }

  /** If this request fails, the hold simply runs out. One with a decision on its way is kept. */
  private release(entry: Held<Report>): void {
    const releaseIds = this.idsIn(entry);
    if (releaseIds.some((id) => this.unsentIds.includes(id))) return;
    this.api.send('post', `/${this.kind.topic}/release`, { releaseIds }).catch(logError);
  }
}
