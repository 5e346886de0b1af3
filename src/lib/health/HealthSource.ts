import type {
  Access,
  BodyKind,
  BodySample,
  HrSample,
  Instant,
  RoutePoint,
  Run,
} from '../../models/health';
import type {IsoDate} from '../../models/time';

/**
 * Read access to the health store. A refused type reads as empty. A failed read
 * rejects, and so does any read before `wasAsked()` is true.
 */
export interface HealthSource {
  /** Whether the permission sheet has been shown. Never prompts. */
  wasAsked(): Promise<boolean>;
  /** Shows the sheet the first time only, then finds out what is readable. */
  requestAccess(): Promise<Access>;
  /** Where the user shares only recent workouts, the earliest instant shared. */
  getSharedSince(): Promise<Instant | null>;
  /** Running workouts that start at or after `since`; all of them without it. */
  getRuns(since?: Instant): Promise<Run[]>;
  /** The points of all of the run's routes, in no promised order. */
  getRoute(runId: string): Promise<RoutePoint[]>;
  /** Samples that overlap the run, oldest first. */
  getHeartRate(runId: string): Promise<HrSample[]>;
  /** Oldest first. */
  getBodySamples(kind: BodyKind): Promise<BodySample[]>;
  getBirthDate(): Promise<IsoDate | null>;
  /**
   * Calls back when reading the runs again may give something new. It may be
   * called at any time, and observes once access has been asked.
   */
  onNewWorkout(listener: () => void): () => void;
}
