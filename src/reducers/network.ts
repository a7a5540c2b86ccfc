import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface NetworkState {
  /** There is no local network, and the user has not chosen to try anyway. */
  offline: boolean;
  address: string | null;
}

const network = createSlice({
  name: 'network',
  initialState: { offline: false, address: null } as NetworkState,
  reducers: {
    networkChanged(state, { payload }: PayloadAction<NetworkState>) {
      Object.assign(state, payload);
    },
  },
});

export const { networkChanged } = network.actions;
export const networkReducer = network.reducer;
