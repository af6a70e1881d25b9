import { PRODUCT_IDS } from "../../constants/billing";
import type { AppServices } from "../../services/AppServices";
import type { WidgetSnapshot } from "../../services/widgets/widgetSnapshot";
import { FakeBillingService } from "../fakes/FakeBillingService";
import {
  InMemoryReminderScheduler,
  type PendingReminder,
} from "../fakes/InMemoryReminderScheduler";
import { InMemoryWidgetService } from "../fakes/InMemoryWidgetService";
import { createFixture, PLUS_FIXTURE_NAMES } from "../fixtures/fixtures";
import { openBrowserDatabase, type Seed } from "./browserDatabase";
import { createBrowserDeviceService } from "./browserDeviceService";
import { createBrowserFileService } from "./browserFileService";
import { consumeParameters } from "./parameters";

declare global {
  var devInspector: {
    getPendingReminders: () => PendingReminder[];
    getWidgetSnapshot: () => WidgetSnapshot | null;
    approvePendingPurchase: () => void;
    setBillingMode: (mode: FakeBillingService["mode"]) => void;
  };
}

const PROMPTED_KEY = "fakeReminders.hasPrompted";

/** Remembers over reloads that the system prompt was answered. */
class BrowserReminderScheduler extends InMemoryReminderScheduler {
  override async requestPermission(): Promise<void> {
    localStorage.setItem(PROMPTED_KEY, "true");
    await super.requestPermission();
  }
}

export const createBrowserServices = (): AppServices => {
  const parameters = consumeParameters();
  const { fixture, fault } = parameters;
  const device = createBrowserDeviceService(parameters.textScale);
  const billing = new FakeBillingService(localStorage);
  const reminders = new BrowserReminderScheduler();
  const widgets = new InMemoryWidgetService();

  let seed: Seed | null = null;
  if (fixture) {
    billing.clearPurchases();
    localStorage.setItem(PROMPTED_KEY, String(fixture !== "empty"));
    seed = {
      data: createFixture(
        fixture,
        device.getNow(),
        device.getSettings(),
        parameters.seed,
      ),
      purchases: PLUS_FIXTURE_NAMES.includes(fixture)
        ? [billing.addPurchase(PRODUCT_IDS.annual)]
        : [],
    };
  }

  billing.mode = parameters.billing;
  reminders.promptAnswer = parameters.permission;
  if (localStorage.getItem(PROMPTED_KEY) === "true")
    reminders.permission = parameters.permission;

  globalThis.devInspector = {
    getPendingReminders: () => reminders.pendingReminders,
    getWidgetSnapshot: () => widgets.snapshot,
    approvePendingPurchase: () => billing.approvePendingPurchase(),
    setBillingMode: (mode) => {
      billing.mode = mode;
    },
  };

  return {
    device,
    billing,
    reminders,
    widgets,
    files: createBrowserFileService(fault),
    openDatabase: () => openBrowserDatabase(seed, fault),
  };
};
