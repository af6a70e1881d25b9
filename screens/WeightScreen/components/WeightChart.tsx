import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { type AccessibilityActionEvent, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import {
  ADJUST_ACTIONS,
  getAdjustStep,
} from "../../../components/adjustActions";
import { useLocalizationStore } from "../../../hooks/useStores";
import { useTheme } from "../../../hooks/useTheme";
import { SPACING } from "../../../theme/metrics";
import type { WeightSeries } from "../../../types/entries";
import {
  computeChartLayout,
  findNearestIndex,
  fitRangeToPoints,
} from "../../../utils/chartLayout";
import { getChartFrame, getChartHeight } from "./chartFrame";
import { ChartLabels } from "./ChartLabels";
import { ChartPlot } from "./ChartPlot";
import { PointReadout } from "./PointReadout";

type Props = { series: WeightSeries; width: number };

/** Touch, drag or a screen reader's adjust gesture selects a point. `series` has at least one. */
export const WeightChart = ({ series, width }: Props) => {
  const { t } = useTranslation();
  const theme = useTheme();
  const localization = useLocalizationStore((state) => state);
  const { formatters } = localization;
  const height = getChartHeight(theme);

  const frame = useMemo(() => getChartFrame(theme, width), [theme, width]);
  const layout = useMemo(
    () =>
      computeChartLayout(
        {
          ...series,
          range: fitRangeToPoints(series.range, series.points),
          frame,
          width,
          fontSize: theme.typography.gridLabel.fontSize,
        },
        localization,
      ),
    [series, frame, width, theme, localization],
  );
  const { points } = layout;

  // A selection belongs to one series, so a new range or an edit clears it.
  const [selection, setSelection] = useState<{
    series: WeightSeries;
    index: number;
  }>();
  const selectedIndex = selection?.series === series ? selection.index : null;
  const selectedPoint =
    selectedIndex === null ? undefined : points[selectedIndex];
  const readout =
    selectedPoint &&
    formatters.joinList(
      formatters.formatWeight(selectedPoint.valueKg),
      formatters.formatWeekdayDate(selectedPoint.measuredAt),
    );

  const selectIndex = (index: number): void => {
    if (index !== selectedIndex && index in points)
      setSelection({ series, index });
  };
  const handleTouch = ({ x }: { x: number }): void =>
    selectIndex(findNearestIndex(points, x));
  const handleAdjust = (event: AccessibilityActionEvent): void =>
    selectIndex(
      selectedIndex === null
        ? points.length - 1
        : selectedIndex + getAdjustStep(event),
    );

  const gesture = Gesture.Race(
    Gesture.Pan()
      .withTestId("weight-chart-pan")
      .runOnJS(true)
      .activeOffsetX([-SPACING.sm, SPACING.sm])
      .onUpdate(handleTouch),
    Gesture.Tap().runOnJS(true).onEnd(handleTouch),
  );

  const values = points.map((point) => point.valueKg);
  const summary = t("weight.chartSummary", {
    trend:
      formatters.formatWeightTrend(points) ??
      formatters.formatWeight(values[0] ?? 0),
    lowest: formatters.formatWeight(Math.min(...values)),
    highest: formatters.formatWeight(Math.max(...values)),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={summary}
        aria-valuetext={readout}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={handleAdjust}
        style={{ width, height, direction: "ltr" }}
      >
        <View style={[StyleSheet.absoluteFill, styles.content]}>
          <ChartPlot
            layout={layout}
            frame={frame}
            width={width}
            height={height}
          />
          <ChartLabels layout={layout} frame={frame} width={width} />
          {selectedPoint && readout && (
            <PointReadout point={selectedPoint} text={readout} frame={frame} />
          )}
        </View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({ content: { pointerEvents: "none" } });
