import { createFixture } from "../../dev/fixtures/fixtures";
import { buildCsv } from "../../services/export/csv";
import { buildReportHtml, selectPageSetup } from "../../services/export/report";
import { removeIsolates } from "../../utils/numberFormat";
import {
  createInjectionFixture,
  createLocalizationFixture,
  createMedicineFixture,
  createWeightFixture,
  DEVICE_SETTINGS,
  NOW,
} from "../support/fixtures";

const createExportData = (overrides = {}) => ({
  range: { startDate: "2026-12-01", endDate: "2027-01-11" },
  medicines: [createMedicineFixture()],
  injections: [],
  dosePeriods: [],
  weights: [],
  weightPoints: overrides.weights ?? [],
  ...overrides,
});

const createDataWithNote = (note) =>
  createExportData({
    injections: [createInjectionFixture("2027-01-06T08:04Z", { note })],
  });

describe("the CSV", () => {
  test("has a byte order mark, CRLF, recorded offsets and named units, oldest first", () => {
    const data = createExportData({
      injections: [
        createInjectionFixture("2027-01-06T01:05+04:00", {
          utcOffsetMinutes: 240,
          doseAmount: 0.125,
        }),
      ],
      weights: [createWeightFixture("2027-01-04", 68.49244787)],
    });

    expect(buildCsv(data, "lb")).toBe(
      "\uFEFFtype,date,taken_at,medicine,dose,dose_unit,site,weight,weight_unit,note\r\n" +
        "weight,2027-01-04,,,,,,151,lb,\r\n" +
        "shot,2027-01-06,2027-01-06T01:05:00+04:00,Tirzepatide,0.125,mg,left abdomen,,,\r\n",
    );
  });

  test.each([
    ["=1+1", "'=1+1"],
    ["+1", "'+1"],
    ["-1", "'-1"],
    ["@SUM(A1)", "'@SUM(A1)"],
    ["a;=1+1", '"a;=1+1"'],
    ["<b>x</b>", "<b>x</b>"],
    ['ألم, "بسيط"\nزال', '"ألم, ""بسيط""\nزال"'],
  ])("keeps the note %j as text", (note, expectedCell) => {
    expect(
      buildCsv(createDataWithNote(note), "kg").split("left abdomen,,,")[1],
    ).toBe(`${expectedCell}\r\n`);
  });

  test("keeps a medicine name that looks like a formula as text", () => {
    expect(
      buildCsv(
        {
          ...createDataWithNote(null),
          medicines: [createMedicineFixture({ name: "=A1" })],
        },
        "kg",
      ),
    ).toContain(",'=A1,");
  });
});

describe("the PDF report", () => {
  const buildHtml = (data, preferences) =>
    buildReportHtml(
      data,
      selectPageSetup("GB"),
      createLocalizationFixture(preferences),
    );
  const extractText = (html) =>
    removeIsolates(
      html
        .split("<body>")[1]
        .replace(/<[^>]+>/g, "|")
        .replace(/\|+/g, "|"),
    );
  const twoYears = {
    ...createExportData(),
    ...createFixture("plus", Date.parse(NOW), DEVICE_SETTINGS),
  };

  test.each([
    ["US", 612],
    ["GB", 595],
    [null, 595],
  ])("in region %s is %i pt wide", (regionCode, expectedWidth) => {
    expect(selectPageSetup(regionCode).width).toBe(expectedWidth);
  });

  test("lists a shot with its date, time, medicine, dose, site and note", () => {
    expect(extractText(buildHtml(createDataWithNote("=1+1")))).toContain(
      "|6 Jan 2027|08:04|Tirzepatide|5 mg|Left abdomen|=1+1|",
    );
  });

  test("lists each dose period", () => {
    const dosePeriods = [
      {
        medicineId: "medicine-1",
        doseAmount: 2.5,
        doseUnit: "mg",
        startDate: "2026-12-23",
        endDate: "2026-12-30",
        shotCount: 2,
      },
    ];

    expect(extractText(buildHtml(createExportData({ dosePeriods })))).toContain(
      "|23 Dec 2026|30 Dec 2026|Tirzepatide|2.5 mg|2|",
    );
  });

  test("escapes HTML in notes and medicine names", () => {
    const html = buildHtml({
      ...createDataWithNote("<b>x</b>"),
      medicines: [createMedicineFixture({ name: "<b>y</b>" })],
    });

    expect(html).toContain("&lt;b&gt;x&lt;/b&gt;");
    expect(html).not.toContain("<b>");
  });

  test("keeps an Arabic note's comma, quotes and line break", () => {
    expect(
      extractText(buildHtml(createDataWithNote('ألم، "بسيط"\nزال'))),
    ).toContain("ألم، &quot;بسيط&quot;\nزال");
  });

  test("follows the language, numerals and weight unit", () => {
    const html = buildHtml(
      createExportData({ weights: [createWeightFixture("2027-01-04", 90)] }),
      { language: "ar", numerals: "arabicIndic", weightUnit: "lb" },
    );

    expect(extractText(html)).toContain("|٤ يناير ٢٠٢٧|١٩٨٫٤ رطل|");
  });

  test("shows no Western digit with Arabic-Indic numerals", () => {
    expect(
      extractText(
        buildHtml(
          { ...twoYears, weightPoints: twoYears.weights },
          { numerals: "arabicIndic" },
        ),
      ),
    ).not.toMatch(/\d/);
  });

  test("keeps every weight when it spans several pages", () => {
    expect(buildHtml(twoYears).match(/ kg<\/td>/g)).toHaveLength(730);
  });

  test("gives notes in wide characters more pages than notes of the same length in narrow ones", () => {
    const countPages = (character) => {
      const injections = twoYears.injections.map((injection) => ({
        ...injection,
        note: character.repeat(280),
      }));
      return buildHtml(createExportData({ injections })).split("<section>")
        .length;
    };

    expect(countPages("注")).toBeGreaterThan(countPages("n"));
  });

  test("numbers every page and gives it the disclaimer", () => {
    const pages = buildHtml(twoYears).split("<section>").slice(1);

    expect(pages.length).toBeGreaterThan(1);
    pages.forEach((page, index) =>
      expect(page).toMatch(
        new RegExp(
          `Page ${index + 1} of ${pages.length}.*not medical advice`,
          "s",
        ),
      ),
    );
  });
});
