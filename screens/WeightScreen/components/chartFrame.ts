import { CHART, SPACING } from "../../../theme/metrics";
import type { Theme } from "../../../theme/theme";
import type { Frame } from "../../../utils/chartLayout";

/** The width of the value axis, in em. It fits a label such as "198.5". */
const VALUE_AXIS_WIDTH = 3.4;

// Above the plot is a row of dose labels; below it is a row of date labels.
const getPlotTop = ({ typography }: Theme): number =>
  typography.gridLabel.lineHeight + SPACING.lg;

export const getChartHeight = (theme: Theme): number =>
  getPlotTop(theme) +
  CHART.plotHeight +
  SPACING.sm +
  theme.typography.gridLabel.lineHeight;

export const getChartFrame = (theme: Theme, width: number): Frame => ({
  left: SPACING.sm,
  right: width - VALUE_AXIS_WIDTH * theme.typography.gridLabel.fontSize,
  top: getPlotTop(theme),
  bottom: getPlotTop(theme) + CHART.plotHeight,
});
