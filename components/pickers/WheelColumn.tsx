import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useThemedStyles } from "../../hooks/useTheme";
import { DURATION, SIZE, SPACING } from "../../theme/metrics";
import type { Theme } from "../../theme/theme";
import { ADJUST_ACTIONS, getAdjustStep } from "../adjustActions";
import { AppText } from "../AppText";

type Props = {
  label: string;
  itemLabels: string[];
  selectedIndex: number;
  onChange: (index: number) => void;
};

export const WHEEL_ROW_HEIGHT = SIZE.touchTarget;
const WHEEL_VISIBLE_ROW_COUNT = 5;
const CENTER_ROW_OFFSET = (WHEEL_VISIBLE_ROW_COUNT - 1) / 2;

/** Rows drawn on each side of the selection. It also limits how far a fling travels. */
const ROW_RADIUS = 6;
const FLING_SECONDS = 0.12;

const clampValue = (value: number, min: number, max: number): number =>
  Math.min(max, Math.max(min, value));

/** A wheel that works by drag, tap and screen reader. It loops if it has enough items to fill it. */
export const WheelColumn = ({
  label,
  itemLabels,
  selectedIndex,
  onChange,
}: Props) => {
  const styles = useThemedStyles(buildStyles);
  const itemCount = itemLabels.length;
  const isLooping = itemCount > WHEEL_VISIBLE_ROW_COUNT;

  // A row is an item's position on the endless wheel; `turnCount` counts whole revolutions.
  const [turnCount, setTurnCount] = useState(0);
  const [isDragging, setDragging] = useState(false);
  const selectedRow = turnCount * itemCount + selectedIndex;
  const scrollRow = useSharedValue(selectedRow);

  const limitRow = (row: number): number =>
    isLooping ? row : clampValue(row, 0, itemCount - 1);
  const toIndex = (row: number): number =>
    row - Math.floor(row / itemCount) * itemCount;

  const selectRow = (requestedRow: number): void => {
    const row = limitRow(Math.round(requestedRow));
    if (row === selectedRow) return;
    setTurnCount(Math.floor(row / itemCount));
    onChange(toIndex(row));
  };

  useEffect(() => {
    if (!isDragging)
      scrollRow.set(withTiming(selectedRow, { duration: DURATION.short }));
  }, [isDragging, scrollRow, selectedRow]);

  const pan = Gesture.Pan()
    .withTestId(`wheel-pan-${label}`)
    .runOnJS(true)
    .activeOffsetY([-SPACING.xs, SPACING.xs])
    .onStart(() => setDragging(true))
    .onChange(({ changeY }) => {
      const row = limitRow(scrollRow.get() - changeY / WHEEL_ROW_HEIGHT);
      scrollRow.set(row);
      selectRow(row);
    })
    .onEnd(({ velocityY }) => {
      selectRow(
        scrollRow.get() -
          clampValue(
            (velocityY * FLING_SECONDS) / WHEEL_ROW_HEIGHT,
            -ROW_RADIUS,
            ROW_RADIUS,
          ),
      );
      setDragging(false);
    });

  const tap = Gesture.Tap()
    .withTestId(`wheel-tap-${label}`)
    .runOnJS(true)
    .onEnd(({ y }) =>
      selectRow(
        selectedRow + Math.floor(y / WHEEL_ROW_HEIGHT) - CENTER_ROW_OFFSET,
      ),
    );

  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -scrollRow.get() * WHEEL_ROW_HEIGHT }],
  }));

  const rows = Array.from(
    { length: 2 * ROW_RADIUS + 1 },
    (_, index) => selectedRow - ROW_RADIUS + index,
  ).filter((row) => limitRow(row) === row);

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={itemLabels[selectedIndex]}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={(event) =>
          selectRow(selectedRow + getAdjustStep(event))
        }
        style={styles.column}
      >
        <Animated.View aria-hidden style={[styles.rows, scrollStyle]}>
          {rows.map((row) => (
            <View
              key={row}
              style={[
                styles.row,
                { top: (row + CENTER_ROW_OFFSET) * WHEEL_ROW_HEIGHT },
              ]}
            >
              <AppText
                variant={row === selectedRow ? "value" : "gridValue"}
                color={row === selectedRow ? "text" : "secondaryText"}
                isCentered
              >
                {itemLabels[toIndex(row)]}
              </AppText>
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const buildStyles = ({ isLargeText }: Theme) =>
  StyleSheet.create({
    column: {
      width: SIZE.wheelColumn + (isLargeText ? SPACING.md : 0),
      height: WHEEL_VISIBLE_ROW_COUNT * WHEEL_ROW_HEIGHT,
      overflow: "hidden",
    },
    rows: { flex: 1 },
    row: {
      position: "absolute",
      width: "100%",
      height: WHEEL_ROW_HEIGHT,
      justifyContent: "center",
    },
  });
