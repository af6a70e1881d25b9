import { ActivityIndicator, StyleSheet } from "react-native";
import { useTheme } from "../hooks/useTheme";
import { RADIUS, SIZE, SPACING } from "../theme/metrics";
import type { ColorName } from "../theme/palettes";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { Touchable } from "./Touchable";

const VARIANTS = {
  primary: { foreground: "onAccent", background: "accent" },
  tonal: { foreground: "onAccentContainer", background: "accentContainer" },
  card: { foreground: "onAccentContainer", background: "card" },
  danger: { foreground: "danger", background: "dangerContainer" },
  text: { foreground: "accent", background: null },
} satisfies Record<
  string,
  { foreground: ColorName; background: ColorName | null }
>;

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: "large" | "medium" | "small";
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
};

const TEXT_VARIANTS = {
  large: "button",
  medium: "bodyStrong",
  small: "labelStrong",
} as const;

export const Button = ({
  label,
  onPress,
  variant = "primary",
  size = "large",
  icon,
  isDisabled = false,
  isBusy = false,
}: Props) => {
  const { colors } = useTheme();
  const { foreground, background } = VARIANTS[variant];

  return (
    <Touchable
      label={label}
      onPress={isBusy ? undefined : onPress}
      disabled={isDisabled}
      aria-busy={isBusy}
      style={[
        styles.base,
        styles[size],
        background ? { backgroundColor: colors[background] } : styles.text,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && (
        <Icon
          name={icon}
          color={foreground}
          size={size === "small" ? "sm" : "md"}
        />
      )}
      <AppText
        variant={TEXT_VARIANTS[size]}
        color={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  base: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  large: { minHeight: SIZE.button, borderRadius: RADIUS.button },
  medium: { borderRadius: RADIUS.field },
  small: { borderRadius: RADIUS.full, gap: SPACING.xs },
  text: { paddingHorizontal: SPACING.sm },
  label: { flexShrink: 1 },
});
