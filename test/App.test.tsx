import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { createInjectionFixture } from "./support/fixtures";
import {
  launchApp,
  openTab,
  pressControl,
  renderApp,
  runAndSettle,
} from "./support/renderApp";
import { createTestServices } from "./support/testServices";

const getScreenTitle = () => screen.getAllByRole("header")[0].props.children;

describe("startup failures", () => {
  test("a database that cannot be opened shows the error screen", async () => {
    const services = await createTestServices();
    await launchApp({
      ...services,
      openDatabase: () => Promise.reject(new Error("Injected failure")),
    });

    expect(getScreenTitle()).toBe("Couldn't open your records");
    expect(services.device.isSplashVisible).toBe(false);
  });

  test("a failed migration shows the error screen, not onboarding", async () => {
    const services = await createTestServices({ isFreshInstall: true });
    services.connection.shouldFail = (sql) => sql.includes("CREATE TABLE");
    await launchApp(services);

    expect(getScreenTitle()).toBe("Couldn't open your records");
  });

  test("Retry opens the data once the failure has passed", async () => {
    const services = await createTestServices();
    services.connection.shouldFail = () => true;
    await launchApp(services);
    services.connection.shouldFail = () => false;
    await pressControl("Retry");

    expect(getScreenTitle()).toBe("Today");
  });

  test("a newer schema asks for an update, and erases nothing", async () => {
    const services = await createTestServices();
    await services.connection.execAsync("PRAGMA user_version = 99");
    const tablesBefore = services.connection.dumpUserTables();
    await launchApp(services);

    expect(getScreenTitle()).toBe("Update Weekmark");
    expect(services.connection.dumpUserTables()).toEqual(tablesBefore);
  });

  test("the pending reminder is left alone", async () => {
    const services = await createTestServices();
    services.connection.shouldFail = () => true;
    await launchApp(services);

    expect(services.reminders.calls).toEqual([]);
  });
});

test("a render error shows the error screen, and Retry returns to Today", async () => {
  const consoleError = jest
    .spyOn(console, "error")
    .mockImplementation(() => {});
  const app = await renderApp();
  const { getNow } = app.device;
  app.device.getNow = () => {
    throw new Error("Injected failure");
  };
  await pressControl("Log shot");
  expect(getScreenTitle()).toBe("Something went wrong");
  app.device.getNow = getNow;
  await pressControl("Retry");

  expect(getScreenTitle()).toBe("Today");
  consoleError.mockRestore();
});

describe("a tap on the reminder", () => {
  const launchFromTap = async (options) => {
    const services = await createTestServices(options);
    services.reminders.tapReminder();
    return launchApp(services);
  };

  test.each(["2027-01-13T08:00Z", "2027-01-15T12:00Z"])(
    "from a cold start at %s opens Log Shot",
    async (now) => {
      await launchFromTap({ now });

      expect(getScreenTitle()).toBe("Log shot");
    },
  );

  test("never logs a shot by itself", async () => {
    const app = await launchFromTap({ now: "2027-01-13T08:00Z" });

    expect(app.connection.dumpUserTables().injections).toEqual([]);
  });

  test("replaces a Log Shot form that was left open on an earlier day", async () => {
    const app = await renderApp();
    await pressControl("Log shot");
    jest.setSystemTime(Date.parse("2027-01-13T08:00Z"));
    await runAndSettle(() => app.reminders.tapReminder());

    expect(screen.getByText("Today, 13 Jan")).toBeOnTheScreen();
  });

  test("opens Today when the shot is already logged", async () => {
    const app = await renderApp({
      now: "2027-01-13T08:00Z",
      data: { injections: [createInjectionFixture("2027-01-13T07:55Z")] },
    });
    await openTab("Settings");
    await runAndSettle(() => app.reminders.tapReminder());

    expect(getScreenTitle()).toBe("Today");
  });
});

test.each([
  ["weekmark://today", {}, "Today"],
  ["weekmark://plus", {}, "Weekmark Plus"],
  ["weekmark://setup", {}, "Today"],
  ["weekmark://setup", { isFreshInstall: true }, "What do you take?"],
  [
    "weekmark://setup",
    { data: { medicines: [], schedule: null } },
    "What do you take?",
  ],
  ["weekmark://unknown", {}, "Today"],
])(
  "the widget link %s with %j opens %s",
  async (url, options, expectedTitle) => {
    jest.spyOn(Linking, "getInitialURL").mockResolvedValueOnce(url);
    await renderApp(options);

    expect(getScreenTitle()).toBe(expectedTitle);
  },
);
