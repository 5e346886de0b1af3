import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export type StorageStatus = 'loading' | 'ready' | 'loadFailed' | 'writeFailed';

/** What the user must be told, for this launch only. */
interface Status {
  storage: StorageStatus;
  remindersDenied: boolean;
}

const initialState: Status = {storage: 'loading', remindersDenied: false};

export const statusSlice = createSlice({
  name: 'status',
  initialState,
  reducers: {
    statusChanged(status, {payload}: PayloadAction<Partial<Status>>) {
      Object.assign(status, payload);
    },
  },
});

export const {statusChanged} = statusSlice.actions;

export const isLoaded = (status: StorageStatus) =>
  status === 'ready' || status === 'writeFailed';
