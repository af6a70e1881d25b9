import { getCalendars, getLocales } from "expo-localization";
import { Appearance, AppState } from "react-native";
import { createExpoDeviceService } from "../../services/device/expoDeviceService";

jest.mock("expo-localization", () => ({
  getCalendars: jest.fn(),
  getLocales: jest.fn(),
  Weekday: { SUNDAY: 1, MONDAY: 2 },
}));
jest.mock("expo-splash-screen", () => ({
  preventAutoHideAsync: jest.fn(),
  hide: jest.fn(),
}));

const readSettings = ({
  locales = [{ languageCode: "en" }],
  calendar = {},
}) => {
  getLocales.mockReturnValue(locales);
  getCalendars.mockReturnValue([calendar]);
  return createExpoDeviceService().getSettings();
};

test("the zone, clock, region and separator come from expo-localization", () => {
  const settings = readSettings({
    locales: [
      {
        languageTag: "de-DE",
        languageCode: "de",
        regionCode: "DE",
        decimalSeparator: ",",
      },
    ],
    calendar: { timeZone: "Europe/Berlin", uses24hourClock: false },
  });

  expect(settings).toMatchObject({
    languageTag: "de-DE",
    regionCode: "DE",
    decimalSeparator: ",",
    timeZone: "Europe/Berlin",
    uses24HourClock: false,
  });
});

test.each([
  [1, 7],
  [2, 1],
  [7, 6],
])(
  "Expo's first weekday %i is ISO weekday %i",
  (firstWeekday, expectedWeekday) => {
    expect(readSettings({ calendar: { firstWeekday } }).firstWeekday).toBe(
      expectedWeekday,
    );
  },
);

test.each([
  [["fr", "ar", "en"], "ar"],
  [["fr"], "en"],
])(
  "with the languages %j, the app uses %s",
  (languageCodes, expectedLanguage) => {
    expect(
      readSettings({
        locales: languageCodes.map((languageCode) => ({ languageCode })),
      }).language,
    ).toBe(expectedLanguage);
  },
);

test("only a change to the active state counts as foreground", () => {
  const listener = jest.fn();
  createExpoDeviceService().addForegroundListener(listener);

  ["inactive", "background", "active"].forEach((state) =>
    AppState.addEventListener.mock.lastCall[1](state),
  );

  expect(listener).toHaveBeenCalledTimes(1);
});

test.each([
  ["system", "unspecified"],
  ["dark", "dark"],
])(
  "the appearance %s sets the colour scheme %s",
  (appearance, expectedScheme) => {
    const setColorScheme = jest
      .spyOn(Appearance, "setColorScheme")
      .mockImplementation(() => {});

    createExpoDeviceService().setAppearance(appearance);

    expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
  },
);
