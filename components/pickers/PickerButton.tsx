import {
  Keyboard,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { useFormatters } from "../../hooks/useFormatters";
import { useThemedStyles } from "../../hooks/useTheme";
import { BORDER, RADIUS, SIZE, SPACING } from "../../theme/metrics";
import type { Theme } from "../../theme/theme";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { Touchable } from "../Touchable";

type Props = {
  label: string;
  icon: "calendar" | "clock";
  value: string;
  isExpanded: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

/** Shows a date or time, and expands an inline picker below it. */
export const PickerButton = ({
  label,
  icon,
  value,
  isExpanded,
  onPress,
  style,
}: Props) => {
  const { joinList } = useFormatters();
  const styles = useThemedStyles(buildStyles);

  const handlePress = (): void => {
    Keyboard.dismiss();
    onPress();
  };

  return (
    <Touchable
      label={joinList(label, value)}
      aria-expanded={isExpanded}
      onPress={handlePress}
      style={[styles.button, isExpanded && styles.expanded, style]}
    >
      <Icon name={icon} />
      <AppText style={styles.value}>{value}</AppText>
    </Touchable>
  );
};

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    button: {
      flexDirection: "row",
      alignItems: "center",
      gap: SPACING.sm,
      minHeight: SIZE.field,
      maxWidth: "100%",
      paddingHorizontal: SPACING.md,
      borderRadius: RADIUS.field,
      borderWidth: BORDER.thick,
      borderColor: colors.field,
      backgroundColor: colors.field,
    },
    expanded: { borderColor: colors.accent },
    value: { flexShrink: 1 },
  });
