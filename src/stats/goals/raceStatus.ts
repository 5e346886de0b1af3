import type {RaceGoal} from '../../models/stored';
import type {Moment} from '../../models/time';
import {DAY_MS, dayOfIso, wallTimeOf} from '../calendar';
import {paceOf} from '../pace';
import {shareOf} from './progress';

export interface RaceStatus {
  status: 'upcoming' | 'today' | 'past';
  /** Calendar days; 0 from race day on. */
  daysLeft: number;
  targetPaceSecPerKm: number;
  /** From 0 when the goal was created to 1 when race day begins. */
  progress: number;
}

export function raceStatus(goal: RaceGoal, now: Moment): RaceStatus {
  const raceDay = dayOfIso(goal.date);
  const targetPaceSecPerKm = paceOf(goal.targetTimeSec, goal.distanceKm * 1000);
  if (now.today >= raceDay) {
    const status = now.today === raceDay ? 'today' : 'past';
    return {status, daysLeft: 0, targetPaceSecPerKm, progress: 1};
  }
  const created = wallTimeOf(goal.createdAt, now.zone);
  return {
    status: 'upcoming',
    daysLeft: raceDay - now.today,
    targetPaceSecPerKm,
    progress: shareOf(now.wall - created, raceDay * DAY_MS - created),
  };
}
