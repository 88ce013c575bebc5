import type { ReportReview } from '@townbell/contract/reports';
import {
  MAX_SKIP_IDS,
  type NextResult,
  type NextResultRequest,
  type Result,
} from '@townbell/contract/results';
import { createStore } from 'zustand';
import { logError } from '../device/log';
import type { Api } from '../network/client';
import { wordsToSend, type OutboxItem } from '../outbox/item';
import type { Outbox } from '../outbox/outbox';
import { decidedResultId } from './report-writes';

/** The one on screen, and the next, so that it is there at once. */
const UNITS_IN_HAND = 2;

export type LineFilters = Pick<NextResultRequest, 'unitId' | 'office'>;

/** A unit that is this officer's to review. */
export interface HeldUnit {
  result: Result;
  /** Those of its results that the officer has rejected, while others still need a review. */
  rejectedIds: string[];
  /** Their own decision on it, which the server refused. That is why it has come back. */
  refused?: OutboxItem;
}

export interface LineState {
  /** The first is the one on screen. */
  units: HeldUnit[];
  /** How many units are in the line. Undefined until the server has said. */
  waiting: number | undefined;
  isAsking: boolean;
  error: Error | null;
}

const idsIn = ({ result }: HeldUnit): string[] => result.submissions?.map(({ id }) => id) ?? [];

const isSameUnit = (a: Result, b: Result): boolean =>
  a.contestId === b.contestId && a.puId === b.puId;

/**
 * An officer's place in the review line. Their decisions go through the outbox, and the line
 * follows it: a unit leaves when a decision on it is queued, and comes back if that is refused.
 */
export class ReviewLine {
  readonly state = createStore<LineState>(() => ({
    units: [],
    waiting: undefined,
    isAsking: false,
    error: null,
  }));
  private skippedIds: string[] = [];
  private isOpen = false;

  constructor(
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
      for (const unit of this.units) this.release(unit);
      this.state.setState({ units: [] });
    };
  }

  /** Asks for units until the officer has enough in hand, or there are no more. */
  async fill(): Promise<void> {
    if (this.state.getState().isAsking) return;
    this.state.setState({ isAsking: true, error: null });
    try {
      let mayBeMore = true;
      while (this.isOpen) {
        const refused = this.findRefused();
        if (refused) await this.bringBack(refused);
        else if (mayBeMore && this.units.length < UNITS_IN_HAND)
          mayBeMore = await this.askForNext();
        else break;
      }
    } catch (error) {
      this.state.setState({ error: error as Error });
    }
    this.state.setState({ isAsking: false });
  }

  /** Leaves the unit on screen to a colleague. */
  skip(): void {
    const [unit] = this.units;
    if (!unit) return;
    this.skippedIds.push(...idsIn(unit));
    this.release(unit);
    this.moveOnFrom(unit);
  }

  /** Asks again, this time for what was skipped too. */
  checkAgain(): Promise<void> {
    this.skippedIds = [];
    return this.fill();
  }

  private get units(): HeldUnit[] {
    return this.state.getState().units;
  }

  private get unsentIds(): string[] {
    return this.outbox.queue.items
      .filter(wordsToSend)
      .flatMap((item) => decidedResultId(item) ?? []);
  }

  private follow(items: OutboxItem[], earlier: OutboxItem[]): void {
    for (const item of items) {
      const id = decidedResultId(item);
      if (!id) continue;
      const before = earlier.find(({ clientId }) => clientId === item.clientId);
      if (!before) this.applyDecision(id, item);
      else if (before.words !== item.words) void this.fill();
    }
  }

  private applyDecision(id: string, { payload }: OutboxItem): void {
    const unit = this.units.find((held) => idsIn(held).includes(id));
    if (!unit) return;
    const rejectedIds = [...unit.rejectedIds, id];
    const isRejection = (payload as Partial<ReportReview>).status === 'rejected';
    const hasMore = unit.result.submissions?.some(
      (other) => other.needsReview && !rejectedIds.includes(other.id),
    );
    if (isRejection && hasMore) {
      const rest = { ...unit, rejectedIds };
      this.state.setState({ units: this.units.map((held) => (held === unit ? rest : held)) });
    } else {
      this.moveOnFrom(unit);
    }
  }

  private moveOnFrom(unit: HeldUnit): void {
    this.state.setState({ units: this.units.filter((held) => held !== unit) });
    if (unit.refused && this.outbox.queue.find(unit.refused.clientId))
      this.outbox.discard(unit.refused.clientId).catch(logError);
    void this.fill();
  }

  /** Refused decisions come back one at a time. */
  private findRefused(): OutboxItem | undefined {
    if (this.units.some(({ refused }) => refused)) return undefined;
    return this.outbox.queue.items.find(
      (item) => item.words === 'refused' && decidedResultId(item),
    );
  }

  /** It comes next, so that the sheet on screen is not swapped under the officer's thumb. */
  private async bringBack(refused: OutboxItem): Promise<void> {
    const result = await this.api.get<Result>(`/results/${decidedResultId(refused) ?? ''}`);
    const others = this.units.filter((held) => !isSameUnit(held.result, result));
    const place = others[0] === this.units[0] ? 1 : 0;
    others.splice(place, 0, { result, rejectedIds: [], refused });
    this.state.setState({ units: others });
  }

  /** False when the line has nothing more for this officer. */
  private async askForNext(): Promise<boolean> {
    const known = [...this.skippedIds, ...this.unsentIds, ...this.units.flatMap(idsIn)];
    const { result, waiting } = await this.api.send<NextResult>('post', '/results/next', {
      ...this.filters,
      skipIds: known.slice(-MAX_SKIP_IDS),
    });
    this.state.setState({ waiting });
    if (!result) return false;

    const unit = { result, rejectedIds: [] };
    if (this.isOpen) this.state.setState({ units: [...this.units, unit] });
    else this.release(unit);
    return true;
  }

  /** If this request fails, the hold simply runs out. A unit with a decision on its way is kept. */
  private release(unit: HeldUnit): void {
    const releaseIds = idsIn(unit);
    if (releaseIds.some((id) => this.unsentIds.includes(id))) return;
    this.api.send('post', '/results/release', { releaseIds }).catch(logError);
  }
}
