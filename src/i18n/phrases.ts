import type {CountedRun, History, Metric, Totals} from '../models/history';
import type {Day, DayRange} from '../models/time';
import {isDistanceKind, type MilestoneKind} from '../stats/milestoneSteps';
import type {NextMilestone} from '../stats/milestones';
import {MARATHON_M} from '../stats/pace';
import type {DistanceBand} from '../stats/paceBands';
import {isFullyShared} from '../stats/sharedDays';
import {METRICS, metricOf} from '../stats/totals';
import type {Texts} from './texts';

/** The same texts, with every figure in words. */
export const aloud = (texts: Texts): Texts => ({
  ...texts,
  format: texts.spoken,
});

type Part = string | null | undefined | false;

/** Short facts side by side on one line. */
export const inline = (...parts: Part[]) => parts.filter(Boolean).join(' · ');

/** Facts as one sentence for a screen reader. */
export const sentence = (...parts: Part[]) => parts.filter(Boolean).join(', ');

export const sourceName = ({t}: Texts, run: CountedRun) =>
  run.sourceName.trim() || t('common.unknownSource');

/** Says so where calories come from only some of the runs. */
export const energyNote = ({t, format}: Texts, totals: Totals) =>
  totals.runsWithEnergy > 0 && totals.runsWithEnergy < totals.runs
    ? t('common.energyNote', {
        some: format.number(totals.runsWithEnergy),
        all: format.number(totals.runs),
      })
    : null;

export const spokenTotals = (texts: Texts, totals: Totals) =>
  sentence(
    ...METRICS.map(metric =>
      texts.spoken.metric(metric, metricOf(totals, metric)),
    ),
    energyNote(texts, totals),
  );

export const spokenRun = ({spoken}: Texts, run: CountedRun) =>
  sentence(
    spoken.km(run.distanceM),
    spoken.duration(run.durationSec),
    spoken.pace(run.paceSecPerKm),
  );

/** "2.00 km more", "1 fewer", "12 s faster". */
export function changeText(
  {t, format}: Texts,
  metric: Metric,
  change: number,
): string {
  const size = Math.abs(change);
  if (size === 0) {
    return t('common.change.same');
  }
  if (metric === 'pace') {
    return t(`common.change.${change < 0 ? 'faster' : 'slower'}`, {
      amount: format.seconds(size),
    });
  }
  const down = metric === 'distance' ? 'less' : 'fewer';
  return t(`common.change.${change > 0 ? 'more' : down}`, {
    amount: metric === 'distance' ? format.km(size) : format.number(size),
  });
}

export function bandName(
  {t, format}: Texts,
  {fromM, toM}: DistanceBand,
): string {
  const km = (metres: number) => format.exactKm(metres / 1000, 1);
  if (toM === null) {
    return t('pace.andMore', {from: km(fromM)});
  }
  return fromM === 0
    ? t('pace.under', {to: km(toM)})
    : `${format.number(fromM / 1000, 0, 1)}–${km(toM)}`;
}

export function milestoneName(
  {t, format}: Texts,
  {kind, value}: {kind: MilestoneKind; value: number},
): string {
  return kind === 'raceDistanceKm'
    ? t(`milestones.names.${value < MARATHON_M / 1000 ? 'half' : 'marathon'}`)
    : t(`milestones.names.${kind}`, {
        count: value,
        value: format.number(value),
      });
}

export function leftToGo(
  {t, format}: Texts,
  {kind, left}: NextMilestone,
): string {
  const count = kind === 'runCount' ? format.runs : format.weeks;
  return t(`milestones.left.${kind}`, {
    // Exactly 10 km is not yet over 10 km, so something is always left.
    amount: isDistanceKind(kind)
      ? format.kmToGo(Math.max(left, 1))
      : count(left),
  });
}

/** "1,278 workouts in Health, 137 copies, 1,141 runs". */
export function countSentence(
  {t, format}: Texts,
  {workoutCount, runs, leftOut}: History,
): string {
  const counted = (count: number) => ({count, value: format.number(count)});
  return sentence(
    t('count.workouts', counted(workoutCount)),
    t('count.copies', counted(workoutCount - runs.length - leftOut.length)),
    leftOut.length > 0 && t('count.leftOut', counted(leftOut.length)),
    format.runs(runs.length),
  );
}

/** The day from which a range counts, where Health shares only a part of it. */
export const countsSince = (
  {t, format}: Texts,
  range: DayRange,
  sharedSince: Day | null,
) =>
  isFullyShared(range, sharedSince)
    ? undefined
    : t('common.since', {date: format.date(sharedSince!)});

/** For places with no room to say that Health shares only a part of a total. */
export const lowerBound = (figure: string, isWhole: boolean) =>
  isWhole ? figure : `≥${figure}`;
