import { createHash } from 'node:crypto';

/** Random numbers that are the same on every run, so that every trial has the same sample. */
export class SeededRandom {
  private calls = 0;

  between(low: number, high: number): number {
    const bytes = createHash('sha256').update(String(this.calls++)).digest();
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
