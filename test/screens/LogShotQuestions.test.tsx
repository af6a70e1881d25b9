import { screen } from "@testing-library/react-native";
import { createInjectionFixture } from "../support/fixtures";
import {
  getControl,
  getField,
  listInjections,
  openLogShot,
  pressControl,
  queryControl,
  typeText,
} from "../support/renderApp";

const DOSE_LABEL = "Prescribed dose of Tirzepatide";
const DOSE_SWITCH = "Save as my prescribed dose";

test.each([
  ["Save anyway", 2],
  ["Cancel", 1],
])(
  "a second shot on one day asks first; %s leaves %i stored",
  async (answer, expectedCount) => {
    const app = await openLogShot({
      data: { injections: [createInjectionFixture("2027-01-13T07:00Z")] },
    });
    await pressControl("Save");
    expect(
      screen.getByRole("header", {
        name: "Another shot is already logged today",
      }),
    ).toBeOnTheScreen();
    await pressControl(answer);

    expect(listInjections(app)).toHaveLength(expectedCount);
  },
);

test.each([
  ["Yes", /^Next shot, Wednesday, 20 January/],
  ["No", /^Next shot, Tomorrow, Wednesday 13 January/],
])(
  "a shot on Tuesday asks whether it counts for Wednesday; the answer is %s",
  async (answer, expectedLabel) => {
    await openLogShot({ now: "2027-01-12T20:00Z" });
    await pressControl("Save");
    expect(
      screen.getByRole("header", {
        name: "Is this your shot for Wednesday 13 January?",
      }),
    ).toBeOnTheScreen();
    await pressControl(answer);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  },
);

describe("the prescribed-dose switch", () => {
  const getPrescribedAmount = (app) =>
    app.connection.dumpUserTables().medicines[0].doseAmount;

  test("is absent while the dose equals the prescribed one", async () => {
    await openLogShot();
    await typeText(DOSE_LABEL, "5.0");

    expect(queryControl(DOSE_SWITCH, "switch")).toBeNull();
  });

  test("is off by default, which keeps the prescribed dose", async () => {
    const app = await openLogShot();
    await typeText(DOSE_LABEL, "7.5");
    expect(getControl(DOSE_SWITCH, "switch")).not.toBeChecked();
    await pressControl("Save");

    expect(getPrescribedAmount(app)).toBe(5);
  });

  test("updates the next prefill when switched on", async () => {
    await openLogShot();
    await typeText(DOSE_LABEL, "7.5");
    await pressControl(DOSE_SWITCH, "switch");
    await pressControl("Save");
    await pressControl("Log shot");

    expect(getField(DOSE_LABEL)).toHaveDisplayValue("7.5");
  });
});
