import type {UnknownAction} from '@reduxjs/toolkit';
import Toast from 'react-native-toast-message';
import {useSelector} from 'react-redux';
import {currentTexts} from '../i18n/texts';
import type {CountedRun} from '../models/history';
import {idsOf} from '../stats/counting/leftOut';
import type {AppState} from '../store/createStore';
import {changes} from '../store/savedSlice';
import {isLoaded} from '../store/statusSlice';
import {useRuntime} from './runtime';

export const useAppState = useSelector.withTypes<AppState>();

/** Makes a change to what is saved. Where that is not possible, it says so and gives false. */
export function useChange(): (change: UnknownAction) => boolean {
  const {store} = useRuntime();
  return change => {
    const possible = isLoaded(store.getState().status.storage);
    if (possible) {
      store.dispatch(change);
    } else {
      Toast.show({
        type: 'error',
        text1: currentTexts().t('health.storage.refused'),
      });
    }
    return possible;
  };
}

export function useStorageState() {
  const change = useChange();
  return {
    status: useAppState(state => state.status.storage),
    loaded: useAppState(state => isLoaded(state.status.storage)),
    damaged: useAppState(state => state.saved.damageToReport),
    acknowledgeDamage: () => change(changes.damageAcknowledged()),
  };
}

export function useLeavingOut() {
  const change = useChange();
  return {
    leaveOut: (run: CountedRun) => change(changes.runLeftOut(idsOf(run))),
    takeBack: (run: CountedRun) => change(changes.runTakenBack(idsOf(run))),
  };
}
