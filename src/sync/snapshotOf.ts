import {goalProgressText, goalTitle} from '../i18n/goalPhrases';
import {lowerBound} from '../i18n/phrases';
import type {Texts} from '../i18n/texts';
import type {Instant} from '../models/health';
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
import {currentGoals} from '../stats/goals/currentGoals';
import {distancePlan, goalRange} from '../stats/goals/distancePlan';
import {raceStatus} from '../stats/goals/raceStatus';
import {PERIOD_UNITS} from '../stats/periods';
import {cutToKm} from '../stats/rounding';
import {isFullyShared} from '../stats/sharedDays';
import {totalsIn} from '../stats/totals';
import type {Figures} from './figures';

function entryAt(
  moment: Moment,
  {history: {runs}, sharedSince}: Figures,
  goals: Goals,
  texts: Texts,
): SnapshotEntry {
  function totalOf(unit: PeriodUnit) {
    const range = periodOf(unit, moment.today);
    const {distanceM} = totalsIn(runs, range);
    return {
      km: cutToKm(distanceM),
      text: lowerBound(
        texts.format.kmNumber(distanceM),
        isFullyShared(range, sharedSince),
      ),
    };
  }
  const [week, month, year] = [
    totalOf('week'),
    totalOf('month'),
    totalOf('year'),
  ];
  const {distance, races} = currentGoals(goals, moment.today);
  return {
    validFrom: moment.instant,
    weekKm: week.km,
    monthKm: month.km,
    yearKm: year.km,
    weekText: week.text,
    monthText: month.text,
    yearText: year.text,
    goalSummaries: [
      ...distance.map(goal => {
        const plan = distancePlan(goal, runs, moment);
        return {
          title: goalTitle(texts, goal),
          progress: plan.progress,
          progressText: goalProgressText(
            texts,
            goal,
            plan,
            isFullyShared(goalRange(goal), sharedSince),
          ),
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
function entriesOf(figures: Figures, goals: Goals, texts: Texts) {
  const {now} = figures;
  const nextStarts = new Set(
    PERIOD_UNITS.map(unit => periodOf(unit, now.today, 1).first),
  );
  // The first entry dates from midnight, so that a read which finds nothing new changes nothing.
  return [now.today, ...[...nextStarts].sort((a, b) => a - b)]
    .map(day => momentAt(instantOf(day * DAY_MS, now.zone), now.zone))
    .map(moment => entryAt(moment, figures, goals, texts));
}

export const snapshotOf = (
  figures: Figures | null,
  goals: Goals,
  readAt: Instant,
  texts: Texts,
): Snapshot => ({
  version: SNAPSHOT_VERSION,
  language: texts.language,
  updatedAt: readAt,
  entries: figures ? entriesOf(figures, goals, texts) : [],
});
