import * as fc from "fast-check";
import { addDays } from "../../domain/calendar";
import { computeValueAxis } from "../../utils/chartAxes";
import { computeChartLayout } from "../../utils/chartLayout";
import { createLocalizationFixture } from "../support/fixtures";

const localization = createLocalizationFixture();
const WIDTH = 340;

const computeLayout = (options) =>
  computeChartLayout(
    {
      points: [{ measuredAt: "2027-01-11", valueKg: 90 }],
      doseChanges: [],
      range: { startDate: "2027-01-01", endDate: "2027-01-11" },
      frame: { left: 0, right: 300, top: 0, bottom: 100 },
      width: WIDTH,
      fontSize: 12,
      ...options,
    },
    localization,
  );

test.each([
  [
    [89, 94.2],
    [88, 90, 92, 94, 96],
  ],
  [
    [196.2, 198.4],
    [196, 196.5, 197, 197.5, 198, 198.5],
  ],
  [[90], [89.5, 90, 90.5]],
  [
    [90.2, 90.2],
    [89.5, 90, 90.5, 91],
  ],
  [
    [44, 882],
    [0, 200, 400, 600, 800, 1000],
  ],
])("the values %j get the round ticks %j", (values, expectedTicks) => {
  expect(computeValueAxis(values).ticks).toEqual(expectedTicks);
});

test("points are spaced by date, not by index", () => {
  const points = ["2027-01-01", "2027-01-02", "2027-01-11"].map(
    (measuredAt) => ({ measuredAt, valueKg: 90 }),
  );

  expect(computeLayout({ points }).points.map((point) => point.x)).toEqual([
    0, 30, 300,
  ]);
});

test("a single point is centred vertically", () => {
  expect(computeLayout({}).points[0].y).toBe(50);
});

test("labels stay inside the chart and never overlap", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 7, max: 7300 }),
      fc.array(fc.nat(100), { minLength: 1, maxLength: 40 }),
      (dayCount, percentages) => {
        const range = {
          startDate: addDays("2027-01-11", -dayCount),
          endDate: "2027-01-11",
        };
        const doseChanges = percentages
          .sort((first, second) => first - second)
          .map((percentage) => ({
            startDate: addDays(
              range.startDate,
              Math.floor((dayCount * percentage) / 100),
            ),
            doseAmount: 12.5,
            doseUnit: "mg",
          }));
        const { doseLabels, dateLabels } = computeLayout({
          range,
          doseChanges,
        });

        for (const labels of [doseLabels, dateLabels]) {
          const edges = [
            0,
            ...labels.flatMap(({ left, width }) => [left, left + width]),
            WIDTH + 1e-9,
          ];
          expect(labels.length).toBeGreaterThan(0);
          expect(edges).toEqual(
            [...edges].sort((first, second) => first - second),
          );
        }
      },
    ),
  );
});
