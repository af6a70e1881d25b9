import { StyleSheet, View } from "react-native";
import { useTheme, useThemedStyles } from "../hooks/useTheme";
import { BORDER, RADIUS, SPACING } from "../theme/metrics";
import type { Theme } from "../theme/theme";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

type Props<Value> = {
  label: string;
  options: { label: string; value: Value }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** More segments than this take the width of their labels, so that they fit a small phone. */
const MAX_EQUAL_SEGMENT_COUNT = 3;

export const SegmentedControl = <Value,>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) => {
  const styles = useThemedStyles(buildStyles);
  const hasEqualWidths =
    !useTheme().isLargeText && options.length <= MAX_EQUAL_SEGMENT_COUNT;

  return (
    <View
      accessibilityRole="radiogroup"
      aria-label={label}
      style={styles.track}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            label={option.label}
            accessibilityRole="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              hasEqualWidths && styles.equalWidth,
              isSelected && styles.selected,
            ]}
          >
            <AppText
              variant="labelStrong"
              color={isSelected ? "text" : "secondaryText"}
              isCentered
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    track: {
      flexDirection: "row",
      flexWrap: "wrap",
      padding: SPACING.xs,
      borderRadius: RADIUS.field,
      backgroundColor: colors.field,
    },
    segment: {
      flexGrow: 1,
      justifyContent: "center",
      paddingHorizontal: SPACING.xs,
      borderRadius: RADIUS.tile,
    },
    equalWidth: { flexBasis: 0 },
    selected: {
      backgroundColor: colors.raised,
      boxShadow: [
        {
          offsetX: 0,
          offsetY: BORDER.thin,
          blurRadius: SPACING.xs,
          color: colors.shadow,
        },
      ],
    },
  });
