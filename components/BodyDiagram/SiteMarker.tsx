import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";
import { useThemedStyles } from "../../hooks/useTheme";
import { BORDER, DURATION, OPACITY, RADIUS } from "../../theme/metrics";
import type { Theme } from "../../theme/theme";
import type { SiteCode } from "../../types/records";
import { Icon } from "../Icon";
import { getSiteBox, MARKER_DIAMETER } from "./geometry";

type Props = { code: SiteCode; scale: number };

const MIN_SCALE_FOR_SMALL_ICON = 0.7;

export const SiteMarker = ({
  code,
  scale,
  state,
}: Props & { state: "available" | "last" | "checked" }) => {
  const styles = useThemedStyles(buildStyles);
  const isChecked = state === "checked";

  return (
    <View
      style={[
        styles.marker,
        styles[state],
        getSiteBox(
          code,
          isChecked ? MARKER_DIAMETER.checked : MARKER_DIAMETER.site,
          scale,
        ),
      ]}
    >
      {isChecked && <Icon name="check" color="onAccent" size="sm" />}
    </View>
  );
};

/** The next or selected site. It slides when `code` changes. */
export const SelectedSiteMarker = ({ code, scale }: Props) => {
  const styles = useThemedStyles(buildStyles);
  const { left, top, ...haloSize } = getSiteBox(
    code,
    MARKER_DIAMETER.halo,
    scale,
  );
  const { width, height } = getSiteBox(code, MARKER_DIAMETER.checked, scale);
  const position = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(left, { duration: DURATION.medium }) },
      { translateY: withTiming(top, { duration: DURATION.medium }) },
    ],
  }));

  return (
    <Animated.View style={[styles.marker, styles.origin, haloSize, position]}>
      <View style={[styles.marker, styles.halo, haloSize]} />
      <View style={[styles.marker, styles.checked, { width, height }]}>
        <Icon
          name="check"
          color="onAccent"
          size={scale < MIN_SCALE_FOR_SMALL_ICON ? "xs" : "sm"}
        />
      </View>
    </Animated.View>
  );
};

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    marker: {
      position: "absolute",
      alignItems: "center",
      justifyContent: "center",
      borderRadius: RADIUS.full,
    },
    origin: { left: 0, top: 0 },
    available: {
      backgroundColor: colors.card,
      borderWidth: BORDER.medium,
      borderColor: colors.outline,
    },
    last: { backgroundColor: colors.outline },
    checked: { backgroundColor: colors.accent },
    halo: { backgroundColor: colors.accent, opacity: OPACITY.halo },
  });
