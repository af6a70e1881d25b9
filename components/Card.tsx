import { StyleSheet, View, type ViewProps } from "react-native";
import { useTheme } from "../hooks/useTheme";
import { RADIUS, SPACING } from "../theme/metrics";
import type { ColorName } from "../theme/palettes";

type Props = ViewProps & { color?: ColorName };

export const Card = ({ color = "card", style, ...viewProps }: Props) => {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.card, { backgroundColor: colors[color] }, style]}
      {...viewProps}
    />
  );
};

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACING.lg, gap: SPACING.md },
});
