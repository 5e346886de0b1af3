import type {DistanceGoal} from '../models/stored';
import type {AutoGoal} from '../stats/goals/autoGoals';
import {goalRange, type DistancePlan} from '../stats/goals/distancePlan';
import {HALF_MARATHON_M, MARATHON_M} from '../stats/pace';
import {unitOfRange} from '../stats/timeView';
import {lowerBound} from './phrases';
import type {Texts} from './texts';

/** "1,000 km in 2027", or "50 km by 3 Mar 2027". */
export function goalTitle({t, format}: Texts, goal: DistanceGoal): string {
  const range = goalRange(goal);
  const unit = unitOfRange(range);
  const distance = format.exactKm(goal.targetKm);
  return unit === 'month' || unit === 'year'
    ? t(`goals.titles.${unit}`, {distance, period: format.period(range)})
    : t('goals.titles.byDate', {distance, date: format.date(range.last)});
}

export const goalProgressText = (
  {t, format}: Texts,
  goal: DistanceGoal,
  plan: DistancePlan,
  isWhole: boolean,
) =>
  t('goals.doneOf', {
    done: lowerBound(format.kmNumber(plan.doneM), isWhole),
    target: format.exactKm(goal.targetKm),
  });

export const goalStatusText = ({t, format}: Texts, plan: DistancePlan) =>
  t(`goals.status.${plan.status}`, {
    count: plan.daysUntilStart,
    distance:
      plan.status === 'ahead'
        ? format.km(plan.differenceM)
        : format.kmToGo(
            plan.status === 'missed' ? plan.leftM : -plan.differenceM,
          ),
  });

export const raceDistanceName = ({t, format}: Texts, distanceM: number) =>
  distanceM === HALF_MARATHON_M
    ? t('records.half')
    : distanceM === MARATHON_M
      ? t('records.marathon')
      : format.exactKm(distanceM / 1000);

export function autoGoalTexts(texts: Texts, goal: AutoGoal) {
  const {t, format} = texts;
  return goal.kind === 'fastestTime'
    ? {
        title: t('goals.auto.fastestTime', {
          distance: raceDistanceName(texts, goal.distanceM),
          time: format.duration(goal.target),
        }),
        caption: t('goals.auto.bestSoFar', {
          value: format.duration(goal.current),
        }),
      }
    : {
        title: t(`goals.auto.${goal.kind}`, {
          distance: format.exactKm(goal.target / 1000),
        }),
        caption: t('goals.auto.soFar', {value: format.km(goal.current)}),
      };
}
