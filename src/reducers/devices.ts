import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Device } from '../types/model';

/** A copy of what the database holds, changed only after a save has succeeded. */
const devices = createSlice({
  name: 'devices',
  initialState: [] as Device[],
  reducers: {
    devicesLoaded: (_, { payload }: PayloadAction<Device[]>) => payload,
    deviceSaved(state, { payload }: PayloadAction<{ device: Device; previous: Device | undefined }>) {
      const index = state.findIndex(({ id }) => id === payload.device.id);
      state[index < 0 ? state.length : index] = payload.device;
    },
    deviceRemoved: (state, { payload }: PayloadAction<string>) => state.filter(({ id }) => id !== payload),
  },
});

export const { devicesLoaded, deviceSaved, deviceRemoved } = devices.actions;
export const devicesReducer = devices.reducer;
