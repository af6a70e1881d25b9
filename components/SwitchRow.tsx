import { StyleSheet, Switch, View } from "react-native";
import { useTheme, useThemedStyles } from "../hooks/useTheme";
import { RADIUS, SIZE, SPACING } from "../theme/metrics";
import type { Theme } from "../theme/theme";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

type Props = {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the control; the system switch only shows its state. */
export const SwitchRow = ({ label, value, onChange }: Props) => {
  const { colors } = useTheme();
  const styles = useThemedStyles(buildStyles);

  return (
    <Touchable
      label={label}
      accessibilityRole="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <AppText style={styles.label}>{label}</AppText>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          trackColor={{ false: colors.outline, true: colors.accent }}
          thumbColor={colors.switchThumb}
        />
      </View>
    </Touchable>
  );
};

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: "row",
      alignItems: "center",
      gap: SPACING.md,
      minHeight: SIZE.field,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.sm,
      borderRadius: RADIUS.field,
      backgroundColor: colors.field,
    },
    label: { flex: 1 },
    indicator: { pointerEvents: "none" },
  });
