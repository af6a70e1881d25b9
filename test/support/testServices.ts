import { PRODUCT_IDS } from "../../constants/billing";
import { Database } from "../../database/Database";
import { replaceUserData } from "../../database/userData";
import { FakeBillingService } from "../../dev/fakes/FakeBillingService";
import { InMemoryWidgetService } from "../../dev/fakes/InMemoryWidgetService";
import { createStores } from "../../store/createStores";
import { startSync } from "../../store/sync";
import { FakeDeviceService } from "../fakes/FakeDeviceService";
import { FakeFileService } from "../fakes/FakeFileService";
import { FakeReminderScheduler } from "../fakes/FakeReminderScheduler";
import { SqlJsConnection } from "../fakes/SqlJsConnection";
import { createUserDataFixture, DEVICE_SETTINGS, NOW } from "./fixtures";

export const createSeededConnection = async (data) => {
  const connection = await SqlJsConnection.open();
  const database = new Database(async () => connection);
  await database.open();
  await database.write(() => replaceUserData(connection, data));
  return connection;
};

/**
 * Starts the fake clock at `now` and builds the services. `data` overrides parts of the default
 * user data; `isFreshInstall` leaves the database empty and the permission undetermined.
 */
export const createTestServices = async ({
  now = NOW,
  data,
  isFreshInstall = false,
  settings,
  permission = "granted",
  plan,
} = {}) => {
  const connection = await (isFreshInstall
    ? SqlJsConnection.open()
    : createSeededConnection(createUserDataFixture(data)));
  jest.useFakeTimers({ now: new Date(now) });

  const device = new FakeDeviceService();
  device.settings = { ...DEVICE_SETTINGS, ...settings };

  const reminders = new FakeReminderScheduler();
  reminders.promptAnswer = permission;
  reminders.permission = isFreshInstall ? "undetermined" : permission;

  const storedValues = new Map();
  const billing = new FakeBillingService({
    getItem: (key) => storedValues.get(key),
    setItem: (key, value) => storedValues.set(key, value),
  });
  if (plan) billing.addPurchase(PRODUCT_IDS[plan]);

  return {
    connection,
    openDatabase: async () => connection,
    device,
    reminders,
    billing,
    widgets: new InMemoryWidgetService(),
    files: new FakeFileService(),
  };
};

export const flushTasks = () => jest.advanceTimersByTimeAsync(0);

/** Launches the stores and the sync without any screen. */
export const startStores = async (options) => {
  const services = await createTestServices(options);
  const stores = createStores(services);
  await stores.dataStore.getState().loadData();
  startSync(stores);
  await flushTasks();
  return { ...services, ...stores };
};
