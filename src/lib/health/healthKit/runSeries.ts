import type {HrSample, RoutePoint} from '../../../models/health';
import RunBridge from '../../../native/NativeRunBridge';
import {readFromWorkout} from './workouts';

export const readRoute = (runId: string) =>
  readFromWorkout<RoutePoint>(runId, async workout =>
    (await workout.getWorkoutRoutes())
      .flatMap(route => route.locations)
      // Core Location marks what it could not measure with a negative number.
      .filter(location => location.horizontalAccuracy >= 0)
      .map(location => ({
        runId,
        t: location.date.getTime(),
        lat: location.latitude,
        lon: location.longitude,
        altM: location.verticalAccuracy >= 0 ? location.altitude : null,
        speedMps: location.speed >= 0 ? location.speed : null,
      })),
  );

export const readHeartRate = (runId: string) =>
  readFromWorkout<HrSample>(runId, async workout => {
    const from = workout.startDate.getTime();
    // Some apps save a duration, and an end equal to the start.
    const to = Math.max(
      workout.endDate.getTime(),
      from + workout.duration.quantity * 1000,
    );
    const readings = await RunBridge.readHeartRateSeries(from, to);
    // A condensed sample can reach past the run, and each source comes on its own.
    return readings
      .filter(({start, end}) => end >= from && start <= to)
      .map(({start, end, bpm}) => ({runId, t: start, end, bpm}))
      .sort((a, b) => a.t - b.t || a.end - b.end);
  });
