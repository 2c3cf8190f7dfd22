import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LanguageSetting } from '@/utils/locale';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

interface SettingsState {
  appearance: (typeof APPEARANCES)[number];
  language: LanguageSetting;
  /** The store that Today's Attendance and the Clock Station show. */
  selectedStoreId: string | null;
}

const initialState: SettingsState = {
  appearance: 'system',
  language: 'system',
  selectedStoreId: null,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<SettingsState>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
