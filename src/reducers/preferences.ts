import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** A choice that is remembered across restarts. Its name is stored, so a new shape needs a new name. */
export interface Preference<Value> {
  /** Parts are joined by colons. If one is a connection's id, the choice is erased with that connection. */
  name: string;
  initial: Value;
}

export type Preferences = Record<string, unknown>;

const preferences = createSlice({
  name: 'preferences',
  initialState: {} as Preferences,
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<Preferences>) => ({ ...state, ...payload }),
  },
});

export const { preferencesChanged } = preferences.actions;
export const preferencesReducer = preferences.reducer;

export function selectPreference<Value>(
  state: { preferences: Preferences },
  { name, initial }: Preference<Value>,
): Value {
  return (state.preferences[name] as Value | undefined) ?? initial;
}
