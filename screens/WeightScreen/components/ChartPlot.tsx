import { memo } from "react";
import Svg, { Circle, Path } from "react-native-svg";
import { WeightLine } from "../../../components/WeightLine";
import { useTheme } from "../../../hooks/useTheme";
import { BORDER, CHART, SPACING } from "../../../theme/metrics";
import {
  buildDoseMarkerPath,
  buildGridPath,
  type ChartLayout,
  type Frame,
  MAX_DOTTED_POINT_COUNT,
} from "../../../utils/chartLayout";

type Props = {
  layout: ChartLayout;
  frame: Frame;
  width: number;
  height: number;
};

// Memoised, so that dragging over the chart redraws only the readout.
export const ChartPlot = memo(function ChartPlot({
  layout,
  frame,
  width,
  height,
}: Props) {
  const { colors } = useTheme();
  const { points } = layout;
  const dottedPoints =
    points.length <= MAX_DOTTED_POINT_COUNT ? points : points.slice(-1);

  return (
    <Svg width={width} height={height}>
      <Path
        d={buildGridPath(layout, frame)}
        stroke={colors.divider}
        strokeWidth={BORDER.thin}
      />
      <Path
        d={buildDoseMarkerPath(layout, frame, SPACING.md)}
        stroke={colors.accent}
        strokeWidth={BORDER.thin}
        strokeDasharray={CHART.markerDash}
      />
      <WeightLine points={points} baselineY={frame.bottom} />
      {dottedPoints.map(({ x, y }, index) => {
        const isLast = index === dottedPoints.length - 1;
        return (
          <Circle
            key={index}
            testID="weight-point"
            cx={x}
            cy={y}
            r={isLast ? CHART.lastPointRadius : CHART.pointRadius}
            fill={isLast ? colors.weight : colors.background}
            stroke={colors.weight}
            strokeWidth={BORDER.medium}
          />
        );
      })}
    </Svg>
  );
});
