import { seededRandom } from '../../seeded-random.ts';
import { nth } from '../cast.ts';

/** One seed always gives the same throws, and so the same demo. */
export class Dice {
  private readonly random: () => number;

  constructor(seed: number) {
    this.random = seededRandom(seed);
  }

  between(from: number, to: number): number {
    return from + (to - from) * this.random();
  }

  /** Either end can come up. */
  whole(least: number, most: number): number {
    return Math.floor(this.between(least, most + 1));
  }

  chance(probability: number): boolean {
    return this.between(0, 1) < probability;
  }

  pick<Item>(items: Item[]): Item {
    return nth(items, this.whole(0, items.length - 1));
  }

  /** The first items come up far more often than the last. */
  pickUnevenly<Item>(items: Item[]): Item {
    return nth(items, Math.floor(items.length * this.between(0, 1) ** 1.7));
  }

  shuffled<Item>(items: Item[]): Item[] {
    return items
      .map((item) => ({ item, place: this.between(0, 1) }))
      .sort((a, b) => a.place - b.place)
      .map(({ item }) => item);
  }
}
