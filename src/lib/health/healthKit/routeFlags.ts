import type {Run} from '../../../models/health';
import type {Zone} from '../../../models/time';
import RunBridge from '../../../native/NativeRunBridge';
import {cleanWorkout} from '../../../stats/counting/cleanWorkout';
import {overlappingIndexes, sortByStart} from '../../../stats/counting/windows';
import {withTimeout} from '../../withTimeout';

const WAIT_FOR_OTHERS_MS = 100;
const ANY_ZONE: Zone = {name: 'UTC', offsetAt: () => 0};

/** Only among these does a route decide which workout is counted. */
function overlappingIds(runs: readonly Run[]): Set<string> {
  const windows = sortByStart(runs.map(run => cleanWorkout(run, ANY_ZONE)));
  return new Set(overlappingIndexes(windows).map(index => windows[index]!.id));
}

/**
 * Which runs have a route. A yes is remembered; a no is asked again at each
 * read, as a route is saved after its workout.
 */
export function createRouteFlags(events: {
  /** A run that was handed out without a route has one after all. */
  onLateRoute(): void;
  onLateFailure(): void;
}) {
  const withRoute = new Set<string>();
  const handedOutWithout = new Set<string>();
  const waiting = new Set<string>();
  let lastCheck = Promise.resolve();

  async function ask(ids: Iterable<string>): Promise<string[]> {
    const unknown = [...ids].filter(id => !withRoute.has(id));
    const found =
      unknown.length > 0 ? await RunBridge.findWorkoutsWithRoute(unknown) : [];
    found.forEach(id => withRoute.add(id));
    return found;
  }

  async function askForWaiting() {
    const ids = [...waiting];
    waiting.clear();
    const found = await ask(ids);
    if (found.some(id => handedOutWithout.has(id))) {
      events.onLateRoute();
    }
  }

  return {
    /** Settles the runs that totals depend on, and gives the others a moment. */
    async lookUp(runs: readonly Run[]) {
      runs.forEach(run => handedOutWithout.delete(run.id));
      const overlapping = overlappingIds(runs);
      await ask(overlapping);
      for (const {id} of runs) {
        if (!overlapping.has(id)) {
          waiting.add(id);
        }
      }
      // One check at a time: the reads that come meanwhile share the next one.
      lastCheck = lastCheck.then(askForWaiting).catch(events.onLateFailure);
      await Promise.allSettled([withTimeout(lastCheck, WAIT_FOR_OTHERS_MS)]);
    },
    /** Sets `hasRoute` to what is known by now. */
    mark(runs: readonly Run[]) {
      for (const run of runs) {
        run.hasRoute = withRoute.has(run.id);
        if (!run.hasRoute) {
          handedOutWithout.add(run.id);
        }
      }
    },
  };
}
