import { createStore, type StoreApi } from "zustand";
import { shallow } from "zustand/shallow";
import { resolveDisplaySettings } from "../domain/preferences";
import type { DisplaySettings } from "../types/preferences";
import { createLocalization, type Localization } from "../utils/localization";
import type { DeviceState } from "./deviceStore";
import type { PreferenceState } from "./preferenceStore";

type Dependencies = {
  deviceStore: StoreApi<DeviceState>;
  preferenceStore: StoreApi<PreferenceState>;
};

/** Derived from the preferences and the device; rebuilt only when the resolved settings change. */
export const createLocalizationStore = ({
  deviceStore,
  preferenceStore,
}: Dependencies): StoreApi<Localization> => {
  const resolveSettings = (): DisplaySettings => {
    const { settings, today } = deviceStore.getState();
    return resolveDisplaySettings(
      preferenceStore.getState().preferences,
      settings,
      today,
    );
  };
  const store = createStore<Localization>(() =>
    createLocalization(resolveSettings()),
  );

  const updateLocalization = (): void => {
    const settings = resolveSettings();
    if (!shallow(settings, store.getState().settings))
      store.setState(createLocalization(settings));
  };
  deviceStore.subscribe(updateLocalization);
  preferenceStore.subscribe(updateLocalization);
  return store;
};
