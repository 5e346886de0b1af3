import type {CountedRun} from '../models/history';
import type {Day} from '../models/time';
import {periodOf} from './calendar';
import {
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

/** How far one kind has come, and its next step. */
const tallyOf = (kind: MilestoneKind) => ({amount: 0, step: stepAt(kind, 0)});

export function milestonesOf(
  runs: readonly CountedRun[],
  today: Day,
): MilestoneFigures {
  const reached: Milestone[] = [];
  const count = tallyOf('runCount');
  const over = tallyOf('runOverKm');
  const race = tallyOf('raceDistanceKm');
  const total = tallyOf('totalKm');
  const week = tallyOf('weekKm');
  const month = tallyOf('monthKm');
  const year = tallyOf('yearKm');
  const streak = tallyOf('weekStreak');
  const tallies = [count, over, race, total, week, month, year, streak];
  // A period's sum is the total less what the total was when the period began.
  let totalM = 0;
  let [beforeWeekM, beforeMonthM, beforeYearM] = [0, 0, 0];
  let [weekEnd, monthEnd, yearEnd] = [-Infinity, -Infinity, -Infinity];

  function enterDay(day: Day) {
    if (day > weekEnd) {
      streak.amount = day > weekEnd + 7 ? 0 : streak.amount;
      weekEnd = periodOf('week', day).last;
      beforeWeekM = totalM;
    }
    if (day > monthEnd) {
      monthEnd = periodOf('month', day).last;
      beforeMonthM = totalM;
    }
    if (day > yearEnd) {
      yearEnd = periodOf('year', day).last;
      beforeYearM = totalM;
    }
  }

  function tallyUp(runCount: number) {
    count.amount = runCount;
    race.amount = over.amount;
    total.amount = totalM;
    week.amount = totalM - beforeWeekM;
    month.amount = totalM - beforeMonthM;
    year.amount = totalM - beforeYearM;
  }

  // Until the total or the count has grown to these, only a longest run or a streak can reach a step.
  let quietUntilM = 0;
  let quietUntilCount = 0;
  let longestM = 0;
  for (let i = 0, runCount = runs.length; i < runCount; i++) {
    const run = runs[i]!;
    const {day, distanceM} = run;
    if (day > weekEnd || day > monthEnd) {
      const startsWeek = day > weekEnd;
      enterDay(day);
      if (startsWeek && ++streak.amount >= streak.step.needs) {
        quietUntilCount = 0;
      }
    }
    if (distanceM > longestM) {
      over.amount = longestM = distanceM;
      quietUntilCount = 0;
    }
    totalM += distanceM;

    if (totalM >= quietUntilM || i + 1 >= quietUntilCount) {
      tallyUp(i + 1);
      for (let k = 0; k < tallies.length; k++) {
        const tally = tallies[k]!;
        while (tally.amount >= tally.step.needs) {
          const {kind, index, value} = tally.step;
          reached.push({kind, value, run});
          tally.step = stepAt(kind, index + 1);
        }
      }
      quietUntilCount = count.step.needs;
      // A metre early, to be safe from float noise.
      quietUntilM =
        Math.min(
          total.step.needs,
          beforeWeekM + week.step.needs,
          beforeMonthM + month.step.needs,
          beforeYearM + year.step.needs,
        ) - 1;
    }
  }

  enterDay(today);
  tallyUp(runs.length);
  const next = tallies
    .filter(({step}) => step.value < Infinity)
    .map(({step, amount}) => nextUp(step, amount))
    .sort((a, b) => b.progress - a.progress);
  return {reached, next, streakWeeks: streak.amount};
}
