import { StyleSheet, View } from "react-native";
import { useFormatters } from "../hooks/useFormatters";
import { useThemedStyles } from "../hooks/useTheme";
import { BORDER, RADIUS, SIZE } from "../theme/metrics";
import type { Theme } from "../theme/theme";
import type { CalendarDate } from "../types/time";
import { AppText } from "./AppText";

type Props = { date: CalendarDate; isFilled: boolean; isOutlined?: boolean };

export const DayCircle = ({ date, isFilled, isOutlined = false }: Props) => {
  const { formatDay } = useFormatters();
  const styles = useThemedStyles(buildStyles);

  return (
    <View
      style={[
        styles.circle,
        isOutlined && styles.outlined,
        isFilled && styles.filled,
      ]}
    >
      <AppText
        variant="gridValue"
        color={isFilled ? "onAccent" : "text"}
        isCentered
      >
        {formatDay(date)}
      </AppText>
    </View>
  );
};

const buildStyles = ({ colors, isLargeText }: Theme) =>
  StyleSheet.create({
    circle: {
      width: isLargeText ? SIZE.tile : SIZE.dayCircle,
      aspectRatio: 1,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: RADIUS.full,
    },
    outlined: { borderWidth: BORDER.medium, borderColor: colors.accent },
    filled: { backgroundColor: colors.accent },
  });
