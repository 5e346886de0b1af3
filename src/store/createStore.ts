import {configureStore, type Middleware} from '@reduxjs/toolkit';
import {persistReducer, persistStore, type Persistor} from 'redux-persist';
import type {KeyValueStorage} from '../lib/Services';
import {withTimeout} from '../lib/withTimeout';
import {NOTHING_SAVED, savedSlice, type Saved} from './savedSlice';
import {
  isLoaded,
  statusChanged,
  statusSlice,
  type StorageStatus,
} from './statusSlice';
import {FORMAT_VERSION, decodeStored} from './storedFormat';

const KEY = 'saved';
const PATIENCE_MS = 5000;

export interface AppState {
  saved: Saved;
  status: ReturnType<typeof statusSlice.reducer>;
}

/** A change made before loading would be lost, or would replace what is stored. */
const refuseChangesUntilLoaded: Middleware<object, AppState> =
  store => next => action =>
    (action as {type: string}).type.startsWith(`${savedSlice.name}/`) &&
    !isLoaded(store.getState().status.storage)
      ? undefined
      : next(action);

async function readSaved(storage: KeyValueStorage): Promise<Saved> {
  const text = await storage.getItem(KEY);
  if (text === null) {
    return NOTHING_SAVED;
  }
  const {saved, damaged} = decodeStored(text);
  if (damaged) {
    await storage.setItem(`${KEY}.unreadable.${Date.now()}`, text);
  }
  return saved;
}

export function createStore(storage: KeyValueStorage) {
  let loaded = NOTHING_SAVED;
  let persistor: Persistor | undefined;
  let loading: Promise<void> | undefined;
  let lastWrite = Promise.resolve();

  const setStatus = (status: StorageStatus) =>
    void store.dispatch(statusChanged({storage: status}));
  const status = () => store.getState().status.storage;

  /** Writes go one at a time, and each writes the newest state. */
  function write(): Promise<void> {
    lastWrite = lastWrite
      .then(() => {
        const text = JSON.stringify(store.getState().saved);
        return withTimeout(storage.setItem(KEY, text), PATIENCE_MS);
      })
      .then(
        () => setStatus('ready'),
        () => setStatus('writeFailed'),
      );
    return lastWrite;
  }

  const persisted = persistReducer<Saved>(
    {
      key: KEY,
      version: FORMAT_VERSION,
      timeout: 0,
      serialize: false,
      storage: {setItem: write, getItem: () => null, removeItem: () => null},
      // redux-persist would answer a failed read by writing the defaults, so it
      // starts only after a good one.
      getStoredState: async () => ({
        ...loaded,
        _persist: {version: FORMAT_VERSION, rehydrated: true},
      }),
    },
    savedSlice.reducer,
  );

  const store = configureStore({
    reducer: {saved: persisted, status: statusSlice.reducer},
    middleware: defaults =>
      defaults({serializableCheck: false, immutableCheck: false}).concat(
        refuseChangesUntilLoaded,
      ),
  });

  async function load() {
    try {
      loaded = await withTimeout(readSaved(storage), PATIENCE_MS);
      await new Promise<void>(resolve => {
        persistor = persistStore(store, null, resolve);
      });
      setStatus('ready');
    } catch {
      setStatus('loadFailed');
      loading = undefined;
    }
  }

  return {
    store,
    /** Loads, or repeats whichever of loading and writing last failed. */
    open: () => (status() === 'writeFailed' ? write() : (loading ??= load())),
    /** Whether everything changed so far has reached the disk. */
    async flush() {
      await persistor?.flush();
      await lastWrite;
      return status() === 'ready';
    },
  };
}

export type SavedData = ReturnType<typeof createStore>;
