import {fireEvent, screen} from '@testing-library/react-native';
import fc from 'fast-check';
import {demoHistory} from '../preview/demo/demoHistory';
import {choose, openApp, settle, show, spokenValue, tap} from '../testing/app';
import {BERLIN, MINUTE, aRun, at, straightRoute} from '../testing/builders';
import {aDevice, memoryStorage} from '../testing/device';
import {de} from './i18n/de';
import {en} from './i18n/en';
import {HEALTH_TYPES} from './models/health';
import * as records from './stats/records';
import version1 from './store/fixtures/version1.json';

const NOW = '2027-01-06T20:00';
const hostElements = () =>
  screen.root.findAll(node => typeof node.type === 'string');

/** Everything that is shown or spoken, on every mounted screen. */
const allTexts = () =>
  hostElements()
    .flatMap(({props}) => [
      ...[props.children].flat(),
      props.content,
      props.placeholder,
      props.accessibilityLabel ?? props['aria-label'],
      props.accessibilityValue?.text ?? props['aria-valuetext'],
      ...(props.accessibilityActions ?? []).map(action => action.label),
    ])
    .filter(text => typeof text === 'string');

test('acceptance 11: in German no English is shown or spoken, and numbers have a decimal comma', async () => {
  const wordsOf = texts =>
    Object.values(texts).flatMap(text =>
      typeof text === 'string'
        ? (text.replace(/{{\w+}}/g, '').match(/\p{L}{3,}/gu) ?? [])
        : wordsOf(text),
    );
  const german = new Set([...wordsOf(de), 'Watch']);
  const english = new Set(
    [
      ...wordsOf(en),
      'Mon',
      'Tue',
      'Monday',
      'Sunday',
      'January',
      'December',
      'Dec',
      'Oct',
    ].filter(word => !german.has(word)),
  );

  const device = aDevice({
    ...demoHistory({seed: 3, now: at(NOW), zone: BERLIN}),
    storage: memoryStorage({saved: JSON.stringify(version1)}),
    conditions: {asked: false, refused: HEALTH_TYPES},
  });
  await show(device);
  const seen = new Set(allTexts());
  async function visit(...labels) {
    for (const label of labels) {
      await (label.startsWith?.('#') ? choose(label.slice(1)) : tap(label));
      await settle(50);
      allTexts().forEach(text => seen.add(text));
    }
  }
  await visit('Weiter');
  device.health.conditions.refused = [];
  await visit(
    'Erneut prüfen',
    'Dieser Monat',
    'Nächster Wert',
    'Als Bild teilen',
    'Zurück',
    '#Pace',
    '#Jahr',
    '#Vergleich',
    'Zurück',
  );
  await visit(
    'Nächster Meilenstein',
    'Zurück',
    'Gewicht',
    'Zurück',
    'So werden deine Läufe gezählt',
    '#Ohne Pace (1)',
    'Zurück',
    'Läufe',
  );
  await visit(
    'Rekorde',
    '#Letzte 365 Tage',
    /^5–7,5/,
    'Zurück',
    'Längster Lauf',
    'Teilen',
    'Zurück',
    'Zurück',
  );
  await visit(
    'Ziele',
    'Neues Wettkampfziel',
    'Sichern',
    'Zurück',
    'Neues Distanzziel',
    'Zurück',
    'Einstellungen',
    'Health-Zugriff',
  );

  const texts = [...seen];
  expect(texts.length).toBeGreaterThan(800);
  expect(texts).toContain('Route, gefärbt nach Pace');
  expect(
    texts.filter(text =>
      text.match(/\p{L}{3,}/gu)?.some(word => english.has(word)),
    ),
  ).toEqual([]);
  expect(
    texts.filter(text => /\d\.\d{1,2}(?![\d.])|{{|\w+\.\w+\.[a-z]/.test(text)),
  ).toEqual([]);
}, 180_000);

test("one screen's error does not take down the others", async () => {
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  const broken = jest.spyOn(records, 'recordsOf').mockImplementation(() => {
    throw new Error('A fault');
  });
  await openApp({runs: [aRun('2027-01-05T07:00', 10)]});
  await tap('Records');
  expect(screen.getByText('This screen hit a problem')).toBeTruthy();
  await tap('Overview');
  expect(spokenValue('This week')).toMatch(/10.00 kilometres/);

  broken.mockRestore();
  await tap('Records');
  await tap('Try again');
  expect(spokenValue('Longest run')).toMatch(/10.00 kilometres/);
  quiet.mockRestore();
});

test('storage holds no health data, apart from the ids of left-out runs', async () => {
  const run = aRun('2027-01-05T07:13', 12.345, 61, {
    hasRoute: true,
    energyKcal: 876,
    sourceName: 'Secret Watch',
  });
  const {device} = await openApp({
    runs: [aRun('2027-01-04T07:13', 8), run],
    routeOf: () => straightRoute(run),
    heartRateOf: runId => [{runId, t: run.start, end: run.end, bpm: 157}],
    bodySamples: [{id: 'weighed', kind: 'weight', t: run.start, value: 71.4}],
    birthDate: '1984-03-02',
  });
  await tap('Records');
  await tap('Longest run');
  await tap('Leave this run out');
  await settle();
  expect(Object.keys(device.storage.items)).toEqual(['saved']);
  expect(device.stored()).toEqual({
    leftOut: [run.id],
    goals: {distance: [], races: [], dismissed: []},
    settings: {maxHrOverride: null, remindersOn: false, language: 'system'},
    reminderLog: [],
    damageToReport: false,
    _persist: {version: 1, rehydrated: true},
  });
});

describe('a goal form with something typed', () => {
  async function typedForm() {
    const {runtime} = await openApp({runs: [aRun('2027-01-05T07:00', 10)]});
    await tap('Goals');
    await tap('Add distance goal');
    fireEvent.changeText(screen.getByLabelText('Target (km)'), '800');
    await settle(50);
    return () => runtime.store.getState().saved.goals.distance;
  }

  test('saves once when Save is pressed twice, and Overview follows', async () => {
    const goals = await typedForm();
    const save = screen.getByLabelText('Save');
    fireEvent.press(save);
    fireEvent.press(save);
    await settle();
    expect(goals().map(goal => goal.targetKm)).toEqual([800]);
    expect(screen.queryByLabelText('Target (km)')).toBeNull();
    await tap('Overview');
    expect(spokenValue(/^800.km in 2027/)).toContain('10.00 of 800 kilometres');
  });

  test('asks each time before it is left', async () => {
    const goals = await typedForm();
    await tap('Back');
    await tap('Keep editing');
    expect(screen.getByLabelText('Target (km)').props.value).toBe('800');
    await tap('Back');
    await tap('Discard');
    expect(screen.queryByLabelText('Target (km)')).toBeNull();
    expect(goals()).toEqual([]);
  });
});

describe('with every call failing, hanging or answering late at random', () => {
  const HEALTH_CALLS = [
    'wasAsked',
    'requestAccess',
    'getSharedSince',
    'getRuns',
    'getRoute',
    'getHeartRate',
    'getBodySamples',
    'getBirthDate',
  ];
  const NEVER_PRESSED = /^(Delete|Leave this run out|Previous week)$/;
  const goals = {...version1.goals, dismissed: []};

  test.each([1, 2, 3, 4, 5, 6])(
    'seed %d: no crash, no false zero and no lost goal',
    async seed => {
      const dice = fc.sample(fc.noBias(fc.nat(9999)), {seed, numRuns: 5000});
      const roll = sides => dice.pop() % sides;
      const runs = [
        aRun('2026-12-20T09:00', 21.2),
        aRun('2027-01-04T07:00', 10, 50, {hasRoute: true}),
        aRun('2027-01-04T07:01', 10.1),
      ];
      const damage =
        seed % 2 === 0 ? {reminderLog: [{sentAt: 'yesterday'}]} : {};
      const saved = JSON.stringify({
        ...version1,
        goals,
        ...damage,
        settings: {...version1.settings, language: 'en'},
      });
      const device = aDevice({
        runs,
        routeOf: id => (id === runs[1].id ? straightRoute(runs[1]) : []),
        storage: memoryStorage({saved}),
      });

      let faulty = true;
      function disturb(service, name) {
        const real = service[name].bind(service);
        service[name] = (...args) =>
          [
            () => Promise.reject(new Error('A fault')),
            () => new Promise(() => {}),
            () =>
              real(...args).then(
                answer =>
                  new Promise(resolve =>
                    setTimeout(resolve, roll(8000), answer),
                  ),
              ),
          ][faulty ? roll(12) : -1]?.() ?? real(...args);
      }
      HEALTH_CALLS.forEach(name => disturb(device.health, name));
      ['getItem', 'setItem'].forEach(name => disturb(device.storage, name));
      disturb(device.snapshots, 'publish');
      disturb(device.reminders, 'replacePending');

      await show(device);
      for (let step = 0; step < 40; step++) {
        const action = roll(10);
        const buttons = screen
          .queryAllByRole('button')
          .filter(({props}) => !NEVER_PRESSED.test(props.accessibilityLabel));
        if (action === 0) {
          device.foreground();
        } else if (action === 1) {
          device.health.saveRun(
            aRun(at('2027-01-05T06:00') + step * 40 * MINUTE, 5),
          );
        } else if (action === 2 && roll(2) === 0) {
          screen.unmount();
          await show(device);
        } else {
          fireEvent.press(buttons[roll(buttons.length)]);
        }
        await settle(50);
        await settle([0, 100, 2000, 35_000][roll(4)]);

        const falseZero =
          /hit a problem|No runs in your health|^4 – 10 Jan 2027, 0.00|(^| )0.00 of 1,000|No goals yet|NaN|undefined/;
        expect(allTexts().filter(text => falseZero.test(text))).toEqual([]);
        expect(device.stored().goals).toMatchObject({
          distance: goals.distance,
          races: goals.races,
        });
      }

      faulty = false;
      await settle(60_000);
      device.foreground();
      await settle(60_000);
      const published = device.snapshots.pushed.map(
        ({entries}) => entries[0].weekKm,
      );
      expect(
        published.every(
          (km, index) => km >= Math.max(10, published[index - 1] ?? 0),
        ),
      ).toBe(true);
      expect(published.at(-1)).toBe(
        10 + 5 * ((await device.health.getRuns()).length - runs.length),
      );
      expect(
        allTexts().filter(
          text =>
            /could not be read\.|not saved yet|could not be loaded/.test(
              text,
            ) && !/kept aside/.test(text),
        ),
      ).toEqual([]);
    },
  );
});
