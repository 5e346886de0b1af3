import {goalProgressText, goalTitle} from '../i18n/goalPhrases';
import type {Texts} from '../i18n/texts';
import type {Instant} from '../models/health';
import type {CountedRun} from '../models/history';
import {
  SNAPSHOT_VERSION,
  type Snapshot,
  type SnapshotEntry,
} from '../models/snapshot';
import type {Goals} from '../models/stored';
import type {Moment, PeriodUnit} from '../models/time';
import {
  DAY_MS,
  dayOfIso,
  instantOf,
  momentAt,
  periodOf,
} from '../stats/calendar';
import type {CoreFigures} from '../stats/coreFigures';
import {currentGoals} from '../stats/goals/currentGoals';
import {distancePlan} from '../stats/goals/distancePlan';
import {raceStatus} from '../stats/goals/raceStatus';
import {PERIOD_UNITS} from '../stats/periods';
import {cutToKm} from '../stats/rounding';
import {totalsIn} from '../stats/totals';

function entryAt(
  moment: Moment,
  runs: readonly CountedRun[],
  goals: Goals,
  texts: Texts,
): SnapshotEntry {
  const metresOf = (unit: PeriodUnit) =>
    totalsIn(runs, periodOf(unit, moment.today)).distanceM;
  const [week, month, year] = [
    metresOf('week'),
    metresOf('month'),
    metresOf('year'),
  ];
  const {distance, races} = currentGoals(goals, moment.today);
  return {
    validFrom: moment.instant,
    weekKm: cutToKm(week),
    monthKm: cutToKm(month),
    yearKm: cutToKm(year),
    weekText: texts.format.kmNumber(week),
    monthText: texts.format.kmNumber(month),
    yearText: texts.format.kmNumber(year),
    goalSummaries: [
      ...distance.map(goal => {
        const plan = distancePlan(goal, runs, moment);
        return {
          title: goalTitle(texts, goal),
          progress: plan.progress,
          progressText: goalProgressText(texts, goal, plan),
        };
      }),
      // The date, as a countdown would go stale on the watch.
      ...races.map(race => ({
        title: race.name,
        progress: raceStatus(race, moment).progress,
        progressText: texts.format.date(dayOfIso(race.date)),
      })),
    ],
  };
}

/** One entry for now, and one for each coming end of this week, month and year. */
export function snapshotOf(
  {history, now}: CoreFigures,
  goals: Goals,
  readAt: Instant,
  texts: Texts,
): Snapshot {
  const nextStarts = new Set(
    PERIOD_UNITS.map(unit => periodOf(unit, now.today, 1).first),
  );
  // The first entry dates from midnight, so that a read which finds nothing new changes nothing.
  const moments = [now.today, ...[...nextStarts].sort((a, b) => a - b)].map(
    day => momentAt(instantOf(day * DAY_MS, now.zone), now.zone),
  );
  return {
    version: SNAPSHOT_VERSION,
    language: texts.language,
    updatedAt: readAt,
    entries: moments.map(moment => entryAt(moment, history.runs, goals, texts)),
  };
}
