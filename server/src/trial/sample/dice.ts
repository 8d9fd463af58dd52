import { createHash } from 'node:crypto';

/** Chance that comes out the same on every run, so that each trial tells the same story. */
export class Dice {
  private throws = 0;

  between(low: number, high: number): number {
    const bytes = createHash('sha256').update(String(this.throws++)).digest();
    return low + (bytes.readUInt32BE() / 2 ** 32) * (high - low);
  }

  chance(share: number): boolean {
    return this.between(0, 1) < share;
  }

  pick<Item>(items: readonly Item[]): Item {
    const item = items[Math.floor(this.between(0, items.length))];
    if (item === undefined) throw new Error('There is nothing to pick from');
    return item;
  }
}
