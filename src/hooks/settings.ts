import type {Settings} from '../models/stored';
import {changes} from '../store/savedSlice';
import {statusChanged} from '../store/statusSlice';
import {useRuntime} from './runtime';
import {useAppState, useChange} from './saved';

export function useSettings() {
  const {store, services} = useRuntime();
  const change = useChange();
  const update = (settings: Partial<Settings>) =>
    change(changes.settingsChanged(settings));

  async function switchReminders(on: boolean) {
    const permitted =
      on && (await services.reminders.requestPermission().catch(() => false));
    store.dispatch(statusChanged({remindersDenied: on && !permitted}));
    update({remindersOn: permitted});
  }

  return {
    settings: useAppState(state => state.saved.settings),
    remindersDenied: useAppState(state => state.status.remindersDenied),
    update,
    switchReminders,
  };
}
