import type {Goals} from '../../models/stored';
import type {Day} from '../../models/time';
import {isoOfDay} from '../calendar';

type OwnGoals = Pick<Goals, 'distance' | 'races'>;

function goalsWhere(
  goals: OwnGoals,
  wanted: (lastDate: string) => boolean,
): OwnGoals {
  const byDate = <T>(items: T[], dateOf: (item: T) => string) =>
    items
      .filter(item => wanted(dateOf(item)))
      .sort((a, b) => Date.parse(dateOf(a)) - Date.parse(dateOf(b)));
  return {
    distance: byDate(goals.distance, goal => goal.endDate),
    races: byDate(goals.races, race => race.date),
  };
}

/** The goals whose last day is not over, the soonest first. */
export const currentGoals = (goals: OwnGoals, today: Day) =>
  goalsWhere(goals, date => date >= isoOfDay(today));

export const pastGoals = (goals: OwnGoals, today: Day) =>
  goalsWhere(goals, date => date < isoOfDay(today));
