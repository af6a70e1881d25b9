// WebKit neither repeats <thead> nor numbers pages, so the report is split into pages here.
// Heights are estimates in points, on the high side, because the text cannot be measured.
import { REPORT_METRICS } from "../../theme/report";
import { removeIsolates } from "../../utils/numberFormat";
import { escapeHtml } from "./html";

export type ReportBlock = { html: string; height: number };

export type ReportTable = {
  title: string;
  /** `share` is the column's fraction of the table's width. */
  columns: { title: string; share: number }[];
  /** Plain text cells. */
  rows: string[][];
  /** How many copies of the table stand side by side; rows continue from one to the next. */
  panelCount: number;
};

type Size = { width: number; height: number };

const { lineHeight, cellPadding, characterWidth, headingHeight, panelGap } =
  REPORT_METRICS;

/** The extra width of a wide character, as a fraction of `characterWidth`. */
const WIDE_CHARACTER_EXCESS = 0.7;
// Capitals, and CJK characters and emoji (from U+2E80), are wider than `characterWidth`.
const WIDE_CHARACTERS = /[A-Z\u0410-\u042F\u2E80-\uFFFF]/g;

const countCharacterCells = (line: string): number =>
  line.length +
  (line.match(WIDE_CHARACTERS)?.length ?? 0) * WIDE_CHARACTER_EXCESS;

const countLines = (text: string, width: number): number => {
  const charactersPerLine = Math.floor(
    (width - 2 * cellPadding) / characterWidth,
  );
  return removeIsolates(text)
    .split("\n")
    .reduce(
      (total, line) =>
        total +
        Math.max(1, Math.ceil(countCharacterCells(line) / charactersPerLine)),
      0,
    );
};

const measureRow = (
  cells: string[],
  { columns, panelCount }: ReportTable,
  pageWidth: number,
): number => {
  const tableWidth = (pageWidth - (panelCount - 1) * panelGap) / panelCount;
  const lineCounts = cells.map((cell, index) =>
    countLines(cell, tableWidth * (columns[index]?.share ?? 1)),
  );
  return Math.max(...lineCounts) * lineHeight + cellPadding;
};

/** Takes rows from `startIndex` while they fit in `maxHeight`, and always at least one. */
const fitRows = (
  rowHeights: number[],
  startIndex: number,
  maxHeight: number,
): { rowCount: number; height: number } => {
  let rowCount = 1;
  let height = rowHeights[startIndex] ?? 0;
  while (
    height + (rowHeights[startIndex + rowCount] ?? Infinity) <=
    maxHeight
  ) {
    height += rowHeights[startIndex + rowCount] ?? 0;
    rowCount += 1;
  }
  return { rowCount, height };
};

const renderPanel = ({ columns }: ReportTable, rows: string[][]): string => {
  const header = columns
    .map(
      ({ title, share }) =>
        `<th style="width:${share * 100}%">${escapeHtml(title)}</th>`,
    )
    .join("");
  const body = rows
    .map(
      (cells) =>
        `<tr>${cells.map((cell) => `<td>${escapeHtml(cell)}</td>`).join("")}</tr>`,
    )
    .join("");
  return `<table><thead><tr>${header}</tr></thead><tbody>${body}</tbody></table>`;
};

/** Fills pages in order. `pages` holds the HTML of each page's content. */
export class ReportPages {
  readonly pages: string[] = [""];
  private usedHeight = 0;

  constructor(private readonly size: Size) {}

  addBlock({ html, height }: ReportBlock): void {
    this.reserveHeight(height);
    this.pages[this.pages.length - 1] += html;
    this.usedHeight += height;
  }

  /** Repeats the title and the column headers on each page that the table reaches. */
  addTable(table: ReportTable): void {
    const rowHeights = table.rows.map((cells) =>
      measureRow(cells, table, this.size.width),
    );
    const headerHeight = headingHeight + lineHeight + cellPadding;
    let rowIndex = 0;

    while (rowIndex < table.rows.length) {
      this.reserveHeight(headerHeight + (rowHeights[rowIndex] ?? 0));
      const availableHeight = this.size.height - this.usedHeight - headerHeight;
      let panelsHtml = "";
      let tallestPanelHeight = 0;

      for (
        let panelIndex = 0;
        panelIndex < table.panelCount && rowIndex < table.rows.length;
        panelIndex++
      ) {
        const { rowCount, height } = fitRows(
          rowHeights,
          rowIndex,
          availableHeight,
        );
        panelsHtml += renderPanel(
          table,
          table.rows.slice(rowIndex, rowIndex + rowCount),
        );
        tallestPanelHeight = Math.max(tallestPanelHeight, height);
        rowIndex += rowCount;
      }
      this.addBlock({
        html: `<h2>${escapeHtml(table.title)}</h2><div class="panels" style="--panel-count:${table.panelCount}">${panelsHtml}</div>`,
        height: headerHeight + Math.min(tallestPanelHeight, availableHeight),
      });
    }
  }

  /** Starts a new page unless `height` fits on the current one. */
  private reserveHeight(height: number): void {
    if (this.usedHeight === 0 || this.usedHeight + height <= this.size.height)
      return;
    this.pages.push("");
    this.usedHeight = 0;
  }
}
