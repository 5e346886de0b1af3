import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {
  DistanceGoal,
  Goals,
  RaceGoal,
  ReminderLogEntry,
  Settings,
} from '../models/stored';

/** All that the app writes to its own storage. */
export interface Saved {
  /** The ids of left-out runs and their copies. */
  leftOut: string[];
  goals: Goals;
  settings: Settings;
  reminderLog: ReminderLogEntry[];
  /** Stored, so that damage found during a background launch is still reported. */
  damageToReport: boolean;
}

export const NOTHING_SAVED: Saved = {
  leftOut: [],
  goals: {distance: [], races: [], dismissed: []},
  settings: {maxHrOverride: null, remindersOn: false, language: 'system'},
  reminderLog: [],
  damageToReport: false,
};

function upsert<T extends {id: string}>(items: T[], item: T) {
  const index = items.findIndex(({id}) => id === item.id);
  items[index < 0 ? items.length : index] = item;
}

export const savedSlice = createSlice({
  name: 'saved',
  initialState: NOTHING_SAVED,
  reducers: {
    runLeftOut(saved, {payload: ids}: PayloadAction<string[]>) {
      saved.leftOut.push(...ids);
    },
    runTakenBack(saved, {payload: ids}: PayloadAction<string[]>) {
      saved.leftOut = saved.leftOut.filter(id => !ids.includes(id));
    },
    distanceGoalSaved({goals}, {payload}: PayloadAction<DistanceGoal>) {
      upsert(goals.distance, payload);
    },
    raceGoalSaved({goals}, {payload}: PayloadAction<RaceGoal>) {
      upsert(goals.races, payload);
    },
    goalDeleted({goals}, {payload: id}: PayloadAction<string>) {
      goals.distance = goals.distance.filter(goal => goal.id !== id);
      goals.races = goals.races.filter(goal => goal.id !== id);
    },
    autoGoalDismissed({goals}, {payload: key}: PayloadAction<string>) {
      goals.dismissed.push(key);
    },
    settingsChanged({settings}, {payload}: PayloadAction<Partial<Settings>>) {
      Object.assign(settings, payload);
    },
    remindersLogged(saved, {payload}: PayloadAction<ReminderLogEntry[]>) {
      saved.reminderLog = payload;
    },
    damageAcknowledged(saved) {
      saved.damageToReport = false;
    },
  },
});

export const changes = savedSlice.actions;
