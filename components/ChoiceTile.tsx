import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { useFormatters } from "../hooks/useFormatters";
import { useThemedStyles } from "../hooks/useTheme";
import { BORDER, RADIUS, SPACING } from "../theme/metrics";
import type { Theme } from "../theme/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

type Props = {
  title: string;
  detail?: string;
  value?: string;
  accessibilityRole: "radio" | "checkbox";
  isSelected: boolean;
  onPress: () => void;
  /** "compact" has no indicator icon; its border marks the selection. */
  size?: "large" | "medium" | "compact";
  style?: StyleProp<ViewStyle>;
};

export const ChoiceTile = ({
  title,
  detail,
  value,
  accessibilityRole,
  isSelected,
  onPress,
  size = "large",
  style,
}: Props) => {
  const { joinList } = useFormatters();
  const styles = useThemedStyles(buildStyles);
  const color = isSelected ? "onAccentContainer" : "text";
  const isLarge = size === "large";

  return (
    <Touchable
      label={joinList(title, value)}
      accessibilityHint={detail}
      accessibilityRole={accessibilityRole}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, styles[size], isSelected && styles.selected, style]}
    >
      {size !== "compact" && (
        <Icon
          name={isSelected ? "checked" : "unchecked"}
          color={isSelected ? color : "secondaryText"}
        />
      )}
      <View style={styles.content}>
        <View style={styles.text}>
          <AppText
            variant={isLarge ? "bodyStrong" : "labelStrong"}
            color={color}
          >
            {title}
          </AppText>
          {detail && (
            <AppText
              variant={isLarge ? "label" : "caption"}
              color="secondaryText"
            >
              {detail}
            </AppText>
          )}
        </View>
        {value && (
          <AppText variant="bodyStrong" color={color} style={styles.text}>
            {value}
          </AppText>
        )}
      </View>
    </Touchable>
  );
};

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    tile: {
      flexDirection: "row",
      alignItems: "center",
      gap: SPACING.sm,
      borderRadius: RADIUS.field,
      borderWidth: BORDER.thick,
      borderColor: colors.field,
      backgroundColor: colors.field,
    },
    large: {
      gap: SPACING.md,
      padding: SPACING.md,
      borderRadius: RADIUS.button,
    },
    medium: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.md },
    compact: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xxs },
    selected: {
      borderColor: colors.accent,
      backgroundColor: colors.accentContainer,
    },
    content: {
      flex: 1,
      flexDirection: "row",
      flexWrap: "wrap",
      alignItems: "center",
      justifyContent: "space-between",
      columnGap: SPACING.sm,
    },
    text: { flexShrink: 1 },
  });
