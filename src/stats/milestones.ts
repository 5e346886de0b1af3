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
  let weekEnd = -Infinity;
  let monthEnd = -Infinity;
  let yearEnd = -Infinity;

  function enterDay(day: Day) {
    if (day > weekEnd) {
      streak.amount = day > weekEnd + 7 ? 0 : streak.amount;
      weekEnd = periodOf('week', day).last;
      week.amount = 0;
    }
    if (day > monthEnd) {
      monthEnd = periodOf('month', day).last;
      month.amount = 0;
    }
    if (day > yearEnd) {
      yearEnd = periodOf('year', day).last;
      year.amount = 0;
    }
  }

  // No distance step can be reached before the total has grown to this.
  let quietUntilM = 0;
  for (let i = 0; i < runs.length; i++) {
    const run = runs[i]!;
    const {day, distanceM} = run;
    const startsWeek = day > weekEnd;
    const isLongest = distanceM > over.amount;
    if (startsWeek || day > monthEnd) {
      enterDay(day);
      streak.amount += startsWeek ? 1 : 0;
    }
    if (isLongest) {
      over.amount = race.amount = distanceM;
    }
    count.amount++;
    total.amount += distanceM;
    week.amount += distanceM;
    month.amount += distanceM;
    year.amount += distanceM;

    if (
      isLongest ||
      total.amount >= quietUntilM ||
      count.amount >= count.step.needs ||
      streak.amount >= streak.step.needs
    ) {
      for (let k = 0; k < tallies.length; k++) {
        const tally = tallies[k]!;
        while (tally.amount >= tally.step.needs) {
          const {kind, index, value} = tally.step;
          reached.push({kind, value, run});
          tally.step = stepAt(kind, index + 1);
        }
      }
      const nearestM = Math.min(
        total.step.needs - total.amount,
        week.step.needs - week.amount,
        month.step.needs - month.amount,
        year.step.needs - year.amount,
      );
      // A metre early, to be safe from float noise.
      quietUntilM = total.amount + nearestM - 1;
    }
  }

  enterDay(today);
  const next = tallies
    .filter(({step}) => step.value < Infinity)
    .map(({step, amount}) => nextUp(step, amount))
    .sort((a, b) => b.progress - a.progress);
  return {reached, next, streakWeeks: streak.amount};
}
