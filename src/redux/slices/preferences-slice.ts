import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type ThemePreference = 'dark' | 'light' | 'system';

export interface Preferences {
  theme: ThemePreference;
  /** A BCP 47 tag, or null to follow the device. */
  language: string | null;
  /** Null uses the name that the platform reports. */
  deviceName: string | null;
}

const initialState: Preferences = {
  theme: 'dark',
  language: null,
  deviceName: null,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    updatePreferences(state, action: PayloadAction<Partial<Preferences>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { updatePreferences } = preferencesSlice.actions;
