import {memoryStorage, wait} from '../../testing/device';
import {createStore} from './createStore';
import version1 from './fixtures/version1.json';
import {changes} from './savedSlice';

const STORED = JSON.stringify(version1);
const asides = storage =>
  Object.entries(storage.items).flatMap(([key, text]) =>
    key === 'saved' ? [] : [text],
  );

async function opened(storage) {
  const data = createStore(storage);
  data.open();
  await wait();
  return {...data, state: data.store.getState, dispatch: data.store.dispatch};
}

beforeEach(() => jest.useFakeTimers());

test('what version 1 stored opens whole, and is written back the same', async () => {
  const storage = memoryStorage({saved: STORED});
  const {state} = await opened(storage);
  expect(state().saved).toEqual(version1);
  expect(JSON.parse(storage.items.saved)).toEqual(version1);
  expect(asides(storage)).toEqual([]);
});

test('changes survive a restart', async () => {
  const storage = memoryStorage();
  const {dispatch, state} = await opened(storage);
  dispatch(changes.runLeftOut(['a', 'b']));
  dispatch(changes.raceGoalSaved(version1.goals.races[0]));
  dispatch(changes.distanceGoalSaved(version1.goals.distance[0]));
  dispatch(changes.autoGoalDismissed('totalKm:500'));
  dispatch(changes.settingsChanged({language: 'de'}));
  dispatch(changes.remindersLogged(version1.reminderLog));
  await wait();
  expect((await opened(storage)).state().saved).toEqual(state().saved);
  expect(state().saved).toMatchObject({
    leftOut: ['a', 'b'],
    damageToReport: false,
  });
});

test.each([
  ['cut off', STORED.slice(0, 200)],
  ['empty', ''],
  ['of another shape', '[1, 2]'],
  ['null', 'null'],
  [
    'from a later version',
    JSON.stringify({...version1, _persist: {version: 2}}),
  ],
])(
  'data that is %s is kept aside and reported until acknowledged',
  async (_name, text) => {
    const storage = memoryStorage({saved: text});
    await opened(storage);
    const {state, dispatch} = await opened(storage);
    expect(asides(storage)).toEqual([text]);
    expect(state().saved.damageToReport).toBe(true);
    dispatch(changes.damageAcknowledged());
    await wait();
    expect((await opened(storage)).state().saved.damageToReport).toBe(false);
  },
);

test('one damaged goal does not cost the others', async () => {
  const [race] = version1.goals.races;
  const goals = {
    ...version1.goals,
    races: [{...race, date: '2027-02-30'}, race],
  };
  const {state} = await opened(
    memoryStorage({saved: JSON.stringify({...version1, goals})}),
  );
  expect(state().saved).toEqual({...version1, damageToReport: true});
});

test('damaged data that cannot be kept aside is not overwritten', async () => {
  const storage = memoryStorage({saved: '{"goals":'});
  storage.setItem.mockRejectedValueOnce(new Error('Disk full'));
  expect((await opened(storage)).state().status.storage).toBe('loadFailed');
  expect(storage.items).toEqual({saved: '{"goals":'});
});

test.each([
  ['fails', () => Promise.reject(new Error('Locked'))],
  ['hangs', () => new Promise(() => {})],
])(
  'nothing is written while loading %s, and a later try restores everything',
  async (_name, getItem) => {
    const storage = memoryStorage({saved: STORED});
    storage.getItem.mockImplementationOnce(getItem);
    const {state, dispatch, open} = await opened(storage);
    dispatch(changes.runLeftOut(['too early']));
    await wait(10_000);
    expect(state().status.storage).toBe('loadFailed');
    expect(storage.setItem).not.toHaveBeenCalled();
    open();
    await wait();
    expect(state().saved).toEqual(version1);
  },
);

test('a failed write is reported, and made good by the next try', async () => {
  const storage = memoryStorage();
  const {state, dispatch, open} = await opened(storage);
  storage.setItem.mockRejectedValueOnce(new Error('Disk full'));
  dispatch(changes.runLeftOut(['a']));
  await wait();
  expect(state().status.storage).toBe('writeFailed');
  await open();
  expect(state().status.storage).toBe('ready');
  expect(JSON.parse(storage.items.saved).leftOut).toEqual(['a']);
});
