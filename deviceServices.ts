import { openDeviceConnection } from "./database/deviceConnection";
import { getStoreBillingModule } from "./modules/store-billing";
import type { AppServices } from "./services/AppServices";
import { createStoreKitBillingService } from "./services/billing/storeKitBillingService";
import { createExpoDeviceService } from "./services/device/expoDeviceService";
import { createExpoFileService } from "./services/files/expoFileService";
import { createExpoReminderScheduler } from "./services/reminders/expoReminderScheduler";
import { createAppGroupWidgetService } from "./services/widgets/appGroupWidgetService";

/** The real adapters. Only the two entry points call this. */
export const createDeviceServices = (): AppServices => {
  const device = createExpoDeviceService();
  return {
    device,
    openDatabase: openDeviceConnection,
    reminders: createExpoReminderScheduler(device.getNow),
    billing: createStoreKitBillingService(getStoreBillingModule()),
    widgets: createAppGroupWidgetService(),
    files: createExpoFileService(),
  };
};
