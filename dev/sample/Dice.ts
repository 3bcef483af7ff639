import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import { v4 } from 'uuid';

/** Chance that comes out the same for the same seed. */
export class Dice {
  private readonly generator;

  constructor(seed: number) {
    this.generator = mersenne(seed);
  }

  /** Both ends are included. */
  between(least: number, most: number): number {
    return uniformInt(this.generator, least, most);
  }

  percent(chance: number): boolean {
    return this.between(1, 100) <= chance;
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.between(0, items.length - 1)] as Item;
  }

  uuid(): string {
    const words = Int32Array.from({ length: 4 }, () => this.generator.next());
    return v4({ random: new Uint8Array(words.buffer) });
  }

  weighted<Choice extends string>(weights: Partial<Record<Choice, number>>): Choice {
    const choices = Object.entries(weights) as [Choice, number][];
    return this.pick(choices.flatMap(([choice, weight]) => Array<Choice>(weight).fill(choice)));
  }
}
