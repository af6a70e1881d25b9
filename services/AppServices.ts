import type { SqlConnection } from "../types/sql";
import type { BillingService } from "./billing/BillingService";
import type { DeviceService } from "./device/DeviceService";
import type { FileService } from "./files/FileService";
import type { ReminderScheduler } from "./reminders/ReminderScheduler";
import type { WidgetService } from "./widgets/WidgetService";

/** Everything that the app needs from the platform. An entry point builds one and passes it to App. */
export type AppServices = {
  openDatabase: () => Promise<SqlConnection>;
  device: DeviceService;
  reminders: ReminderScheduler;
  billing: BillingService;
  widgets: WidgetService;
  files: FileService;
};
