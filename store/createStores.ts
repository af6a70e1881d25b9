import { Database } from "../database/Database";
import type { AppServices } from "../services/AppServices";
import { createDataStore } from "./dataStore";
import { createDeviceStore } from "./deviceStore";
import { createEntitlementStore } from "./entitlementStore";
import { createEntryReader } from "./entryReader";
import { createEntryStore } from "./entryStore";
import { createFileActions } from "./fileActions";
import { createLocalizationStore } from "./localizationStore";
import { createPreferenceStore } from "./preferenceStore";
import { createReminderStore } from "./reminderStore";
import { createRoutineStore } from "./routineStore";
import { createToastStore } from "./toastStore";

export type Stores = ReturnType<typeof createStores>;

export const createStores = (services: AppServices) => {
  const database = new Database(services.openDatabase);
  const deviceStore = createDeviceStore(services.device);
  const base = { ...services, database, deviceStore };

  const preferenceStore = createPreferenceStore(base);
  const localizationStore = createLocalizationStore({
    deviceStore,
    preferenceStore,
  });
  const routineStore = createRoutineStore(base);
  const entryStore = createEntryStore({ ...base, routineStore });
  const entitlementStore = createEntitlementStore(base);
  const stores = {
    deviceStore,
    preferenceStore,
    localizationStore,
    routineStore,
    entryStore,
    entitlementStore,
  };

  return {
    ...stores,
    services,
    dataStore: createDataStore({ ...base, ...stores }),
    reminderStore: createReminderStore({ ...base, ...stores }),
    toastStore: createToastStore(),
    entryReader: createEntryReader(database),
    fileActions: createFileActions({ ...base, localizationStore }),
  };
};
