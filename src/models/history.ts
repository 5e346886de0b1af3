import type {Instant, Run} from './health';
import type {Day, WallTime} from './time';

export type DropReason =
  /** Saved again, at the same time. */
  | 'copy'
  /** A shorter recording within the run that counts. */
  | 'part'
  /** A longer recording whose distance its parts already hold. */
  | 'covered'
  /** A longer recording that was never stopped. */
  | 'leftRunning';

export interface DroppedWorkout {
  workout: Run;
  reason: DropReason;
}

/** A run after the counting rules: its numbers are finite and not negative. */
export interface CountedRun extends Run {
  /** End of the time that the run is taken to occupy. */
  windowEnd: Instant;
  wallStart: WallTime;
  day: Day;
  /** Null when the run is too short, fast or slow to have a pace. */
  paceSecPerKm: number | null;
  /** Shares time with another counted run. */
  overlaps: boolean;
  dropped: readonly DroppedWorkout[];
}

export interface History {
  /** Running workouts that have started, before any is dropped. */
  workoutCount: number;
  /** Oldest first. */
  runs: readonly CountedRun[];
  leftOut: readonly CountedRun[];
}

export interface Totals {
  distanceM: number;
  runs: number;
  paceSecPerKm: number | null;
  /** Null when there are runs and none has calories. */
  energyKcal: number | null;
  runsWithEnergy: number;
}

export type Metric = 'distance' | 'runs' | 'pace' | 'energy';
