import { screen } from "@testing-library/react-native";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { createFixture } from "../dev/fixtures/fixtures";
import {
  createLocalizationFixture,
  DEVICE_SETTINGS,
  NOW,
} from "./support/fixtures";
import {
  listTexts,
  openTab,
  openWeightTab,
  pressControl,
  queryControl,
  renderApp,
  typeText,
} from "./support/renderApp";

const CONTROL_ROLES = /^(button|link|radio|checkbox|switch|adjustable|tab)$/;
const DATA = createFixture("free", Date.parse(NOW), DEVICE_SETTINGS);

/** Opens every screen and picker in `language` with Arabic-Indic numerals, and collects `inspect()`. */
const inspectEveryScreen = async (language, inspect) => {
  const { t } = createLocalizationFixture({ language }).translator;
  await renderApp({
    data: { ...DATA, preferences: { language, numerals: "arabicIndic" } },
  });
  const results = inspect();
  const pressAndInspect = async (...keys) => {
    for (const key of keys) {
      await pressControl(t(key));
      results.push(...inspect());
    }
  };

  await pressAndInspect(
    "shot.log",
    "date.date",
    "date.time",
    "common.save",
    "common.cancel",
    "common.close",
  );
  await openTab(t("history.title"));
  results.push(...inspect());
  await openWeightTab(t("weight.title"));
  results.push(...inspect());
  await pressAndInspect("weight.add", "common.save", "common.close");
  await openTab(t("settings.title"));
  for (const key of [
    "medicine.name",
    "reminder.title",
    "sites.title",
    "backup.title",
    "restore.title",
    "about.title",
  ])
    await pressAndInspect(key, "common.back");
  await pressAndInspect(
    "privacy.title",
    "common.close",
    "export.title",
    "plus.startTrial",
    "common.close",
    "plus.title",
    "common.close",
  );
  await pressAndInspect("deleteAll.title", "deleteAll.first.action");
  return results;
};

test.each(["en", "ar"])(
  "in %s with Arabic-Indic numerals, no text, label or field shows a Western digit",
  async (language) => {
    const strings = await inspectEveryScreen(language, () => [
      ...listTexts({ includeHiddenElements: true }),
      ...screen
        .queryAllByLabelText(/./)
        .flatMap(({ props }) => [
          props["aria-label"] ?? props.accessibilityLabel,
          typeof props.value === "string" ? props.value : "",
        ]),
    ]);

    expect(strings.length).toBeGreaterThan(500);
    expect(strings.filter((text) => /\d/.test(text))).toEqual([]);
  },
);

test("every control has a name", async () => {
  const names = await inspectEveryScreen("en", () =>
    screen
      .getAllByRole(CONTROL_ROLES)
      .map(({ props }) => props["aria-label"] ?? props.accessibilityLabel),
  );

  expect(names.length).toBeGreaterThan(100);
  expect(names.filter((name) => !name)).toEqual([]);
});

test("every control on Log Shot is at least 44 pt in both directions", async () => {
  await renderApp();
  await pressControl("Log shot");
  await pressControl("Date");
  const sizes = screen
    .getAllByRole(CONTROL_ROLES)
    .map(({ props }) => StyleSheet.flatten(props.style));

  expect(
    Math.min(
      ...sizes.flatMap(({ minWidth, minHeight }) => [minWidth, minHeight]),
    ),
  ).toBe(44);
});

test("text doubles at a 200% system text size", async () => {
  await renderApp({ settings: { fontScale: 2 } });

  expect(screen.getByText("13 January, 08:00")).toHaveStyle({ fontSize: 28 });
});

test("a field error is announced", async () => {
  await renderApp();
  await pressControl("Log shot");
  await typeText("Prescribed dose of Tirzepatide", "0");

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    "Enter a number greater than zero.",
  );
});

test("a toast is announced", async () => {
  await renderApp({ now: "2027-01-13T08:00Z" });
  await pressControl("Log shot");
  await pressControl("Save");

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    "Shot logged",
  );
});

test("a dialog hides the screen behind it from screen readers", async () => {
  await renderApp();
  await pressControl("Log shot");
  await pressControl("Save");

  expect(queryControl("Yes")).not.toBeNull();
  expect(queryControl("Save")).toBeNull();
});

test("the body diagram is not mirrored in Arabic", async () => {
  await renderApp({ data: { preferences: { language: "ar" } } });
  let ancestor = screen.getByText("يسار", { includeHiddenElements: true });
  while (!StyleSheet.flatten(ancestor.props.style)?.direction)
    ancestor = ancestor.parent;

  expect(StyleSheet.flatten(ancestor.props.style).direction).toBe("ltr");
});
