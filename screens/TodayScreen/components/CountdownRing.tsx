import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg, { G, Path } from "react-native-svg";
import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { DAYS_PER_WEEK } from "../../../constants/units";
import { useFormatters } from "../../../hooks/useFormatters";
import { useTheme } from "../../../hooks/useTheme";
import { DURATION, SIZE } from "../../../theme/metrics";

type Props = { dayCount: number };

const AnimatedPath = Animated.createAnimatedComponent(Path);

const CENTER = SIZE.countdownRing / 2;
const RING_RADIUS = CENTER - SIZE.countdownStroke / 2;
/** The space at each end of a segment, as a fraction of the segment's share of the ring. */
const SEGMENT_INSET = 0.15;
const LARGE_TEXT_ENLARGEMENT = 1.3;

const getRingPoint = (position: number): string => {
  const angle = (2 * Math.PI * position) / DAYS_PER_WEEK;
  return `${CENTER + RING_RADIUS * Math.sin(angle)} ${CENTER - RING_RADIUS * Math.cos(angle)}`;
};

const SEGMENT_PATHS = Array.from(
  { length: DAYS_PER_WEEK },
  (_, index) =>
    `M${getRingPoint(index + SEGMENT_INSET)}A${RING_RADIUS} ${RING_RADIUS} 0 0 1 ${getRingPoint(index + 1 - SEGMENT_INSET)}`,
);

const FilledSegment = ({
  index,
  filledCount,
}: {
  index: number;
  filledCount: SharedValue<number>;
}) => {
  const animatedProps = useAnimatedProps(() => ({
    strokeOpacity: Math.min(1, Math.max(0, filledCount.get() - index)),
  }));
  return (
    <AnimatedPath d={SEGMENT_PATHS[index]} animatedProps={animatedProps} />
  );
};

/** One segment for each day of the week; the ring is full on the day of the shot. */
export const CountdownRing = ({ dayCount }: Props) => {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const { colors, isLargeText } = useTheme();
  const filledCount = useSharedValue(0);
  const size = SIZE.countdownRing * (isLargeText ? LARGE_TEXT_ENLARGEMENT : 1);

  useEffect(() => {
    filledCount.set(
      withTiming(Math.max(0, DAYS_PER_WEEK - dayCount), {
        duration: DURATION.long,
      }),
    );
  }, [dayCount, filledCount]);

  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${SIZE.countdownRing} ${SIZE.countdownRing}`}
      >
        <G
          fill="none"
          stroke={colors.accent}
          strokeWidth={SIZE.countdownStroke}
          strokeLinecap="round"
        >
          <Path d={SEGMENT_PATHS.join("")} stroke={colors.diagramFill} />
          {SEGMENT_PATHS.map((path, index) => (
            <FilledSegment key={path} index={index} filledCount={filledCount} />
          ))}
        </G>
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.center]}>
        {dayCount === 0 ? (
          <Icon name="syringe" color="accent" size="lg" />
        ) : (
          <>
            <AppText variant="value">{formatInteger(dayCount)}</AppText>
            <AppText variant="gridLabel" color="secondaryText">
              {t("today.dayUnit", { count: dayCount })}
            </AppText>
          </>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  center: { alignItems: "center", justifyContent: "center" },
});
