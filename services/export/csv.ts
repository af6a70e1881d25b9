import moment from "moment";
import { MAX_WEIGHT_DECIMALS } from "../../constants/limits";
import { mergeEntries } from "../../domain/entries";
import { getMedicineName } from "../../domain/medicine";
import { getRecordedDateTime } from "../../domain/timeZone";
import { roundWeight } from "../../domain/weight";
import type { Entry } from "../../types/entries";
import type { WeightUnit } from "../../types/preferences";
import type { Medicine, SiteCode } from "../../types/records";
import type { ExportData } from "./ExportData";

const BYTE_ORDER_MARK = "\uFEFF";

const COLUMNS = [
  "type",
  "date",
  "taken_at",
  "medicine",
  "dose",
  "dose_unit",
  "site",
  "weight",
  "weight_unit",
  "note",
] as const;

type Row = Partial<Record<(typeof COLUMNS)[number], string>>;

// The file is the same in every language, so that it stays machine-readable.
const SITE_NAMES: Record<SiteCode, string> = {
  ABD_L: "left abdomen",
  ABD_R: "right abdomen",
  THIGH_L: "left thigh",
  THIGH_R: "right thigh",
  ARM_L: "left arm",
  ARM_R: "right arm",
};

/**
 * A leading apostrophe stops a spreadsheet from evaluating a formula. Semicolons and tabs are quoted
 * too, because some spreadsheets split on them.
 */
const encodeCell = (value: string): string => {
  const text = /^\s*[=+\-@]/.test(value) ? `'${value}` : value;
  return /[",;\t\r\n]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
};

const toRow = (
  { kind, record }: Entry,
  medicines: Medicine[],
  weightUnit: WeightUnit,
): Row => {
  const note = record.note ?? "";
  if (kind === "weight") {
    const weight = String(
      roundWeight(record.valueKg, weightUnit, MAX_WEIGHT_DECIMALS),
    );
    return {
      type: "weight",
      date: record.measuredAt,
      weight,
      weight_unit: weightUnit,
      note,
    };
  }
  return {
    type: "shot",
    date: getRecordedDateTime(record).date,
    taken_at: moment
      .utc(Date.parse(record.takenAt))
      .utcOffset(record.utcOffsetMinutes)
      .locale("en")
      .format("YYYY-MM-DDTHH:mm:ssZ"),
    medicine: getMedicineName(medicines, record.medicineId),
    dose: String(record.doseAmount),
    dose_unit: record.doseUnit,
    site: SITE_NAMES[record.siteCode],
    note,
  };
};

/** RFC 4180, oldest entry first. */
export const buildCsv = (
  { injections, weights, medicines }: ExportData,
  weightUnit: WeightUnit,
): string => {
  const lines = mergeEntries(injections, weights)
    .reverse()
    .map((entry) => toRow(entry, medicines, weightUnit))
    .map((row) =>
      COLUMNS.map((column) => encodeCell(row[column] ?? "")).join(","),
    );
  return `${BYTE_ORDER_MARK}${[COLUMNS.join(","), ...lines].join("\r\n")}\r\n`;
};
