import { type Ref, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { useTheme, useThemedStyles } from "../../hooks/useTheme";
import { BORDER, RADIUS, SIZE, SPACING } from "../../theme/metrics";
import type { Theme } from "../../theme/theme";

type Props = Omit<TextInputProps, "onFocus" | "onBlur"> & {
  label: string;
  hasError: boolean;
  isAmount?: boolean;
  ref?: Ref<TextInput>;
};

export const TextBox = ({
  label,
  hasError,
  isAmount = false,
  ...inputProps
}: Props) => {
  const { colors } = useTheme();
  const styles = useThemedStyles(buildStyles);
  const [isFocused, setFocused] = useState(false);

  return (
    <TextInput
      aria-label={label}
      allowFontScaling={false}
      autoComplete="off"
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.accent}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={[
        styles.box,
        isAmount && styles.amount,
        isFocused && styles.focused,
        hasError && styles.invalid,
      ]}
      {...inputProps}
    />
  );
};

const buildStyles = ({ colors, typography, direction }: Theme) =>
  StyleSheet.create({
    box: {
      minHeight: SIZE.field,
      padding: SPACING.md,
      borderRadius: RADIUS.field,
      borderWidth: BORDER.thick,
      borderColor: colors.field,
      backgroundColor: colors.field,
      color: colors.text,
      fontSize: typography.body.fontSize,
      // Unlike Text, TextInput does not mirror textAlign.
      textAlign: direction === "rtl" ? "right" : "left",
    },
    amount: {
      paddingVertical: SPACING.sm,
      fontSize: typography.subtitle.fontSize,
      fontWeight: typography.subtitle.fontWeight,
    },
    focused: { borderColor: colors.accent },
    invalid: { borderColor: colors.danger },
  });
