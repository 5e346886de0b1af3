import type {DayRange} from './time';

export interface PaceFilter {
  range: 'all' | 'year' | 'last365';
  place: 'any' | 'outdoor' | 'indoor';
}

export type TabName = 'Overview' | 'Runs' | 'Records' | 'Goals' | 'Settings';

/** The screens of the stack, and what each is opened with. */
export type StackParams = {
  Welcome: undefined;
  NothingReadable: undefined;
  Tabs: undefined;
  Charts: {range: DayRange};
  Run: {runId: string};
  BandRuns: {fromM: number; filter: PaceFilter};
  Milestones: undefined;
  Count: undefined;
  AccessHelp: undefined;
  Body: undefined;
  DistanceGoal: {goalId?: string};
  RaceGoal: {goalId?: string};
  Share: {runId: string} | {range: DayRange};
};
