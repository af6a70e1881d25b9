import { MINUTE_MS } from "../constants/units";
import { getActivePlan } from "../domain/entitlement";
import { createTaskQueue } from "../utils/taskQueue";
import type { Stores } from "./createStores";
import { selectWidgetSnapshot } from "./selectors";

type Unsubscribe = () => void;

/** Refreshes the device store at the start of each minute. */
const startClock = ({ deviceStore }: Stores): Unsubscribe => {
  let timer: ReturnType<typeof setTimeout>;
  const handleTick = (): void => {
    const { now } = deviceStore.getState().refresh();
    timer = setTimeout(handleTick, MINUTE_MS - (now % MINUTE_MS));
  };
  handleTick();
  return () => clearTimeout(timer);
};

/**
 * Keeps the clock, the entitlement, the reminder and the widgets current: at launch, on foreground
 * and after each change. It must start after the stored data has loaded. A failure here never
 * reaches the action that caused the change.
 */
export const startSync = (stores: Stores): Unsubscribe => {
  const {
    services,
    deviceStore,
    routineStore,
    entryStore,
    localizationStore,
    entitlementStore,
    reminderStore,
  } = stores;
  const enqueueWidgetUpdate = createTaskQueue();
  let isSyncRequested = false;

  // Deferred by a microtask, so that an action that sets several stores causes one sync.
  const requestSync = async (): Promise<void> => {
    if (isSyncRequested) return;
    isSyncRequested = true;
    await Promise.resolve();
    isSyncRequested = false;
    await Promise.allSettled([
      reminderStore.getState().syncReminder(),
      enqueueWidgetUpdate(() =>
        services.widgets.publish(selectWidgetSnapshot(stores)),
      ),
    ]);
  };

  const { refreshEntitlement } = entitlementStore.getState();

  const handleForeground = (): void => {
    deviceStore.getState().refresh();
    void requestSync();
    void refreshEntitlement();
  };

  const subscriptions = [
    routineStore.subscribe(requestSync),
    entryStore.subscribe(requestSync),
    localizationStore.subscribe(requestSync),
    entitlementStore.subscribe(requestSync),
    deviceStore.subscribe((current, previous) => {
      if (current.settings.timeZone !== previous.settings.timeZone)
        void requestSync();
      const { entitlement } = entitlementStore.getState();
      const hasExpired =
        getActivePlan(entitlement, previous.now) !==
        getActivePlan(entitlement, current.now);
      if (hasExpired) void refreshEntitlement();
    }),
    services.billing.addUpdateListener(refreshEntitlement),
    services.device.addForegroundListener(handleForeground),
    startClock(stores),
  ];

  // The share sheet deletes nothing, so the previous run's exports are removed here.
  void Promise.allSettled([services.files.deleteTemporaryFiles()]);
  handleForeground();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
};
