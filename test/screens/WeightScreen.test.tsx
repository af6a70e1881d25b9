import { screen } from "@testing-library/react-native";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";
import {
  createInjectionFixture,
  createWeightFixture,
} from "../support/fixtures";
import {
  addWeight,
  adjustControl,
  getControl,
  openTab,
  openWeightTab,
  pressControl,
  relaunchApp,
  renderApp,
  runAndSettle,
  typeText,
} from "../support/renderApp";

const CHART_NAME = /^Weight chart/;
const WEIGHTS = [
  createWeightFixture("2026-11-02", 94),
  createWeightFixture("2026-12-28", 90),
  createWeightFixture("2027-01-11", 89),
];

const listWeights = (app) => app.connection.dumpUserTables().weights;

const renderWeightList = async (options) => {
  const app = await renderApp(options);
  await openTab("Weight");
  return app;
};

const renderChart = async (data) => {
  await renderApp({ data: { weights: WEIGHTS, ...data } });
  await openWeightTab();
};

test("the empty state has the specified sentence", async () => {
  await renderWeightList();

  expect(
    screen.getByRole("header", {
      name: "Add your first weight to see a trend.",
    }),
  ).toBeOnTheScreen();
});

test("93,5 stores 93.5", async () => {
  const app = await renderWeightList();
  await addWeight("93,5");

  expect(listWeights(app)).toMatchObject([
    { valueKg: 93.5, measuredAt: "2027-01-11" },
  ]);
});

test("151 lb shows 151.0 after a relaunch", async () => {
  const app = await renderWeightList({
    data: { preferences: { weightUnit: "lb" } },
  });
  await addWeight("151");
  await relaunchApp(app);

  expect(screen.getByText("151.0 lb")).toBeOnTheScreen();
});

test("a weight out of range names the bounds of the unit typed", async () => {
  await renderWeightList();
  await pressControl("Add weight");
  await pressControl("lb", "radio");
  await typeText("Weight", "43");
  await pressControl("Save");

  expect(screen.getByRole("alert")).toHaveTextContent(
    "Enter a weight between 44 and 882 lb.",
  );
});

test("a future date cannot be picked", async () => {
  await renderWeightList();
  await pressControl("Add weight");
  await pressControl("Date");

  expect(getControl("Tuesday 12 January")).toBeDisabled();
});

test("saving an untouched value leaves it unrounded", async () => {
  const app = await renderWeightList({
    data: { weights: [createWeightFixture("2027-01-04", 68.49244787)] },
  });
  await pressControl("Mon 4 Jan");
  await typeText("Note (optional)", "After breakfast");
  await pressControl("Save");

  expect(listWeights(app)).toMatchObject([
    { valueKg: 68.49244787, note: "After breakfast" },
  ]);
});

test("a deleted weight comes back on Undo", async () => {
  await renderWeightList({ data: { weights: WEIGHTS } });
  await pressControl("Mon 28 Dec");
  await pressControl("Delete weight");
  await pressControl("Delete");
  expect(screen.queryByText("Mon 28 Dec")).toBeNull();
  await pressControl("Undo");

  expect(screen.getByText("Mon 28 Dec")).toBeOnTheScreen();
});

test("of two weights on one date, the later one is the last weight", async () => {
  await renderWeightList({
    data: { weights: [createWeightFixture("2027-01-11", 90)] },
  });
  await addWeight("89");

  expect(screen.getByLabelText("Last weight 89.0 kg")).toBeOnTheScreen();
});

test.each(["Pacific/Pago_Pago", "Europe/London", "Pacific/Kiritimati"])(
  "a weight dated 12 June shows 12 June in %s",
  async (timeZone) => {
    await renderWeightList({
      now: "2027-06-20T12:00Z",
      settings: { timeZone },
      data: { weights: [createWeightFixture("2027-06-12", 90)] },
    });

    expect(getControl("Sat 12 Jun")).toBeOnTheScreen();
  },
);

describe("the chart", () => {
  test("has a text summary", async () => {
    await renderChart();

    expect(getControl(CHART_NAME, "adjustable")).toHaveAccessibleName(
      "Weight chart: −5.0 kg since 2 Nov. Lowest 89.0 kg, highest 94.0 kg.",
    );
  });

  test("states the change over the chosen range", async () => {
    await renderChart();
    await pressControl("1 month", "radio");

    expect(screen.getByText("−1.0 kg since 28 Dec")).toBeOnTheScreen();
  });

  test("says so when the range has no weight", async () => {
    await renderChart({ weights: WEIGHTS.slice(0, 1) });
    await pressControl("1 month", "radio");

    expect(screen.getByText("No weights in this period.")).toBeOnTheScreen();
  });

  test("shows the nearest point on a drag", async () => {
    await renderChart();
    await runAndSettle(() =>
      fireGestureHandler(getByGestureTestId("weight-chart-pan"), [
        { x: 10 },
        { x: 120 },
        { x: 240 },
      ]),
    );

    expect(screen.getByText("90.0 kg, Mon 28 Dec")).toBeOnTheScreen();
  });

  test("steps through points for a screen reader", async () => {
    await renderChart();
    await adjustControl(CHART_NAME, -2);

    expect(getControl(CHART_NAME, "adjustable")).toHaveAccessibilityValue({
      text: "90.0 kg, Mon 28 Dec",
    });
  });

  test("marks only the dates where the recorded dose changed", async () => {
    const injections = [
      ["2026-10-07", 2.5],
      ["2026-11-04", 2.5],
      ["2026-12-02", 7.5],
      ["2027-01-06", 7.5],
    ].map(([date, doseAmount]) =>
      createInjectionFixture(`${date}T08:00Z`, { doseAmount }),
    );
    await renderChart({ injections });

    expect(
      screen.getAllByText(/ mg$/).map((label) => label.props.children),
    ).toEqual(["7.5 mg"]);
  });
});
