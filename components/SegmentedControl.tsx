import { StyleSheet, View } from "react-native";
import { useThemedStyles } from "../hooks/useTheme";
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

export const SegmentedControl = <Value,>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) => {
  const styles = useThemedStyles(buildStyles);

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
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant={isSelected ? "labelStrong" : "label"}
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

const buildStyles = ({ colors, isLargeText }: Theme) =>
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
      flexBasis: isLargeText ? "auto" : 0,
      justifyContent: "center",
      paddingHorizontal: isLargeText ? SPACING.sm : SPACING.xxs,
      borderRadius: RADIUS.tile,
    },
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
