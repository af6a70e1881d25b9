import { createStore, type StoreApi } from "zustand";
import type { Database } from "../database/Database";
import {
  getPreferences,
  savePreferences,
} from "../database/preferenceRepository";
import { createDefaultPreferences } from "../domain/preferences";
import type { Preferences } from "../types/preferences";
import type { SqlConnection } from "../types/sql";
import type { DeviceState } from "./deviceStore";

export type PreferenceState = {
  preferences: Preferences;
  updatePreferences: (changes: Partial<Preferences>) => Promise<void>;
};

type Dependencies = { database: Database; deviceStore: StoreApi<DeviceState> };

/** The table is empty until onboarding finishes. */
export const readPreferences = async (
  connection: SqlConnection,
  regionCode: string | null,
): Promise<Preferences> =>
  (await getPreferences(connection)) ?? createDefaultPreferences(regionCode);

export const createPreferenceStore = ({
  database,
  deviceStore,
}: Dependencies): StoreApi<PreferenceState> =>
  createStore<PreferenceState>((set) => ({
    preferences: createDefaultPreferences(
      deviceStore.getState().settings.regionCode,
    ),
    updatePreferences: async (changes) => {
      const preferences = await database.write(async (connection) => {
        const updated = {
          ...(await readPreferences(
            connection,
            deviceStore.getState().settings.regionCode,
          )),
          ...changes,
        };
        await savePreferences(connection, updated);
        return updated;
      });
      set({ preferences });
    },
  }));
