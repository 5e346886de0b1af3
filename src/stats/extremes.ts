/** Whole thousandths, so that float noise never breaks a tie. */
export const thousandths = (value: number) => Math.round(value * 1000);

/** The item with the highest score; a tie goes to the first. A null score takes no part. */
export function firstHighest<T>(
  items: readonly T[],
  scoreOf: (item: T) => number | null,
): T | null {
  let best: T | null = null;
  let bestScore = -Infinity;
  for (let i = 0; i < items.length; i++) {
    const score = scoreOf(items[i]!);
    if (
      score !== null &&
      score > bestScore &&
      thousandths(score) > thousandths(bestScore)
    ) {
      best = items[i]!;
      bestScore = score;
    }
  }
  return best;
}

export const firstLowest = <T>(
  items: readonly T[],
  scoreOf: (item: T) => number | null,
) =>
  firstHighest(items, item => {
    const score = scoreOf(item);
    return score === null ? null : -score;
  });
