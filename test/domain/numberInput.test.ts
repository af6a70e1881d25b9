import * as fc from "fast-check";
import { createDoseField } from "../../domain/forms/fields";
import { createWeightForm } from "../../domain/forms/weightForm";
import {
  computeWeightChange,
  roundWeight,
  toKilograms,
} from "../../domain/weight";
import {
  createLocalizationFixture,
  createWeightFixture,
} from "../support/fixtures";

const SEPARATORS = [".", ",", "٫"];

/** Returns the parsed value, or the error code. */
const readResult = (result) =>
  result.success ? result.data : result.error.issues[0].message;

const parseDose = (text, deviceSeparator = ".") =>
  readResult(createDoseField(deviceSeparator).safeParse(text));

describe.each(SEPARATORS)(
  "a dose on a device whose decimal separator is %s",
  (separator) => {
    test.each([
      ["2.5", 2.5],
      ["2,5", 2.5],
      ["٢٫٥", 2.5],
      ["۲٫۵", 2.5],
      ["٢،٥", 2.5],
      [" 2.5 ", 2.5],
      ["\u00A02.5\n", 2.5],
      ["\u200F\u2066٢٫٥\u2069\u061C", 2.5],
      ["0,25", 0.25],
      [".25", 0.25],
      ["0,125", 0.125],
      ["١٫٢٥٠", 1.25],
      ["5.", 5],
      ["9999", 9999],
    ])("%j is %d", (text, expectedValue) => {
      expect(parseDose(text, separator)).toBe(expectedValue);
    });

    test.each([
      ["", "required"],
      ["0", "doseNotPositive"],
      ["-1", "negative"],
      ["1e3", "notNumber"],
      ["2.5.1", "multipleSeparators"],
      ["2.5mg", "notNumber"],
      ["2 5", "notNumber"],
      ["١٬٠٠٠", "notNumber"],
      [".", "notNumber"],
      ["10000", "doseTooLarge"],
      ["0.0001", "doseTooPrecise"],
    ])("%j is rejected as %s", (text, expectedCode) => {
      expect(parseDose(text, separator)).toBe(expectedCode);
    });
  },
);

test.each([
  ["1,000", ".", "ambiguousSeparator"],
  ["1.250", ",", "ambiguousSeparator"],
  ["1.250", "٫", "ambiguousSeparator"],
  ["1,000", ",", 1],
  ["1.250", ".", 1.25],
])(
  "%s on a device whose decimal separator is %s gives %s",
  (text, separator, expected) => {
    expect(parseDose(text, separator)).toBe(expected);
  },
);

test("every formatted dose parses back to itself, in both numeral styles", () => {
  const formatterCases = ["western", "arabicIndic"].flatMap((numerals) =>
    SEPARATORS.map((decimalSeparator) => ({
      decimalSeparator,
      ...createLocalizationFixture({ numerals }, { decimalSeparator }),
    })),
  );

  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 9_999_000 }),
      fc.constantFrom(...formatterCases),
      (thousandths, { formatters, decimalSeparator }) => {
        expect(
          parseDose(
            formatters.formatDecimal(thousandths / 1000),
            decimalSeparator,
          ),
        ).toBe(thousandths / 1000);
      },
    ),
  );
});

describe("the weight form", () => {
  const parseWeight = (
    text,
    unit,
    { measuredAt = "2027-01-11", original = null } = {},
  ) =>
    readResult(
      createWeightForm({
        today: "2027-01-11",
        deviceSeparator: ".",
        original,
      }).safeParse({ measurement: { text, unit }, measuredAt, note: "" }),
    );

  test.each([
    ["20", "kg", 20],
    ["400", "kg", 400],
    ["44", "lb", 19.95806428],
    ["882", "lb", 400.06847034],
  ])("accepts %s %s, unrounded in kg", (text, unit, expectedKg) => {
    expect(parseWeight(text, unit).valueKg).toBeCloseTo(expectedKg, 8);
  });

  test.each([
    ["19.9", "kg"],
    ["400.1", "kg"],
    ["43.9", "lb"],
    ["882.1", "lb"],
  ])("rejects %s %s", (text, unit) => {
    expect(parseWeight(text, unit)).toBe("weightOutOfRange");
  });

  test("rejects a future date", () => {
    expect(parseWeight("90", "kg", { measuredAt: "2027-01-12" })).toBe(
      "dateInFuture",
    );
  });

  test("keeps an untouched value even if its rounded text is out of range", () => {
    const original = {
      entry: createWeightFixture("2027-01-11", 400.06847034),
      measurement: { text: "400.1", unit: "kg" },
    };

    expect(parseWeight("400.1", "kg", { original }).valueKg).toBe(400.06847034);
  });

  test("keeps an untouched date that is in the future after travelling west", () => {
    const original = {
      entry: createWeightFixture("2027-01-12", 90),
      measurement: { text: "90.0", unit: "kg" },
    };

    expect(
      parseWeight("91", "kg", { original, measuredAt: "2027-01-12" })
        .measuredAt,
    ).toBe("2027-01-12");
  });
});

test("every weight typed in lb is displayed as typed", () => {
  fc.assert(
    fc.property(fc.integer({ min: 440, max: 8820 }), (tenths) => {
      expect(roundWeight(toKilograms(tenths / 10, "lb"), "lb")).toBe(
        tenths / 10,
      );
    }),
  );
});

test("a weight change is the difference of the displayed values", () => {
  expect(computeWeightChange(90.04, 89.96, "kg")).toBe(0);
});
