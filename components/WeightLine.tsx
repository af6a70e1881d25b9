import { useId } from "react";
import { Defs, LinearGradient, Path, Stop } from "react-native-svg";
import { useTheme } from "../hooks/useTheme";
import { CHART } from "../theme/metrics";
import {
  buildAreaPath,
  buildLinePath,
  type PlottedPoint,
} from "../utils/chartLayout";

type Props = { points: PlottedPoint[]; baselineY: number };

/** The weight line with a fading area below it. It must be inside an Svg. */
export const WeightLine = ({ points, baselineY }: Props) => {
  const { colors } = useTheme();
  const gradientId = useId();

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop
            offset={0}
            stopColor={colors.weight}
            stopOpacity={CHART.areaOpacity}
          />
          <Stop offset={1} stopColor={colors.weight} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={buildAreaPath(points, baselineY)} fill={`url(#${gradientId})`} />
      <Path
        d={buildLinePath(points)}
        fill="none"
        stroke={colors.weight}
        strokeWidth={CHART.lineWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
};
