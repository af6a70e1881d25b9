import ar from "../../assets/locales/ar.json";
import en from "../../assets/locales/en.json";
import { createDefaultPreferences } from "../../domain/preferences";
import { removeIsolates } from "../../utils/numberFormat";
import {
  createLocalizationFixture,
  createMedicineFixture,
} from "../support/fixtures";

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

const listStrings = (value, path = "") =>
  typeof value === "string"
    ? [[path, value]]
    : Object.entries(value).flatMap(([key, child]) =>
        listStrings(child, path ? `${path}.${key}` : key),
      );

const listKeys = (locale) =>
  [
    ...new Set(
      listStrings(locale).map(([key]) => key.replace(PLURAL_SUFFIX, "")),
    ),
  ].sort();

describe("the locale files", () => {
  test("have the same keys", () => {
    expect(listKeys(ar)).toEqual(listKeys(en));
  });

  test("have all six Arabic forms of each plural", () => {
    const pluralKeys = listStrings(en)
      .filter(([key]) => key.endsWith("_other"))
      .map(([key]) => key.replace(PLURAL_SUFFIX, ""));
    const expectedKeys = pluralKeys.flatMap((key) =>
      ["zero", "one", "two", "few", "many", "other"].map(
        (form) => `${key}_${form}`,
      ),
    );

    expect(listStrings(ar).map(([key]) => key)).toEqual(
      expect.arrayContaining(expectedKeys),
    );
  });

  test("use the same variables outside plurals", () => {
    const listVariables = (locale) =>
      Object.fromEntries(
        listStrings(locale)
          .filter(([key]) => !PLURAL_SUFFIX.test(key))
          .map(([key, text]) => [key, text.match(/{{.*?}}/g)?.sort()]),
      );

    expect(listVariables(ar)).toEqual(listVariables(en));
  });

  test("hold no digit or middle dot, so every number comes from the formatter", () => {
    expect(
      listStrings({ en, ar }).filter(([, text]) => /[\d٠-٩·]/.test(text)),
    ).toEqual([]);
  });
});

describe("Arabic plurals without a native Intl.PluralRules, as on Hermes", () => {
  const nativePluralRules = Intl.PluralRules;
  let t;

  beforeAll(() => {
    delete Intl.PluralRules;
    jest.resetModules();
    t = require("../../utils/translation").createTranslator("ar", String).t;
  });

  afterAll(() => {
    Intl.PluralRules = nativePluralRules;
  });

  test.each([
    [0, "لا إدخالات"],
    [1, "إدخال واحد"],
    [2, "إدخالان"],
    [3, "3 إدخالات"],
    [11, "11 إدخالًا"],
    [100, "100 إدخال"],
  ])("%i is %s", (count, expectedText) => {
    expect(t("export.entryCount", { count })).toBe(expectedText);
  });
});

test.each([
  ["en", "western", "Wed 13 Jan, 08:00"],
  ["en", "arabicIndic", "Wed ١٣ Jan, ٠٨:٠٠"],
  ["ar", "western", "الأربعاء 13\u00a0يناير، 08:00"],
  ["ar", "arabicIndic", "الأربعاء ١٣\u00a0يناير، ٠٨:٠٠"],
])(
  "language %s with %s numerals formats a Gregorian date as %s",
  (language, numerals, expectedText) => {
    const { formatters } = createLocalizationFixture({ language, numerals });

    expect(
      removeIsolates(
        formatters.formatDateTime({ date: "2027-01-13", time: "08:00" }),
      ),
    ).toBe(expectedText);
  },
);

test("a Latin medicine name and its dose are isolated inside Arabic text", () => {
  const { formatters } = createLocalizationFixture({
    language: "ar",
    numerals: "arabicIndic",
  });

  expect(
    formatters.formatMedicine(
      createMedicineFixture({ name: "GLP-1", doseAmount: 2.5 }),
    ),
  ).toBe("\u2068GLP-1\u2069، \u2066٢٫٥\u2069 ملغ");
});

test("an Arabic medicine name is isolated inside English text", () => {
  expect(
    createLocalizationFixture().formatters.formatMedicine(
      createMedicineFixture({ name: "دواء" }),
    ),
  ).toBe("\u2068دواء\u2069 5 mg");
});

test.each([
  [0.125, "mg", ".", "0.125 mg"],
  [2.5, "mL", ",", "2,5 mL"],
  [1, "units", ".", "1 unit"],
  [1000, "units", ".", "1000 units"],
])(
  "%d %s with separator %s is displayed exactly as %s",
  (doseAmount, doseUnit, decimalSeparator, expectedText) => {
    expect(
      createLocalizationFixture({}, { decimalSeparator }).formatters.formatDose(
        { doseAmount, doseUnit },
      ),
    ).toBe(expectedText);
  },
);

test.each([
  ["00:05", "12:05 AM"],
  ["12:00", "12:00 PM"],
  ["20:30", "8:30 PM"],
])("%s on a 12-hour clock is %s", (time, expectedText) => {
  expect(
    createLocalizationFixture(
      {},
      { uses24HourClock: false },
    ).formatters.formatTime(time),
  ).toBe(expectedText);
});

test.each([
  ["2026-10-26", "26 Oct"],
  ["2026-06-12", "12 Jun 2026"],
])("on 11 January 2027, %s is %s", (date, expectedText) => {
  expect(createLocalizationFixture().formatters.formatDate(date)).toBe(
    expectedText,
  );
});

test.each([
  [90, 89.5, "−0.5 kg"],
  [89.5, 90, "+0.5 kg"],
  [90, 90, "No change"],
])(
  "the change from %d to %d kg is stated neutrally as %s",
  (startKg, endKg, expectedText) => {
    expect(
      createLocalizationFixture().formatters.formatWeightChange(startKg, endKg),
    ).toBe(expectedText);
  },
);

test.each([
  ["en-GB", ".", "western"],
  ["ar-EG", "٫", "arabicIndic"],
  ["ar-MA", ",", "western"],
  ["en-GB-u-nu-arab", ".", "arabicIndic"],
  ["ar-EG-u-ca-gregory-nu-latn", "٫", "western"],
])(
  "following the system for %s with separator %s gives %s numerals",
  (languageTag, decimalSeparator, expectedNumerals) => {
    expect(
      createLocalizationFixture({}, { languageTag, decimalSeparator }).settings
        .numerals,
    ).toBe(expectedNumerals);
  },
);

test.each([
  ["US", "lb"],
  ["GB", "kg"],
  [null, "kg"],
])("the default weight unit in region %s is %s", (regionCode, expectedUnit) => {
  expect(createDefaultPreferences(regionCode).weightUnit).toBe(expectedUnit);
});
