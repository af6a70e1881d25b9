import { REPORT_CSS, REPORT_METRICS } from "../../theme/report";
import type { Localization } from "../../utils/localization";
import type { PageSetup } from "../files/FileService";
import type { ExportData } from "./ExportData";
import { escapeHtml } from "./html";
import { buildChartBlock } from "./reportChart";
import { type ReportBlock, ReportPages } from "./reportPages";
import {
  buildDoseTable,
  buildShotTable,
  buildWeightTables,
} from "./reportTables";

const LETTER_REGIONS = [
  "US",
  "CA",
  "MX",
  "CL",
  "CO",
  "CR",
  "GT",
  "NI",
  "PA",
  "PH",
  "PR",
  "SV",
  "VE",
  "BZ",
];
const LETTER_SIZE = { width: 612, height: 792 };
const A4_SIZE = { width: 595, height: 842 };

export const selectPageSetup = (regionCode: string | null): PageSetup => ({
  ...(LETTER_REGIONS.includes(regionCode ?? "") ? LETTER_SIZE : A4_SIZE),
  margin: REPORT_METRICS.pageMargin,
});

const formatPeriod = (
  { range }: ExportData,
  { translator: { t }, formatters }: Localization,
): string =>
  t("date.range", {
    start: formatters.formatFullDate(range.startDate),
    end: formatters.formatFullDate(range.endDate),
  });

const buildSummaryBlock = (
  data: ExportData,
  localization: Localization,
): ReportBlock => {
  const {
    translator: { t },
    formatters,
  } = localization;
  const usedMedicineIds = new Set(
    data.injections.map((injection) => injection.medicineId),
  );
  const medicines = data.medicines.filter(({ id, active }) =>
    usedMedicineIds.size > 0 ? usedMedicineIds.has(id) : active,
  );
  const [firstWeight, lastWeight] = [data.weights[0], data.weights.at(-1)];

  const facts: [string, string][] = [
    ...medicines.map(({ name }): [string, string] => [
      t("medicine.name"),
      formatters.isolateUserText(name),
    ]),
    [t("export.period"), formatPeriod(data, localization)],
    [
      t("history.filters.shots"),
      formatters.formatInteger(data.injections.length),
    ],
  ];
  if (firstWeight && lastWeight) {
    const weight = formatters.formatWeight(lastWeight.valueKg);
    const trend = t("weight.changeSince", {
      change: formatters.formatWeightChange(
        firstWeight.valueKg,
        lastWeight.valueKg,
      ),
      date: formatters.formatFullDate(firstWeight.measuredAt),
    });
    facts.push([
      t("report.lastWeight"),
      firstWeight === lastWeight ? weight : formatters.joinList(weight, trend),
    ]);
  }

  const factsHtml = facts
    .map(
      ([term, value]) =>
        `<dt>${escapeHtml(term)}</dt><dd>${escapeHtml(value)}</dd>`,
    )
    .join("");
  return {
    html: `<h1>${escapeHtml(t("report.title"))}</h1><dl>${factsHtml}</dl>`,
    height:
      REPORT_METRICS.titleHeight + facts.length * REPORT_METRICS.lineHeight,
  };
};

/** The report states records only. */
export const buildReportHtml = (
  data: ExportData,
  page: PageSetup,
  localization: Localization,
): string => {
  const {
    translator: { t },
    settings,
  } = localization;
  const width = page.width - 2 * page.margin;

  const report = new ReportPages({
    width,
    height: page.height - 2 * page.margin - REPORT_METRICS.reservedHeight,
  });
  report.addBlock(buildSummaryBlock(data, localization));
  report.addTable(buildDoseTable(data, localization));
  if (data.weightPoints.length > 0)
    report.addBlock(buildChartBlock(data, width, localization));
  report.addTable(buildShotTable(data, localization));
  for (const table of buildWeightTables(data, localization))
    report.addTable(table);

  const heading = escapeHtml(
    t("report.heading", { period: formatPeriod(data, localization) }),
  );
  const disclaimer = escapeHtml(t("report.disclaimer"));
  const sections = report.pages.map((content, index) => {
    const pageNumber = escapeHtml(
      t("report.pageNumber", { number: index + 1, total: report.pages.length }),
    );
    return `<section><header><span>${heading}</span><span>${pageNumber}</span></header>${content}<footer>${disclaimer}</footer></section>`;
  });

  return `<!DOCTYPE html><html lang="${settings.language}" dir="${settings.direction}"><head><meta charset="utf-8">
<title>${escapeHtml(t("report.title"))}</title>
<style>@page { size: ${page.width}pt ${page.height}pt; margin: ${page.margin}pt; }${REPORT_CSS}</style>
</head><body>${sections.join("\n")}</body></html>`;
};
