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

/** Changes whenever something that the run's efforts depend on does. */
const keyOf = (run: CountedRun) => `${run.id} ${run.hasRoute} ${run.distanceM}`;

/** Finds the distance bests a few routes at a time, and keeps only the results, in memory. */
export function createRouteScan(health: HealthSource) {
  const state = createCell<ScanState>({
    bests: fastestEfforts([]),
    status: 'scanning',
    done: 0,
    total: 0,
  });
  const known = new Map<
    string,
    {efforts: Omit<Effort, 'run'>[]; isSettled: boolean}
  >();
  let wanted: readonly CountedRun[] | null = null;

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
    const remembered = (run: CountedRun) =>
      (known.get(keyOf(run))?.efforts ?? []).map(effort => ({...effort, run}));
    // A run that is read again keeps its last efforts until that read succeeds.
    const queue = order.filter(run => !known.get(keyOf(run))?.isSettled);
    const unread = new Set(order.filter(run => !known.has(keyOf(run))));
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
        if (points) {
          await takeTurn();
          const efforts = effortsOf(run, points);
          found.push(...efforts);
          unread.delete(run);
          known.set(keyOf(run), {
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
