import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { useTheme } from "../hooks/useTheme";
import { SIZE } from "../theme/metrics";
import type { Palette } from "../theme/palettes";

export type IllustrationName = "calendar" | "entries" | "trend" | "storage";

// Each drawing fills a 120 by 120 view box, and stands on a card from (22, 26) to (98, 94).
const DRAWINGS: Record<IllustrationName, (colors: Palette) => ReactNode> = {
  calendar: (colors) => (
    <>
      <Path d="M42 20v12M78 20v12" stroke={colors.accent} strokeWidth={5} />
      <Path
        d="M37 52h0M52 52h0M68 52h0M83 52h0M37 67h0M52 67h0M37 81h0M52 81h0"
        stroke={colors.diagramFill}
        strokeWidth={8}
      />
      <Circle cx={76} cy={74} r={12} fill={colors.accent} />
      <Path d="M71 74l4 4 7-8" stroke={colors.onAccent} />
    </>
  ),
  entries: (colors) => (
    <>
      <Rect x={32} y={37} width={19} height={19} rx={6} fill={colors.accent} />
      <Rect x={32} y={64} width={19} height={19} rx={6} fill={colors.weight} />
      <Path d="M37.5 47l3 3 5-6" stroke={colors.onAccent} />
      <Path d="M36.5 76l4-4 3 2 3-3" stroke={colors.card} strokeWidth={2} />
      <Path
        d="M60 42h27M60 51h16M60 69h27M60 78h16"
        stroke={colors.diagramFill}
        strokeWidth={5}
      />
    </>
  ),
  trend: (colors) => (
    <>
      <Path
        d="M33 44h54M33 60h54M33 76h54"
        stroke={colors.divider}
        strokeWidth={2}
      />
      <Path d="M35 64l16-11 17 13 17-8" stroke={colors.weight} />
      <Circle
        cx={35}
        cy={64}
        r={3.5}
        fill={colors.card}
        stroke={colors.weight}
        strokeWidth={2}
      />
      <Circle cx={85} cy={58} r={5.5} fill={colors.weight} />
    </>
  ),
  storage: (colors) => (
    <>
      <Path
        d="M60 39l17 6v13c0 11-7 19-17 23-10-4-17-12-17-23V45z"
        fill={colors.accentContainer}
        stroke={colors.accent}
      />
      <Path
        d="M53 60h0M60 60h0M67 60h0"
        stroke={colors.accent}
        strokeWidth={4.5}
      />
    </>
  ),
};

type Props = { name: IllustrationName };

export const Illustration = ({ name }: Props) => {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.container}>
      <Svg
        width={SIZE.illustration}
        height={SIZE.illustration}
        viewBox="0 0 120 120"
      >
        <Circle
          cx={60}
          cy={60}
          r={58}
          fill={
            name === "trend" ? colors.weightContainer : colors.accentContainer
          }
        />
        <Rect x={22} y={26} width={76} height={68} rx={14} fill={colors.card} />
        <G
          fill="none"
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {DRAWINGS[name](colors)}
        </G>
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({ container: { alignSelf: "center" } });
