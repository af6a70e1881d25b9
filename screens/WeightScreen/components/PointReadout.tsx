import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { useThemedStyles } from "../../../hooks/useTheme";
import { BORDER, CHART, RADIUS, SPACING } from "../../../theme/metrics";
import type { Theme } from "../../../theme/theme";
import type { Frame, PlottedPoint } from "../../../utils/chartLayout";

type Props = { point: PlottedPoint; text: string; frame: Frame };

const DOT_RADIUS = CHART.lastPointRadius + BORDER.thick;

export const PointReadout = ({ point, text, frame }: Props) => {
  const styles = useThemedStyles(buildStyles);

  return (
    <>
      <View style={[styles.line, { left: point.x, height: frame.bottom }]} />
      <View
        style={[
          styles.dot,
          { left: point.x - DOT_RADIUS, top: point.y - DOT_RADIUS },
        ]}
      />
      {/* The spacers slide the bubble with the point, and keep it inside the chart. */}
      <View style={styles.track}>
        <View style={{ flexGrow: point.x - frame.left }} />
        <AppText variant="gridLabel" color="onInverse" style={styles.bubble}>
          {text}
        </AppText>
        <View style={{ flexGrow: frame.right - point.x }} />
      </View>
    </>
  );
};

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    line: {
      position: "absolute",
      top: 0,
      width: BORDER.thin,
      backgroundColor: colors.outline,
    },
    dot: {
      position: "absolute",
      width: 2 * DOT_RADIUS,
      height: 2 * DOT_RADIUS,
      borderRadius: RADIUS.full,
      borderWidth: BORDER.thick,
      borderColor: colors.background,
      backgroundColor: colors.weight,
    },
    track: {
      position: "absolute",
      top: 0,
      width: "100%",
      flexDirection: "row",
      backgroundColor: colors.background,
    },
    bubble: {
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.xs,
      borderRadius: RADIUS.tile,
      backgroundColor: colors.inverse,
    },
  });
