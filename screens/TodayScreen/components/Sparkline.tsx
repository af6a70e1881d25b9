import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { WeightLine } from "../../../components/WeightLine";
import { useTheme } from "../../../hooks/useTheme";
import { CHART, SIZE, SPACING } from "../../../theme/metrics";
import type { WeightPoint } from "../../../types/entries";
import { computeSparklinePoints } from "../../../utils/chartLayout";

type Props = { points: WeightPoint[] };

const { width, height } = SIZE.sparkline;
const FRAME = {
  left: SPACING.xs,
  right: width - SPACING.sm,
  top: SPACING.sm,
  bottom: height - SPACING.sm,
};

export const Sparkline = ({ points }: Props) => {
  const { colors } = useTheme();
  const plottedPoints = computeSparklinePoints(points, FRAME);
  const lastPoint = plottedPoints.at(-1);

  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <WeightLine points={plottedPoints} baselineY={height} />
        <Circle
          cx={lastPoint?.x}
          cy={lastPoint?.y}
          r={CHART.lastPointRadius}
          fill={colors.weight}
        />
      </Svg>
    </View>
  );
};
