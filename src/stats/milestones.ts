import type {CountedRun} from '../models/history';
import type {Day} from '../models/time';
import {periodOf, weekdayOf} from './calendar';
import {
  MILESTONE_KINDS,
  isDistanceKind,
  stepAt,
  type MilestoneKind,
  type Step,
} from './milestoneSteps';

export interface Milestone {
  kind: MilestoneKind;
  value: number;
  run: CountedRun;
}

/** `done` and `left` are metres for a distance, else a count. */
export interface NextMilestone {
  kind: MilestoneKind;
  value: number;
  done: number;
  left: number;
  /** From 0 to 1: how far along the way to this step. */
  progress: number;
}

export interface MilestoneFigures {
  /** Oldest first. */
  reached: Milestone[];
  /** The nearest first. */
  next: NextMilestone[];
  streakWeeks: number;
}

function nextUp(step: Step, done: number): NextMilestone {
  const {kind, index, value} = step;
  const scale = isDistanceKind(kind) ? 1000 : 1;
  // A lifetime sum never falls back, so its way starts at the step before.
  const isLifetime = kind === 'runCount' || kind === 'totalKm';
  const from =
    isLifetime && index > 0 ? stepAt(kind, index - 1).value * scale : 0;
  const target = value * scale;
  const progress = Math.max(0, (done - from) / (target - from));
  return {kind, value, done, left: target - done, progress};
}

export function milestonesOf(
  runs: readonly CountedRun[],
  today: Day,
): MilestoneFigures {
  const reached: Milestone[] = [];
  const steps = MILESTONE_KINDS.map(kind => stepAt(kind, 0));
  let longestM = 0;
  let totalM = 0;
  let weekM = 0;
  let monthM = 0;
  let yearM = 0;
  let streak = 0;
  let weekEnd = -Infinity;
  let monthEnd = -Infinity;
  let yearEnd = -Infinity;

  function enterDay(day: Day) {
    if (day > weekEnd) {
      streak = day > weekEnd + 7 ? 0 : streak;
      weekEnd = day - weekdayOf(day) + 6;
      weekM = 0;
    }
    if (day > monthEnd) {
      monthEnd = periodOf('month', day).last;
      monthM = 0;
    }
    if (day > yearEnd) {
      yearEnd = periodOf('year', day).last;
      yearM = 0;
    }
  }
  // In the order of MILESTONE_KINDS.
  const amountsAfter = (count: number) => [
    count,
    longestM,
    longestM,
    totalM,
    weekM,
    monthM,
    yearM,
    streak,
  ];

  for (let i = 0; i < runs.length; i++) {
    const run = runs[i]!;
    const startsWeek = run.day > weekEnd;
    enterDay(run.day);
    streak += startsWeek ? 1 : 0;
    longestM = run.distanceM > longestM ? run.distanceM : longestM;
    totalM += run.distanceM;
    weekM += run.distanceM;
    monthM += run.distanceM;
    yearM += run.distanceM;

    const amounts = amountsAfter(i + 1);
    for (let k = 0; k < amounts.length; k++) {
      while (amounts[k]! >= steps[k]!.needs) {
        const {kind, index, value} = steps[k]!;
        reached.push({kind, value, run});
        steps[k] = stepAt(kind, index + 1);
      }
    }
  }

  enterDay(today);
  const next = amountsAfter(runs.length)
    .map((done, k) => nextUp(steps[k]!, done))
    .filter(({value}) => Number.isFinite(value))
    .sort((a, b) => b.progress - a.progress);
  return {reached, next, streakWeeks: streak};
}
