import { uniformInt } from "pure-rand/distribution/uniformInt";
import { mersenne } from "pure-rand/generator/mersenne";

export interface Random {
  /** Both bounds are inclusive. */
  nextInt(minimum: number, maximum: number): number;
  pickItem<T>(items: readonly T[]): T;
  /** Replaces each `#` with a digit and each `?` with a capital letter. */
  fillPattern(pattern: string): string;
}

export function createRandom(seed: number): Random {
  const generator = mersenne(seed);
  const nextInt = (minimum: number, maximum: number) => uniformInt(generator, minimum, maximum);
  return {
    nextInt,
    pickItem: (items) => items[nextInt(0, items.length - 1)]!,
    fillPattern: (pattern) =>
      pattern.replace(/[#?]/g, (placeholder) =>
        placeholder === "#" ? String(nextInt(0, 9)) : String.fromCharCode(nextInt(65, 90)),
      ),
  };
}
