// Chart geometry, shared by the Weight tab, Today's sparkline and the PDF. Time runs left to right
// in every language.
import { addDays, countDaysBetween, getLaterDate } from "../domain/calendar";
import { fromKilograms } from "../domain/weight";
import type { DosePeriod, WeightPoint } from "../types/entries";
import type { CalendarDate, DateRange } from "../types/time";
import { computeDateAxis, computeValueAxis, type DateAxis } from "./chartAxes";
import type { Formatters, Localization } from "./localization";
import { removeIsolates } from "./numberFormat";

export type Frame = {
  left: number;
  right: number;
  top: number;
  bottom: number;
};
export type PlottedPoint = WeightPoint & { x: number; y: number };

/** `x` is the marked position; the label's box spans `left` to `left + width`. */
export type ChartLabel = {
  text: string;
  x: number;
  left: number;
  width: number;
};

export type ChartLayout = {
  points: PlottedPoint[];
  valueTicks: { text: string; y: number }[];
  dateLabels: ChartLabel[];
  /** The position of each dose change, including those whose label did not fit. */
  doseMarkerXs: number[];
  doseLabels: ChartLabel[];
};

type ChartOptions = {
  /** Oldest first; at least one point. */
  points: WeightPoint[];
  doseChanges: DosePeriod[];
  range: DateRange;
  frame: Frame;
  /** The width available to labels, which can exceed `frame`. */
  width: number;
  fontSize: number;
};

// Label widths are estimated, because the PDF cannot measure text. Both values are in em.
const CHARACTER_WIDTH = 0.58;
const LABEL_PADDING = 1.2;
const DATE_LABEL_SPACING = 5;
const MIN_AXIS_DAYS = 7;
/** With more points than this, dots would merge into the line. */
export const MAX_DOTTED_POINT_COUNT = 31;

/** Starts the axis at the first point of `range`, so that a short history still fills the chart. */
export const fitRangeToPoints = (
  range: DateRange,
  points: WeightPoint[],
): DateRange => {
  const firstDate = getLaterDate(
    range.startDate,
    points[0]?.measuredAt ?? range.startDate,
  );
  const latestStartDate = addDays(range.endDate, -MIN_AXIS_DAYS);
  return {
    ...range,
    startDate: firstDate < latestStartDate ? firstDate : latestStartDate,
  };
};

const scaleDate = (
  date: CalendarDate,
  { startDate, endDate }: DateRange,
  { left, right }: Frame,
): number =>
  left +
  ((right - left) * countDaysBetween(startDate, date)) /
    Math.max(1, countDaysBetween(startDate, endDate));

const scaleValue = (
  value: number,
  min: number,
  max: number,
  { top, bottom }: Frame,
): number =>
  min === max
    ? (top + bottom) / 2
    : bottom - ((bottom - top) * (value - min)) / (max - min);

/** Centres each label on its `x`, and drops any that would overlap a later label. */
const layOutLabels = (
  labels: { text: string; x: number }[],
  width: number,
  fontSize: number,
): ChartLabel[] => {
  const visibleLabels: ChartLabel[] = [];
  for (const { text, x } of [...labels].reverse()) {
    const labelWidth =
      (removeIsolates(text).length * CHARACTER_WIDTH + LABEL_PADDING) *
      fontSize;
    const left = Math.max(0, Math.min(x - labelWidth / 2, width - labelWidth));
    if (left + labelWidth <= (visibleLabels[0]?.left ?? Infinity)) {
      visibleLabels.unshift({ text, x, left, width: labelWidth });
    }
  }
  return visibleLabels;
};

const formatDateTick = (
  date: CalendarDate,
  unit: DateAxis["unit"],
  formatters: Formatters,
): string => {
  if (unit === "day") return formatters.formatDayMonth(date);
  return unit === "year" || date.endsWith("-01-01")
    ? formatters.formatYear(date)
    : formatters.formatMonth(date, "short");
};

export const computeChartLayout = (
  { points, doseChanges, range, frame, width, fontSize }: ChartOptions,
  { formatters, settings }: Localization,
): ChartLayout => {
  const toUnit = (point: WeightPoint): number =>
    fromKilograms(point.valueKg, settings.weightUnit);
  const { min, max, ticks, decimalCount } = computeValueAxis(
    points.map(toUnit),
  );
  const dateAxis = computeDateAxis(
    range,
    (frame.right - frame.left) / (DATE_LABEL_SPACING * fontSize),
  );
  const dateTicks = dateAxis.ticks.map((date) => ({
    text: formatDateTick(date, dateAxis.unit, formatters),
    x: scaleDate(date, range, frame),
  }));
  const doseMarkers = doseChanges
    .filter((period) => period.startDate >= range.startDate)
    .map((period) => ({
      text: formatters.formatDose(period),
      x: scaleDate(period.startDate, range, frame),
    }));

  return {
    points: points.map((point) => ({
      ...point,
      x: scaleDate(point.measuredAt, range, frame),
      y: scaleValue(toUnit(point), min, max, frame),
    })),
    valueTicks: ticks.map((value) => ({
      text: formatters.formatDecimal(value, decimalCount),
      y: scaleValue(value, min, max, frame),
    })),
    dateLabels: layOutLabels(dateTicks, width, fontSize),
    doseMarkerXs: doseMarkers.map((marker) => marker.x),
    doseLabels: layOutLabels(doseMarkers, width, fontSize),
  };
};

/** Stretches `points` over the whole of `frame`, without axes. */
export const computeSparklinePoints = (
  points: WeightPoint[],
  frame: Frame,
): PlottedPoint[] => {
  const values = points.map((point) => point.valueKg);
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const range = {
    startDate: points[0]?.measuredAt ?? "",
    endDate: points.at(-1)?.measuredAt ?? "",
  };
  return points.map((point) => ({
    ...point,
    x: scaleDate(point.measuredAt, range, frame),
    y: scaleValue(point.valueKg, min, max, frame),
  }));
};

export const buildLinePath = (points: PlottedPoint[]): string =>
  points
    .map(
      ({ x, y }, index) =>
        `${index === 0 ? "M" : "L"}${x.toFixed(1)} ${y.toFixed(1)}`,
    )
    .join("");

export const buildAreaPath = (
  points: PlottedPoint[],
  baselineY: number,
): string =>
  `${buildLinePath(points)}V${baselineY}H${points[0]?.x.toFixed(1)}Z`;

/** Draws the value grid as one path. */
export const buildGridPath = (
  { valueTicks }: ChartLayout,
  { left, right }: Frame,
): string =>
  valueTicks.map(({ y }) => `M${left} ${y.toFixed(1)}H${right}`).join("");

/** Draws a full-height line for each labelled dose change and a short tick for each of the others. */
export const buildDoseMarkerPath = (
  { doseMarkerXs, doseLabels }: ChartLayout,
  { top, bottom }: Frame,
  tickLength: number,
): string =>
  doseMarkerXs
    .map((x) => {
      const hasLabel = doseLabels.some((label) => label.x === x);
      return `M${x.toFixed(1)} ${bottom}V${hasLabel ? top - tickLength : bottom - tickLength / 3}`;
    })
    .join("");

/** Of several points on one date, it returns the last. */
export const findNearestIndex = (points: PlottedPoint[], x: number): number => {
  const distances = points.map((point) => Math.abs(point.x - x));
  return distances.lastIndexOf(Math.min(...distances));
};
