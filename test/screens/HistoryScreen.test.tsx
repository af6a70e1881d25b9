import { screen } from "@testing-library/react-native";
import { addDays } from "../../domain/calendar";
import {
  createInjectionFixture,
  createMedicineFixture,
  createWeightFixture,
} from "../support/fixtures";
import {
  advanceClockTo,
  getControl,
  openTab,
  openWeightTab,
  pressControl,
  renderApp,
  runAndSettle,
} from "../support/renderApp";

const ENTRIES = {
  injections: [
    createInjectionFixture("2026-12-30T08:05+04:00", {
      utcOffsetMinutes: 240,
      note: "New pen",
    }),
  ],
  weights: [createWeightFixture("2027-01-04", 89.5)],
};

const openHistory = async (options) => {
  const app = await renderApp(options);
  await openTab("History");
  return app;
};

const listRowLabels = () =>
  screen
    .queryAllByLabelText(/, [\d.]+ (mg|kg), /)
    .map((row) => row.props.accessibilityLabel);

test("rows show site, dose, recorded local time and note, newest first", async () => {
  await openHistory({ data: ENTRIES });

  expect(listRowLabels()).toEqual([
    "Weight, 89.5 kg, Mon 4 Jan",
    "Left abdomen, 5 mg, Wed 30 Dec, 08:05, New pen",
  ]);
});

test("rows are grouped by month", async () => {
  await openHistory({ data: ENTRIES });

  expect(
    screen
      .getAllByRole("header", { name: /20\d\d$/ })
      .map((header) => header.props.children),
  ).toEqual(["January 2027", "December 2026"]);
});

test.each([
  ["Shots", /^Left abdomen/],
  ["Weights", /^Weight/],
])("the %s filter shows only that kind", async (filter, expectedLabel) => {
  await openHistory({ data: ENTRIES });
  await pressControl(filter, "radio");

  expect(listRowLabels()).toEqual([expect.stringMatching(expectedLabel)]);
});

test("rows name the medicine once there has been more than one", async () => {
  const medicines = [
    createMedicineFixture({
      id: "medicine-0",
      name: "Semaglutide",
      active: false,
    }),
    createMedicineFixture(),
  ];
  await openHistory({
    data: {
      medicines,
      injections: [
        createInjectionFixture("2027-01-06T08:00Z", {
          medicineId: "medicine-0",
        }),
      ],
    },
  });

  expect(listRowLabels()).toEqual([
    "Left abdomen, 5 mg, Wed 6 Jan, 08:00, Semaglutide",
  ]);
});

test("the empty state opens Log Shot", async () => {
  await openHistory();
  await pressControl("Log shot");

  expect(screen.getByRole("header", { name: "Log shot" })).toBeOnTheScreen();
});

// Jest runs no layout, so the list is always at its end and asks for each next page at once.
test("50 entries load as two pages", async () => {
  const weights = Array.from({ length: 50 }, (_, index) =>
    createWeightFixture(addDays("2027-01-11", -index), 90),
  );
  const app = await openHistory({ data: { weights } });
  await runAndSettle();

  expect(listRowLabels()).toHaveLength(50);
  expect(
    app.connection.statements.filter((sql) =>
      sql.includes("(localDate, takenAt, id) <"),
    ),
  ).toHaveLength(2);
});

test("a failed read shows an error, and Retry loads the list", async () => {
  const app = await renderApp({ data: ENTRIES });
  app.connection.shouldFail = () => true;
  await openTab("History");
  app.connection.shouldFail = () => false;
  await pressControl("Retry");

  expect(listRowLabels()).toHaveLength(2);
});

describe("the free limit on 11 January 2027", () => {
  const weights = [
    createWeightFixture("2026-10-18", 99),
    createWeightFixture("2026-10-19", 95),
    createWeightFixture("2027-01-11", 90),
  ];

  test("shows 19 October and hides 18 October", async () => {
    await openHistory({ data: { weights } });

    expect(listRowLabels()).toEqual([
      "Weight, 90.0 kg, Mon 11 Jan",
      "Weight, 95.0 kg, Mon 19 Oct",
    ]);
  });

  test("moves at midnight", async () => {
    await openHistory({ data: { weights } });
    await advanceClockTo("2027-01-12T00:00Z");

    expect(screen.getByText("2 older entries")).toBeOnTheScreen();
  });

  test("says that older entries are kept", async () => {
    await openHistory({ data: { weights } });

    expect(screen.getByText(/^They are kept on this phone/)).toBeOnTheScreen();
  });

  test.each(["History", "Weight"])(
    "shows the banner on %s, not the empty state, if all entries are older",
    async (tab) => {
      await renderApp({ data: { weights: weights.slice(0, 1) } });
      await openTab(tab);

      expect(getControl("See Plus")).toBeOnTheScreen();
      expect(
        screen.queryByText(/Nothing logged yet|Add your first weight|99/),
      ).toBeNull();
    },
  );

  test("applies to Today's sparkline", async () => {
    await renderApp({ data: { weights } });

    expect(getControl("Weight, 90.0 kg")).toHaveAccessibleName(
      "Weight, 90.0 kg, −5.0 kg since 19 Oct",
    );
  });

  test.each(["3 months", "All"])(
    "applies to the chart range %s",
    async (range) => {
      await renderApp({ data: { weights } });
      await openWeightTab();
      await pressControl(range, "radio");

      expect(screen.getAllByTestId("weight-point")).toHaveLength(2);
    },
  );

  test("does not apply to rotation", async () => {
    await renderApp({
      data: { injections: [createInjectionFixture("2026-06-03T08:00Z")] },
    });

    expect(
      screen.getByLabelText(/^Next site, Right abdomen/),
    ).toBeOnTheScreen();
  });
});
