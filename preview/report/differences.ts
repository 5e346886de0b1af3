type Tree = Record<string, unknown>;

const TOLERANCES = new Map<string, (expected: number) => number>([
  ['distanceM', () => 1],
  ['energyKcal', () => 1],
  ['paceSecPerKm', () => 0.1],
  ['timeSec', expected => 0.003 * expected],
]);
const FLOAT_NOISE = 1e-9;

const isTree = (value: unknown): value is Tree =>
  typeof value === 'object' && value !== null;

const shown = (value: unknown) => JSON.stringify(value) ?? 'nothing';

/** Keyed by step, since the milestones of one run come in any order. */
function byStep(milestones: Tree[]): Tree {
  const dates: Record<string, unknown[]> = {};
  for (const {kind, value, date} of milestones) {
    (dates[`${kind} ${value}`] ??= []).push(date);
  }
  return Object.fromEntries(
    Object.entries(dates).map(([step, all]) => [step, all.join()]),
  );
}

/** One line for each figure of a report that is missing, extra or out of tolerance. */
export function differences(
  expected: unknown,
  actual: unknown,
  trail: string[] = [],
): string[] {
  const field = trail.at(-1) ?? '';
  if (
    field === 'milestones' &&
    Array.isArray(expected) &&
    Array.isArray(actual)
  ) {
    return differences(byStep(expected), byStep(actual), trail);
  }
  if (isTree(expected) && isTree(actual)) {
    return Object.keys({...expected, ...actual}).flatMap(key =>
      differences(expected[key], actual[key], [...trail, key]),
    );
  }
  const agrees =
    typeof expected === 'number' && typeof actual === 'number'
      ? Math.abs(expected - actual) <=
        (TOLERANCES.get(field)?.(expected) ?? 0) + FLOAT_NOISE
      : expected === actual;
  return agrees
    ? []
    : [
        `${trail.join('.') || 'report'}: expected ${shown(expected)}, got ${shown(actual)}`,
      ];
}
