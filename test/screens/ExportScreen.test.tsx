import { screen } from "@testing-library/react-native";
import {
  createInjectionFixture,
  createWeightFixture,
} from "../support/fixtures";
import {
  advanceClockTo,
  getControl,
  openSetting,
  pressControl,
  relaunchApp,
  renderApp,
} from "../support/renderApp";

const ENTRIES = {
  injections: [createInjectionFixture("2026-11-04T08:00Z")],
  weights: [
    createWeightFixture("2025-06-01", 99),
    createWeightFixture("2027-01-04", 90),
  ],
};

const openExport = async (data = ENTRIES) => {
  const app = await renderApp({ plan: "monthly", data });
  await openSetting("Export");
  return app;
};

test.each([
  ["1 month", "1 entry"],
  ["3 months", "2 entries"],
  ["All", "3 entries"],
])("the period %s holds %s", async (period, expectedText) => {
  await openExport();
  await pressControl(period, "radio");

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("the PDF of All reaches back beyond 12 weeks", async () => {
  const app = await openExport();
  await pressControl("All", "radio");
  await pressControl("Share PDF");

  expect(app.files.sharedFiles).toMatchObject([
    {
      fileName: "weekmark-2025-06-01-to-2027-01-04.pdf",
      content: expect.stringContaining("99.0 kg"),
    },
  ]);
});

test("a custom range exports only its entries", async () => {
  const app = await openExport();
  await pressControl("Custom", "radio");
  await pressControl("To");
  await pressControl("Sunday 3 January");
  await pressControl("CSV table", "radio");
  await pressControl("Share CSV");

  expect(
    app.files.sharedFiles[0].content.match(/^(shot|weight),[\d-]+/gm),
  ).toEqual(["shot,2026-11-04"]);
});

test("an empty range cannot be exported", async () => {
  await openExport({});

  expect(screen.getByText("No entries in this period.")).toBeOnTheScreen();
  expect(getControl("Share PDF")).toBeDisabled();
});

test("a reversed range cannot be exported", async () => {
  await openExport();
  await pressControl("Custom", "radio");
  await pressControl("To");
  await pressControl("Previous year");
  await pressControl("Monday 5 January 2026");

  expect(screen.getByRole("alert")).toHaveTextContent(
    "The start date is after the end date.",
  );
  expect(getControl("Share PDF")).toBeDisabled();
});

test("the button shows a working state until the share sheet closes", async () => {
  const app = await openExport();
  app.files.sharePdf = () => new Promise(() => {});
  await pressControl("Share PDF");

  expect(getControl("Preparing the file…")).toBeBusy();
});

test("a failure is shown", async () => {
  const app = await openExport();
  app.files.shouldFailSharing = true;
  await pressControl("Share PDF");

  expect(screen.getByRole("alert")).toHaveTextContent(
    "Couldn't create the file. Please try again.",
  );
});

test("after Plus expires on the open screen, Share opens the paywall", async () => {
  await openExport();
  await advanceClockTo("2027-02-10T10:01Z");
  await pressControl("Share PDF");

  expect(
    screen.getByRole("header", { name: "Weekmark Plus" }),
  ).toBeOnTheScreen();
});

test("the next launch removes the temporary file", async () => {
  const app = await openExport();
  await pressControl("Share PDF");
  expect(app.files.sharedFiles).toHaveLength(1);
  await relaunchApp(app);

  expect(app.files.sharedFiles).toEqual([]);
});
