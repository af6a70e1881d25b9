import { getMedicineName } from "../../domain/medicine";
import { getRecordedDateTime } from "../../domain/timeZone";
import type { Localization } from "../../utils/localization";
import type { ExportData } from "./ExportData";
import type { ReportTable } from "./reportPages";

const formatNoteCell = (
  note: string | null,
  { formatters }: Localization,
): string =>
  note === null
    ? ""
    : note
        .replace(/\s*[\r\n]\s*/g, "\n")
        .split("\n")
        .map(formatters.isolateUserText)
        .join("\n");

export const buildDoseTable = (
  { dosePeriods, medicines }: ExportData,
  { translator: { t }, formatters }: Localization,
): ReportTable => ({
  title: t("report.doses"),
  panelCount: 1,
  columns: [
    { title: t("export.from"), share: 0.2 },
    { title: t("export.to"), share: 0.2 },
    { title: t("medicine.name"), share: 0.3 },
    { title: t("report.dose"), share: 0.18 },
    { title: t("history.filters.shots"), share: 0.12 },
  ],
  rows: dosePeriods.map((period) => [
    formatters.formatFullDate(period.startDate),
    formatters.formatFullDate(period.endDate),
    formatters.isolateUserText(getMedicineName(medicines, period.medicineId)),
    formatters.formatDose(period),
    formatters.formatInteger(period.shotCount),
  ]),
});

export const buildShotTable = (
  { injections, medicines }: ExportData,
  localization: Localization,
): ReportTable => {
  const {
    translator: { t },
    formatters,
  } = localization;
  return {
    title: t("history.filters.shots"),
    panelCount: 1,
    columns: [
      { title: t("date.date"), share: 0.17 },
      { title: t("date.time"), share: 0.11 },
      { title: t("medicine.name"), share: 0.17 },
      { title: t("report.dose"), share: 0.12 },
      { title: t("shot.site"), share: 0.17 },
      { title: t("report.note"), share: 0.26 },
    ],
    rows: injections.map((injection) => {
      const { date, time } = getRecordedDateTime(injection);
      return [
        formatters.formatFullDate(date),
        formatters.formatTime(time),
        formatters.isolateUserText(
          getMedicineName(medicines, injection.medicineId),
        ),
        formatters.formatDose(injection),
        t(`sites.names.${injection.siteCode}`),
        formatNoteCell(injection.note, localization),
      ];
    }),
  };
};

/** Weights can be daily, so they run in three panels, and their notes get a table of their own. */
export const buildWeightTables = (
  { weights }: ExportData,
  localization: Localization,
): ReportTable[] => {
  const {
    translator: { t },
    formatters,
  } = localization;
  return [
    {
      title: t("history.filters.weights"),
      panelCount: 3,
      columns: [
        { title: t("date.date"), share: 0.57 },
        { title: t("weight.title"), share: 0.43 },
      ],
      rows: weights.map(({ measuredAt, valueKg }) => [
        formatters.formatFullDate(measuredAt),
        formatters.formatWeight(valueKg),
      ]),
    },
    {
      title: t("report.weightNotes"),
      panelCount: 1,
      columns: [
        { title: t("date.date"), share: 0.17 },
        { title: t("report.note"), share: 0.83 },
      ],
      rows: weights
        .filter(({ note }) => note !== null)
        .map(({ measuredAt, note }) => [
          formatters.formatFullDate(measuredAt),
          formatNoteCell(note, localization),
        ]),
    },
  ];
};
