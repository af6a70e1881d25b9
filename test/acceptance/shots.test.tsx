import { screen } from "@testing-library/react-native";
import {
  advanceClockTo,
  completeOnboarding,
  getControl,
  listTexts,
  pressControl,
  renderApp,
  typeText,
} from "../support/renderApp";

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
  await pressControl("Log shot");
  await pressControl("Save");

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
    await pressControl("Log shot");
    await pressControl("Save");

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
  await pressControl("Log shot");
  await typeText("Prescribed dose of Tirzepatide", "0");

  expect(getControl("Save")).toBeDisabled();
  expect(screen.getByRole("alert")).toHaveTextContent(
    "Enter a number greater than zero.",
  );
});
