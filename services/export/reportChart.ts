import { REPORT_METRICS } from "../../theme/report";
import {
  buildDoseMarkerPath,
  buildGridPath,
  buildLinePath,
  type ChartLabel,
  computeChartLayout,
  fitRangeToPoints,
  MAX_DOTTED_POINT_COUNT,
} from "../../utils/chartLayout";
import type { Localization } from "../../utils/localization";
import type { ExportData } from "./ExportData";
import { escapeHtml } from "./html";
import type { ReportBlock } from "./reportPages";

const {
  chartHeight,
  chartInset,
  fontSize,
  lineHeight,
  headingHeight,
  markerTickLength,
  pointRadius,
} = REPORT_METRICS;

const renderLabel = (
  { text, left, width }: Omit<ChartLabel, "x">,
  top: number,
  className = "",
): string =>
  `<bdi class="${className}" style="left:${left}pt;top:${top}pt;width:${width}pt">${escapeHtml(text)}</bdi>`;

export const buildChartBlock = (
  { weightPoints, dosePeriods, range }: ExportData,
  width: number,
  localization: Localization,
): ReportBlock => {
  const { t } = localization.translator;
  const frame = {
    left: chartInset.left,
    right: width - chartInset.right,
    top: chartInset.top,
    bottom: chartHeight - chartInset.bottom,
  };
  const layout = computeChartLayout(
    {
      points: weightPoints,
      doseChanges: dosePeriods,
      range: fitRangeToPoints(range, weightPoints),
      frame,
      width,
      fontSize,
    },
    localization,
  );
  const dots =
    layout.points.length <= MAX_DOTTED_POINT_COUNT ? layout.points : [];
  const labels = [
    ...layout.valueTicks.map(({ text, y }) =>
      renderLabel(
        { text, left: frame.right, width: chartInset.right },
        y - lineHeight / 2,
      ),
    ),
    ...layout.dateLabels.map((label) =>
      renderLabel(label, chartHeight - lineHeight),
    ),
    ...layout.doseLabels.map((label) =>
      renderLabel(label, frame.top - markerTickLength - lineHeight, "dose"),
    ),
  ];
  const title = t("report.chartTitle", {
    unit: t(`units.${localization.settings.weightUnit}`),
  });

  return {
    height: headingHeight + chartHeight,
    html: `<h2>${escapeHtml(title)}</h2><div class="chart">
      <svg width="${width}pt" height="${chartHeight}pt" viewBox="0 0 ${width} ${chartHeight}">
        <path class="grid" d="${buildGridPath(layout, frame)}"/>
        <path class="markers" d="${buildDoseMarkerPath(layout, frame, markerTickLength)}"/>
        <path class="line" d="${buildLinePath(layout.points)}"/>
        ${dots.map(({ x, y }) => `<circle cx="${x}" cy="${y}" r="${pointRadius}"/>`).join("")}
      </svg>${labels.join("")}</div>`,
  };
};
