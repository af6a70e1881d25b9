import { act, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { createWeightFixture } from "../support/fixtures";
import {
  advanceClockTo,
  getControl,
  launchApp,
  listTexts,
  openSetting,
  openTab,
  pressControl,
  queryControl,
  relaunchApp,
  renderApp,
  runAndSettle,
} from "../support/renderApp";
import { createTestServices } from "../support/testServices";

const OLD_WEIGHT_DATA = { weights: [createWeightFixture("2026-06-01", 99)] };

const openPaywall = async (mode = "success", options = {}) => {
  const app = await renderApp(options);
  app.billing.mode = mode;
  await openSetting("Weekmark Plus");
  return app;
};

const advanceTime = (durationMs) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

const isPlusCached = (app) =>
  app.connection.selectRows("SELECT plusActive FROM entitlement")[0]
    .plusActive === 1;

test("shows three offers with store prices, the trial and the renewal terms", async () => {
  await openPaywall();

  expect(listTexts()).toEqual(
    expect.arrayContaining([
      "$19.99 a year",
      "$2.99 a month",
      "$39.99",
      "7-day free trial",
      expect.stringMatching(
        /^Free for 7 days, then \$19.99 a year. Renews automatically/,
      ),
    ]),
  );
});

test("prices follow the numeral setting", async () => {
  await openPaywall("success", {
    data: { preferences: { numerals: "arabicIndic" } },
  });

  expect(listTexts()).toContain("$١٩.٩٩ a year");
});

test("shows no trial text to a user who is not eligible", async () => {
  const app = await renderApp({ plan: "annual" });
  await runAndSettle(() => app.billing.refundPurchases());
  await openSetting("Weekmark Plus");

  expect(getControl("Purchase")).toBeOnTheScreen();
  expect(screen.queryByText(/free trial|Free for/)).toBeNull();
});

test("Terms opens Apple's standard licence agreement", async () => {
  const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await openPaywall();
  await pressControl("Terms");

  expect(openURL).toHaveBeenCalledWith(
    "https://www.apple.com/legal/internet-services/itunes/dev/stdeula/",
  );
});

test("Privacy opens the statement in the app", async () => {
  await openPaywall();
  await pressControl("Privacy");

  expect(screen.getByText("Your data stays on this phone")).toBeOnTheScreen();
});

test("a purchase continues to Export when that was being opened", async () => {
  await renderApp();
  await openSetting("Export");
  await pressControl("Start free trial");

  expect(screen.getByRole("header", { name: "Export" })).toBeOnTheScreen();
});

describe("loading offers", () => {
  test("times out after 10 seconds, and Retry loads them", async () => {
    const app = await openPaywall("slow");
    expect(screen.getByRole("progressbar")).toHaveAccessibleName(
      "Loading prices…",
    );
    await advanceTime(10_000);
    app.billing.mode = "success";
    await pressControl("Retry");

    expect(screen.getByText("$39.99")).toBeOnTheScreen();
  });

  test.each([
    ["offline", "You're offline"],
    ["unavailable", "Plus isn't available on this phone"],
  ])(
    "from a store that is %s says so, and offers no purchase",
    async (mode, expectedText) => {
      await openPaywall(mode);

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
      expect(queryControl(/Purchase|Start free trial/)).toBeNull();
    },
  );
});

describe("a purchase", () => {
  test("has no timeout while the store's sheet is open", async () => {
    const app = await openPaywall();
    app.billing.mode = "slow";
    await pressControl("Start free trial");
    await advanceTime(14_000);
    expect(getControl("Waiting for the store…")).toBeBusy();
    await advanceTime(1000);

    expect(isPlusCached(app)).toBe(true);
  });

  test("that is cancelled shows no error", async () => {
    await openPaywall("cancelled");
    await pressControl("Start free trial");

    expect(getControl("Start free trial")).toBeOnTheScreen();
    expect(screen.queryByRole("alert")).toBeNull();
  });

  test("that fails shows an error and unlocks nothing", async () => {
    const app = await openPaywall("failure");
    await pressControl("Start free trial");

    expect(screen.getByRole("alert")).toHaveTextContent(
      "The store couldn't complete this. Please try again.",
    );
    expect(isPlusCached(app)).toBe(false);
  });

  test("that is pending unlocks only when the store confirms it", async () => {
    const app = await openPaywall("pending");
    await pressControl("Start free trial");
    expect(screen.getByText("Your purchase is pending")).toBeOnTheScreen();
    await runAndSettle(() => app.billing.approvePendingPurchase());

    expect(getControl("Weekmark Plus")).toHaveAccessibleName(
      "Weekmark Plus, Your annual plan is active",
    );
  });
});

describe("restoring purchases", () => {
  test("says so when there is none", async () => {
    await openPaywall();
    await pressControl("Restore");

    expect(screen.getByRole("alert")).toHaveTextContent(
      "No purchase was found to restore.",
    );
  });

  test("from Settings unlocks an earlier purchase", async () => {
    const services = await createTestServices({ plan: "lifetime" });
    services.billing.isAccountSynced = false;
    await launchApp(services);
    expect(isPlusCached(services)).toBe(false);
    await openSetting("Restore purchases");

    expect(getControl("Weekmark Plus")).toHaveAccessibleName(
      "Weekmark Plus, You have Plus for life",
    );
  });
});

describe("an active plan", () => {
  const openHistoryWithPlan = async (plan) => {
    const app = await renderApp({ plan, data: OLD_WEIGHT_DATA });
    await openTab("History");
    expect(screen.getByText("99.0 kg")).toBeOnTheScreen();
    return app;
  };

  test("links to managing the subscription", async () => {
    const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    await openPaywall("success", { plan: "monthly" });
    await pressControl("Manage subscription");

    expect(openURL).toHaveBeenCalledWith(
      "https://apps.apple.com/account/subscriptions",
    );
  });

  test("expires while the app is open and offline", async () => {
    const app = await openHistoryWithPlan("monthly");
    app.billing.mode = "offline";
    await advanceClockTo("2027-02-10T10:01Z");

    expect(screen.getByText("1 older entry")).toBeOnTheScreen();
  });

  test("ends on a refund", async () => {
    const app = await openHistoryWithPlan("lifetime");
    await runAndSettle(() => app.billing.refundPurchases());

    expect(screen.getByText("1 older entry")).toBeOnTheScreen();
  });

  test("is honoured at launch without waiting for a slow store", async () => {
    const app = await openHistoryWithPlan("monthly");
    app.billing.mode = "slow";
    await relaunchApp(app);
    await openTab("History");

    expect(screen.getByText("99.0 kg")).toBeOnTheScreen();
  });
});
