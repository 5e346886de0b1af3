import {AppState} from 'react-native';
import {createClock} from '../src/lib/clock/Clock';
import {createLocalHealth} from '../src/lib/health/localHealth';
import {createLocalServices} from '../src/lib/localServices';
import {startRuntime} from '../src/sync/runtime';
import {at} from './builders';

export function memoryStorage(items = {}) {
  return {
    items,
    getItem: jest.fn(async key => items[key] ?? null),
    setItem: jest.fn(async (key, value) => {
      items[key] = value;
    }),
  };
}

const running = [];
afterEach(() => {
  running.splice(0).forEach(runtime => runtime.stop());
  jest.clearAllTimers();
  jest.useRealTimers();
});

/** Lets timers and promises run for a while of the fake clock. */
export const wait = (ms = 1000) => jest.advanceTimersByTimeAsync(ms);

/** A phone in Berlin on the local services and a fake clock. `launch` starts the app, without a screen. */
export function aDevice({
  now = '2027-01-06T20:00',
  conditions = {},
  storage = memoryStorage(),
  ...contents
} = {}) {
  jest.useFakeTimers({now: at(now)});
  const device = {
    ...createLocalServices(createLocalHealth(contents, conditions), {
      storage,
      sharing: {share: jest.fn(async () => {})},
    }),
    zoneName: 'Europe/Berlin',
    clock: createClock(() => device.zoneName),
    launch() {
      running.splice(0).forEach(runtime => runtime.stop());
      AppState.addEventListener.mockClear();
      running.push(startRuntime(device));
      return running[0];
    },
    foreground: () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) =>
        listener('active'),
      ),
    published: () => device.snapshots.pushed.at(-1),
    stored: () => JSON.parse(storage.items.saved),
  };
  return device;
}
