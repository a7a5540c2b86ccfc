import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Connection } from '../types/model';

/** A copy of what the database holds, changed only after a save has succeeded. */
const connections = createSlice({
  name: 'connections',
  initialState: [] as Connection[],
  reducers: {
    connectionsLoaded: (_, { payload }: PayloadAction<Connection[]>) => payload,
    connectionSaved(
      state,
      { payload }: PayloadAction<{ connection: Connection; previous: Connection | undefined }>,
    ) {
      const index = state.findIndex(({ id }) => id === payload.connection.id);
      state[index < 0 ? state.length : index] = payload.connection;
    },
    connectionRemoved: (state, { payload }: PayloadAction<string>) =>
      state.filter(({ id }) => id !== payload),
  },
});

export const { connectionsLoaded, connectionSaved, connectionRemoved } = connections.actions;
export const connectionsReducer = connections.reducer;
