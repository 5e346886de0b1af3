import {createContext, useContext} from 'react';
import {v4 as uuid} from 'uuid';
import type {DistanceGoal, Goals, RaceGoal} from '../models/stored';
import type {DistanceGoalValues, RaceGoalValues} from '../stats/goals/forms';
import {changes} from '../store/savedSlice';
import {useRuntime} from './runtime';
import {useChange} from './saved';

export const GoalsContext = createContext<Goals | null>(null);

export const useGoals = () => useContext(GoalsContext)!;

/** Each gives false where the change could not be made. */
export function useGoalChanges() {
  const change = useChange();
  const {clock} = useRuntime().services;
  const fresh = () => ({id: uuid(), createdAt: clock.now().instant});
  return {
    saveDistance: (values: DistanceGoalValues, edited?: DistanceGoal) =>
      change(changes.distanceGoalSaved({...(edited ?? fresh()), ...values})),
    saveRace: (values: RaceGoalValues, edited?: RaceGoal) =>
      change(changes.raceGoalSaved({...(edited ?? fresh()), ...values})),
    remove: (id: string) => change(changes.goalDeleted(id)),
    dismiss: (key: string) => change(changes.autoGoalDismissed(key)),
  };
}
