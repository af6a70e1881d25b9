import { memo, useId } from "react";
import Svg, {
  Circle,
  Defs,
  Ellipse,
  LinearGradient,
  Path,
  Stop,
} from "react-native-svg";
import { useTheme } from "../../hooks/useTheme";
import { BODY_PATH, FADE_START_Y, HEAD, NAVEL, VIEW_BOX } from "./geometry";

type Props = { width: number; height: number };

export const Silhouette = memo(function Silhouette({ width, height }: Props) {
  const { colors } = useTheme();
  const gradientId = useId();

  return (
    <Svg
      width={width}
      height={height}
      viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
    >
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          y1={FADE_START_Y}
          x2={0}
          y2={VIEW_BOX.height}
        >
          <Stop offset={0} stopColor={colors.diagramFill} />
          <Stop offset={1} stopColor={colors.diagramFill} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Ellipse {...HEAD} fill={colors.diagramFill} />
      <Path d={BODY_PATH} fill={`url(#${gradientId})`} />
      <Circle {...NAVEL} fill={colors.outline} />
    </Svg>
  );
});
