import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { App } from "../../App";
import { DURATION } from "../../theme/metrics";
import { removeIsolates } from "../../utils/numberFormat";
import { createTestServices } from "./testServices";

const SETTLE_MS = 20;

/** Runs `action`, then lets the promises and short timers that it started finish. */
export const runAndSettle = async (action = () => {}) => {
  await act(async () => void action());
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_MS));
};

export const launchApp = async (services) => {
  render(<App services={services} />);
  await runAndSettle();
  return services;
};

/** Renders the real App over real SQLite. See createTestServices for `options`. */
export const renderApp = async (options) =>
  launchApp(await createTestServices(options));

/** Closes the app, and starts it again with the same database and services. */
export const relaunchApp = (services) => {
  screen.unmount();
  return launchApp(services);
};

/** Lets time pass with the app open. */
export const advanceClockTo = async (instant) => {
  const tickMs = 60_000;
  jest.setSystemTime(Date.parse(instant) - tickMs);
  await act(() => jest.advanceTimersByTimeAsync(tickMs));
  await runAndSettle();
};

/** Matches `name`, or a list that starts with `name`. */
const toNamePattern = (name) =>
  typeof name === "string"
    ? new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, "\\$&")}($|[,،])`)
    : name;

export const getControl = (name, role = "button") =>
  screen.getAllByRole(role, { name: toNamePattern(name) })[0];

export const queryControl = (name, role = "button") =>
  screen.queryAllByRole(role, { name: toNamePattern(name) })[0] ?? null;

export const pressControl = (name, role) => {
  const control = getControl(name, role);
  return runAndSettle(() => fireEvent.press(control));
};

// React Navigation gives a tab the role "button" on iOS. The tab bar is last in the tree.
export const openTab = (name) => {
  const tab = screen.getAllByRole(/^(tab|button)$/, { name }).at(-1);
  return runAndSettle(() => fireEvent.press(tab));
};

export const openSetting = async (name) => {
  await openTab("Settings");
  await pressControl(name);
};

/** Jest runs no layout, so this reports the chart's width as a phone would. */
export const openWeightTab = async (name = "Weight") => {
  await openTab(name);
  const area = screen.getByTestId("weight-chart-area");
  await runAndSettle(() =>
    fireEvent(area, "layout", { nativeEvent: { layout: { width: 350 } } }),
  );
};

export const getField = (label) =>
  screen
    .getAllByLabelText(label)
    .find((element) => element.type === "TextInput");

export const typeText = (label, text) => {
  const field = getField(label);
  return runAndSettle(() => fireEvent.changeText(field, text));
};

/** Steps an adjustable control as a screen reader does. A negative `stepCount` decrements. */
export const adjustControl = async (name, stepCount) => {
  const nativeEvent = { actionName: stepCount > 0 ? "increment" : "decrement" };
  for (let index = 0; index < Math.abs(stepCount); index++) {
    const control = getControl(name, "adjustable");
    await runAndSettle(() =>
      fireEvent(control, "accessibilityAction", { nativeEvent }),
    );
  }
};

export const chooseOption = async (settingName, optionName) => {
  await openSetting(settingName);
  await pressControl(optionName, "radio");
};

export const completeOnboarding = async () => {
  await typeText("Medicine", "Tirzepatide");
  await typeText("Prescribed dose", "5");
  await pressControl("Continue");
  await pressControl("Wednesday", "radio");
  await pressControl("Allow notifications");
  await pressControl("Continue");
  await pressControl("Finish");
};

/** The second confirmation of Delete all data is disabled for a moment. */
export const confirmDeleteEverything = async () => {
  await act(() => jest.advanceTimersByTimeAsync(DURATION.long));
  await pressControl("Delete everything");
};

export const addWeight = async (text) => {
  await pressControl("Add weight");
  await typeText("Weight", text);
  await pressControl("Save");
};

const getTextContent = (node) =>
  typeof node === "string" ? node : node.children.map(getTextContent).join("");

/** Returns each Text in the accessible part of the tree, without bidi isolates. */
export const listTexts = (options) =>
  screen
    .queryAllByText(/./s, options)
    .map((element) => removeIsolates(getTextContent(element)));

export const openLogShot = async (options) => {
  const app = await renderApp({ now: "2027-01-13T08:04:30Z", ...options });
  await pressControl("Log shot");
  return app;
};

export const listInjections = (app) =>
  app.connection.dumpUserTables().injections;
