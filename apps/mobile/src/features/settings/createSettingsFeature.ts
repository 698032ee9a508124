import { UNIT_SYSTEMS, type UnitSystem } from '@downwind/core';
import { PROFILES, type Profile } from '@downwind/routing/route';
import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../../services/Services';
import { createStoredValue } from '../storedValue';

export const EXTERNAL_APPS = ['system', 'google'] as const;
export type ExternalApp = (typeof EXTERNAL_APPS)[number];

export interface Settings {
  units: UnitSystem;
  defaultProfile: Profile;
  externalApp: ExternalApp;
  voice: boolean;
}

export interface SettingsState extends Settings {
  /** The settings apply, but will be lost at the next launch. */
  hasSaveFailed: boolean;
}

export interface SettingsFeature {
  store: StoreApi<SettingsState>;
  restore(): Promise<void>;
  updateSettings(changes: Partial<Settings>): void;
}

const DEFAULT_SETTINGS: Settings = {
  units: 'metric',
  defaultProfile: 'firm',
  externalApp: 'system',
  voice: true,
};

const storedSettingsSchema = v.object({
  formatVersion: v.literal(1),
  settings: v.object({
    units: v.picklist(UNIT_SYSTEMS),
    defaultProfile: v.picklist(PROFILES),
    externalApp: v.picklist(EXTERNAL_APPS),
    voice: v.boolean(),
  }),
});

export function createSettingsFeature({
  storage,
  logError,
}: Pick<Services, 'storage' | 'logError'>): SettingsFeature {
  const store = createStore<SettingsState>(() => ({ ...DEFAULT_SETTINGS, hasSaveFailed: false }));
  const storedSettings = createStoredValue(storage, 'settings', storedSettingsSchema);

  async function saveSettings(): Promise<void> {
    const { hasSaveFailed, ...settings } = store.getState();
    try {
      await storedSettings.write({ formatVersion: 1, settings });
      store.setState({ hasSaveFailed: false });
    } catch (error) {
      logError(error);
      store.setState({ hasSaveFailed: true });
    }
  }

  return {
    store,
    async restore() {
      const stored = await storedSettings.read();
      if (stored) store.setState(stored.settings);
    },
    updateSettings(changes) {
      store.setState(changes);
      void saveSettings();
    },
  };
}
