import fc from 'fast-check';
import {zoneNamed} from '../src/lib/clock/zone';
import {MINUTE, aRun} from './builders';

export const ZONES = [
  'Europe/Berlin',
  'America/Los_Angeles',
  'America/Sao_Paulo',
  'Asia/Kolkata',
  'Australia/Lord_Howe',
].map(zoneNamed);

// Late 2017 to early 2019: two New Years, and São Paulo's clock changes at midnight.
const FIRST_DAY = Date.UTC(2017, 9, 1);
export const AFTER_HISTORY = Date.UTC(2019, 2, 1);

/** Workouts in a few clusters, so that copies, chains and parts are common. */
export const messyWorkouts = fc
  .array(
    fc.record({
      hour: fc.integer({min: 0, max: 500 * 24}),
      recordings: fc.array(
        fc.record({
          offset: fc.integer({min: 0, max: 8}),
          minutes: fc.constantFrom(0, 10, 30, 55, 60, 65, 90, 600),
          km: fc.constantFrom(0, 0.3, 2, 5, 9.5, 10, 12, 21.1, 43),
          hasRoute: fc.boolean(),
          energyKcal: fc.constantFrom(null, 300, 700),
        }),
        {minLength: 1, maxLength: 5},
      ),
    }),
    {maxLength: 30, size: 'max'},
  )
  .map(clusters =>
    clusters.flatMap(({hour, recordings}) =>
      recordings.map(({offset, minutes, km, ...rest}) =>
        aRun(FIRST_DAY + (hour * 60 + offset * 5) * MINUTE, km, minutes, rest),
      ),
    ),
  );

const absurd = fc.constantFrom(
  NaN,
  -1,
  -Infinity,
  Infinity,
  1e300,
  1e11,
  0,
  1e-9,
  null,
  undefined,
  3000,
);

/** Workouts with any of their numbers damaged. */
export const damagedWorkouts = fc
  .array(
    fc.tuple(
      fc.integer({min: 0, max: 500}),
      fc.dictionary(
        fc.constantFrom(
          'start',
          'end',
          'durationSec',
          'distanceM',
          'energyKcal',
          'tempC',
          'avgHr',
          'elevGainM',
        ),
        absurd,
      ),
    ),
    {maxLength: 8},
  )
  .map(items =>
    items.map(([day, damage]) =>
      aRun(FIRST_DAY + day * 24 * 60 * MINUTE, 8, 45, damage),
    ),
  );
