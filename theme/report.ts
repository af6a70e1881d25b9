import { LIGHT_PALETTE as colors } from "./palettes";

/** Sizes in the PDF report, in points. */
export const REPORT_METRICS = {
  pageMargin: 40,
  /** The running header and footer, plus a safety margin for other print engines. */
  reservedHeight: 110,
  fontSize: 9,
  lineHeight: 13,
  /** An upper estimate, which allows for wide letters and word wrapping. */
  characterWidth: 5.4,
  cellPadding: 5,
  headingHeight: 34,
  titleHeight: 34,
  panelGap: 16,
  chartHeight: 170,
  chartInset: { top: 24, right: 30, bottom: 20, left: 6 },
  markerTickLength: 6,
  pointRadius: 2,
};

const {
  fontSize,
  lineHeight,
  cellPadding,
  headingHeight,
  titleHeight,
  panelGap,
} = REPORT_METRICS;

export const REPORT_CSS = `
* { box-sizing: border-box; margin: 0; }
body { color: ${colors.text}; font: ${fontSize}pt/${lineHeight}pt -apple-system, system-ui, sans-serif;
  font-variant-numeric: tabular-nums; -webkit-print-color-adjust: exact; }
section + section { page-break-before: always; }
header { display: flex; justify-content: space-between; padding-bottom: 6pt;
  border-bottom: 1.5pt solid ${colors.accent}; color: ${colors.secondaryText}; }
footer { margin-top: 12pt; font-size: 8pt; color: ${colors.secondaryText}; }
h1 { height: ${titleHeight}pt; font-size: 18pt; line-height: ${titleHeight}pt; }
h2 { height: ${headingHeight}pt; padding-top: 15pt; font-size: 12pt; color: ${colors.onAccentContainer}; }
dl { display: grid; grid-template-columns: max-content 1fr; column-gap: ${panelGap}pt; }
dt { color: ${colors.secondaryText}; }
dd { font-weight: 600; }
.panels { display: grid; grid-template-columns: repeat(var(--panel-count), 1fr); gap: ${panelGap}pt; align-items: start; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th, td { padding: ${(cellPadding - 1) / 2}pt ${cellPadding}pt; text-align: start; vertical-align: top;
  white-space: pre-wrap; overflow-wrap: anywhere; }
th { background: ${colors.panel}; font-weight: 600; }
td { border-bottom: 0.5pt solid ${colors.divider}; }
.chart { position: relative; direction: ltr; }
.chart svg { display: block; }
.chart bdi { position: absolute; text-align: center; white-space: nowrap; color: ${colors.secondaryText}; }
.chart .dose { border-radius: 7pt; background: ${colors.accentContainer}; color: ${colors.onAccentContainer}; }
.grid { stroke: ${colors.divider}; stroke-width: 0.75; }
.markers { stroke: ${colors.accent}; stroke-width: 0.75; stroke-dasharray: 2 2; }
.line { fill: none; stroke: ${colors.weight}; stroke-width: 1.5; stroke-linejoin: round; }
circle { fill: ${colors.weight}; }
`;
