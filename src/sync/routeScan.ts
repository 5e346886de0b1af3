import type {HealthSource} from '../lib/health/HealthSource';
import type {CountedRun} from '../models/history';
import {
  effortsOf,
  fastestEfforts,
  scanOrder,
  type DistanceBest,
  type Effort,
} from '../stats/bests';
import {DAY_MS} from '../stats/calendar';
import {createCell} from './cell';
import {createPacer} from './pacer';
import {patiently} from './reading';

export interface ScanState {
  bests: DistanceBest[];
  /** `incomplete`: it has ended, but some routes could not be read. */
  status: 'scanning' | 'complete' | 'incomplete';
  done: number;
  total: number;
}

const ROUTES_AT_ONCE = 3;
const TRIES = 3;
const RETRY_AFTER_MS = 400;
// So many failures in a row mean a locked store, not one bad route.
const MOST_FAILURES_IN_A_ROW = 6;
const REPORT_EVERY_MS = 400;
// A route is saved after its workout, and can be replaced soon after.
const SETTLES_AFTER_MS = 2 * DAY_MS;

/** What a route gave, with the run's figures that it depends on. */
interface Finding extends Pick<CountedRun, 'hasRoute' | 'distanceM'> {
  efforts: Omit<Effort, 'run'>[];
  isSettled: boolean;
}

/** Finds the distance bests a few routes at a time, and keeps only the results, in memory. */
export function createRouteScan(health: HealthSource) {
  const state = createCell<ScanState>({
    bests: fastestEfforts([]),
    status: 'scanning',
    done: 0,
    total: 0,
  });
  const known = new Map<string, Finding>();
  let wanted: readonly CountedRun[] | null = null;

  function findingFor({id, hasRoute, distanceM}: CountedRun) {
    const finding = known.get(id);
    return finding?.hasRoute === hasRoute && finding.distanceM === distanceM
      ? finding
      : undefined;
  }

  async function routeOf(run: CountedRun) {
    for (let tries = 1; ; tries++) {
      try {
        // Asked even without `hasRoute`, which the store may learn only later.
        return await patiently(health.getRoute(run.id));
      } catch {
        if (tries === TRIES) {
          return null;
        }
        await new Promise<void>(resolve =>
          setTimeout(resolve, RETRY_AFTER_MS * tries),
        );
      }
    }
  }

  async function scan(runs: readonly CountedRun[]) {
    const takeTurn = createPacer();
    await takeTurn();
    const order = scanOrder(runs);
    await takeTurn();
    const remembered = (run: CountedRun) =>
      (findingFor(run)?.efforts ?? []).map(effort => ({...effort, run}));
    // A run that is read again keeps its last efforts until that read succeeds.
    const queue = order.filter(run => !findingFor(run)?.isSettled);
    const unread = new Set(order.filter(run => !findingFor(run)));
    let found = order.flatMap(remembered);
    let next = 0;
    let failuresInARow = 0;
    let reportedAt = 0;

    function report(unlessComplete: ScanState['status']) {
      if (wanted === runs) {
        const bests = fastestEfforts(found);
        found = bests.flatMap(({best}) => best ?? []);
        reportedAt = Date.now();
        state.set({
          bests,
          status: unread.size === 0 ? 'complete' : unlessComplete,
          done: order.length - unread.size,
          total: order.length,
        });
      }
    }

    async function work() {
      while (
        wanted === runs &&
        next < queue.length &&
        failuresInARow < MOST_FAILURES_IN_A_ROW
      ) {
        const run = queue[next++]!;
        await takeTurn();
        const points = await routeOf(run);
        failuresInARow = points ? 0 : failuresInARow + 1;
        await takeTurn();
        // A newer scan may have read this route since.
        if (points && wanted === runs) {
          const efforts = effortsOf(run, points);
          found.push(...efforts);
          unread.delete(run);
          known.set(run.id, {
            hasRoute: run.hasRoute,
            distanceM: run.distanceM,
            efforts: efforts.map(({distanceM, timeSec, scaled}) => ({
              distanceM,
              timeSec,
              scaled,
            })),
            isSettled:
              Date.now() - run.end > SETTLES_AFTER_MS &&
              (points.length > 0 || !run.hasRoute),
          });
        }
        if (Date.now() - reportedAt > REPORT_EVERY_MS) {
          report('scanning');
        }
      }
    }

    report('scanning');
    await Promise.all(Array.from({length: ROUTES_AT_ONCE}, work));
    // Anew, as a replaced route may have taken a best away.
    found = order.flatMap(remembered);
    report('incomplete');
  }

  return {
    state,
    /** Scans these runs, in place of any others. Each refresh gives new ones, and so a retry. */
    follow(runs: readonly CountedRun[]) {
      if (runs !== wanted) {
        wanted = runs;
        void scan(runs);
      }
    },
    hasBegun: () => wanted !== null,
    stop() {
      wanted = null;
    },
  };
}
