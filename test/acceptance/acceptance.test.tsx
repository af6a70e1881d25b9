import { screen } from "@testing-library/react-native";
import { removeIsolates } from "../../utils/numberFormat";
import {
  createInjectionFixture,
  createWeightFixture,
} from "../support/fixtures";
import {
  advanceClockTo,
  chooseOption,
  completeOnboarding,
  getControl,
  listTexts,
  openSetting,
  openTab,
  openWeightTab,
  press,
  relaunchApp,
  renderApp,
  typeText,
} from "../support/renderApp";

const WEIGHTS = [
  createWeightFixture("2026-12-28", 90),
  createWeightFixture("2027-01-04", 89.5),
  createWeightFixture("2027-01-11", 89),
];
const LAST_WEDNESDAY_SHOT = createInjectionFixture("2027-01-06T08:04Z");
const TWENTY_WEEK_OLD_SHOT = createInjectionFixture("2026-08-26T08:00Z", {
  siteCode: "ARM_R",
});

describe("1. onboarding with Wednesday 08:00", () => {
  beforeEach(async () => {
    await renderApp({ isFreshInstall: true });
    await completeOnboarding();
  });

  test("Today shows the next Wednesday at 08:00", () => {
    expect(
      screen.getByLabelText(
        "Next shot, Wednesday, 13 January, 08:00, in 2 days",
      ),
    ).toBeOnTheScreen();
  });

  test("Today shows the first enabled site", () => {
    expect(
      screen.getByLabelText("Next site, Left abdomen, Not used yet"),
    ).toBeOnTheScreen();
  });
});

test("2. after a shot in the left abdomen, the next site is the right abdomen", async () => {
  await renderApp({ now: "2027-01-13T08:04Z" });
  await press("Log shot");
  await press("Save");

  expect(
    screen.getByLabelText("Next site, Right abdomen, Not used yet"),
  ).toBeOnTheScreen();
});

describe("3. permission denied at onboarding", () => {
  beforeEach(async () => {
    await renderApp({
      isFreshInstall: true,
      permission: "denied",
      now: "2027-01-13T07:00Z",
    });
    await completeOnboarding();
  });

  test("Today shows the reminders-off notice", () => {
    expect(
      screen.getByText("Reminders are off — enable notifications in Settings"),
    ).toBeOnTheScreen();
  });

  test("logging still works", async () => {
    await press("Log shot");
    await press("Save");

    expect(
      screen.getByText("Last shot: Wed 13 Jan, 07:00, Left abdomen"),
    ).toBeOnTheScreen();
  });
});

test("4. past the scheduled time, the due-on sentence replaces the card and nothing is added", async () => {
  await renderApp({ now: "2027-01-13T07:59Z" });
  const textsBefore = listTexts();

  await advanceClockTo("2027-01-13T08:01Z");

  expect(listTexts().filter((text) => !textsBefore.includes(text))).toEqual([
    "Scheduled shot was due on Wednesday 13 January",
  ]);
  expect(screen.queryByText("Next shot")).toBeNull();
});

test("5. dose 0 disables Save and shows an inline error", async () => {
  await renderApp();
  await press("Log shot");
  await typeText("Prescribed dose of Tirzepatide", "0");

  expect(getControl("Save")).toBeDisabled();
  expect(screen.getByRole("alert")).toHaveTextContent(
    "Enter a number greater than zero.",
  );
});

describe("6. weights of 90, 89.5 and 89 kg", () => {
  beforeEach(() => renderApp({ data: { weights: WEIGHTS } }));

  test("the chart shows three descending points", async () => {
    await openWeightTab();
    const pointYs = screen
      .getAllByTestId("weight-point")
      .map((point) => point.props.cy);

    expect(pointYs).toEqual([33, 117, 201]);
  });

  test("switching to lb shows 198.4, 197.3 and 196.2", async () => {
    await chooseOption("Weight unit", "lb");
    await openWeightTab();

    expect(listTexts()).toEqual(
      expect.arrayContaining(["198.4 lb", "197.3 lb", "196.2 lb"]),
    );
  });
});

describe("7. Arabic-Indic numerals", () => {
  let app;
  beforeEach(async () => {
    app = await renderApp({
      plan: "lifetime",
      data: { injections: [LAST_WEDNESDAY_SHOT], weights: WEIGHTS },
    });
    await chooseOption("Numerals", "Arabic-Indic");
  });

  test("Today uses them", async () => {
    await openTab("Today");

    expect(listTexts()).toEqual(
      expect.arrayContaining([
        "١٣ January, ٠٨:٠٠",
        "٨٩٫٠ kg",
        "Tirzepatide ٥ mg",
      ]),
    );
  });

  test("both chart axes use them", async () => {
    await openWeightTab();

    expect(listTexts()).toEqual(
      expect.arrayContaining(["٨٩٫٥", "٩٠٫٠", "٤ Jan"]),
    );
  });

  test("the widget uses them", () => {
    const { dateTime, weight } = app.widgets.snapshot.text;

    expect([dateTime, weight].map(removeIsolates)).toEqual([
      "Wed ١٣ Jan, ٠٨:٠٠",
      "٨٩٫٠ kg",
    ]);
  });

  test("the CSV export keeps Western digits", async () => {
    await press("Export");
    await press("CSV table", "radio");
    await press("Share CSV");

    expect(app.files.sharedFiles[0].content.split("\r\n").slice(2, 4)).toEqual([
      "weight,2027-01-04,,,,,,89.5,kg,",
      "shot,2027-01-06,2027-01-06T08:04:00+00:00,Tirzepatide,5,mg,left abdomen,,,",
    ]);
  });
});

describe("8. a free user with an entry from 20 weeks ago", () => {
  beforeEach(async () => {
    await renderApp({
      data: { injections: [TWENTY_WEEK_OLD_SHOT, LAST_WEDNESDAY_SHOT] },
    });
    await openTab("History");
  });

  test("History shows the locked banner in place of that entry", () => {
    expect(listTexts()).toEqual(
      expect.arrayContaining(["Left abdomen", "1 older entry"]),
    );
    expect(screen.queryByText("Right arm")).toBeNull();
  });

  test("Export opens the paywall", async () => {
    await press("Export");

    expect(
      screen.getByRole("header", { name: "Weekmark Plus" }),
    ).toBeOnTheScreen();
  });
});

describe("9. buying the monthly plan", () => {
  let app;
  beforeEach(async () => {
    app = await renderApp({ data: { injections: [TWENTY_WEEK_OLD_SHOT] } });
    await openTab("History");
    await press("See Plus");
    await press("Monthly", "radio");
    await press("Purchase");
  });

  test("unlocks older entries at once", () => {
    expect(screen.getByText("Right arm")).toBeOnTheScreen();
  });

  test("stays unlocked after a relaunch while offline", async () => {
    app.billing.mode = "offline";
    await relaunchApp(app);
    await openTab("History");

    expect(screen.getByText("Right arm")).toBeOnTheScreen();
  });
});

test("10. editing a shot's site recomputes the next site", async () => {
  await renderApp({ data: { injections: [LAST_WEDNESDAY_SHOT] } });
  await openTab("History");
  await press("Left abdomen");
  await press("Right abdomen", "radio");
  await press("Save");
  await openTab("Today");

  expect(
    screen.getByLabelText("Next site, Left abdomen, Not used yet"),
  ).toBeOnTheScreen();
});

describe("11. Delete all data", () => {
  let app;
  beforeEach(async () => {
    app = await renderApp({
      data: { injections: [LAST_WEDNESDAY_SHOT], weights: WEIGHTS },
    });
    await openSetting("Delete all data");
    await press("Continue");
  });

  test("returns to onboarding", async () => {
    await press("Delete everything");

    expect(
      screen.getByRole("header", { name: "What do you take?" }),
    ).toBeOnTheScreen();
  });

  test("leaves no notification pending", async () => {
    expect(app.reminders.pendingReminders).toHaveLength(1);
    await press("Delete everything");

    expect(app.reminders.pendingReminders).toEqual([]);
  });

  test("removes the widget file, which the widgets show as Set up", async () => {
    expect(app.widgets.snapshot).not.toBeNull();
    await press("Delete everything");

    expect(app.widgets.snapshot).toBeNull();
  });
});
