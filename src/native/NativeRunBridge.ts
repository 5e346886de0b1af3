import {TurboModuleRegistry, type TurboModule} from 'react-native';

export type HeartRateReading = {start: number; end: number; bpm: number};

/** What iOS demands and no library offers. Times are milliseconds since 1970. */
export interface Spec extends TurboModule {
  /** Those of the workouts that have a route. Loads no route points. */
  findWorkoutsWithRoute(workoutIds: Array<string>): Promise<Array<string>>;
  /** Heart rate between two instants, with condensed samples expanded. */
  readHeartRateSeries(
    start: number,
    end: number,
  ): Promise<Array<HeartRateReading>>;
  /** Resolves once the phone is unlocked; at once if it is now. */
  waitUntilUnlocked(): Promise<void>;
  /** Writes the app-group file, sends it to the watch and reloads changed widgets. */
  publishSnapshot(json: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('RunBridge');
