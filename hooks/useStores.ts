import { createContext, useContext } from "react";
import { type StoreApi, useStore } from "zustand";
import type { Stores } from "../store/createStores";

export const StoresContext = createContext<Stores | null>(null);

export const useStores = (): Stores => {
  const stores = useContext(StoresContext);
  if (stores === null)
    throw new Error("useStores requires a StoresContext provider");
  return stores;
};

const createStoreHook = <State>(
  selectStore: (stores: Stores) => StoreApi<State>,
) =>
  function useSelectedState<Slice>(selector: (state: State) => Slice): Slice {
    return useStore(selectStore(useStores()), selector);
  };

export const useDataStore = createStoreHook((stores) => stores.dataStore);
export const useDeviceStore = createStoreHook((stores) => stores.deviceStore);
export const useEntitlementStore = createStoreHook(
  (stores) => stores.entitlementStore,
);
export const useEntryStore = createStoreHook((stores) => stores.entryStore);
export const useLocalizationStore = createStoreHook(
  (stores) => stores.localizationStore,
);
export const usePreferenceStore = createStoreHook(
  (stores) => stores.preferenceStore,
);
export const useReminderStore = createStoreHook(
  (stores) => stores.reminderStore,
);
export const useRoutineStore = createStoreHook((stores) => stores.routineStore);
export const useToastStore = createStoreHook((stores) => stores.toastStore);
