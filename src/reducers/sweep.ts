import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** How far the erasing of deleted logs has come, or why it stopped. Null when none is left. */
export type Sweep = { percent: number } | { failure: string } | null;

const sweep = createSlice({
  name: 'sweep',
  initialState: null as Sweep,
  reducers: { sweepChanged: (_, { payload }: PayloadAction<Sweep>) => payload },
});

export const { sweepChanged } = sweep.actions;
export const sweepReducer = sweep.reducer;
