import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useTheme } from "../hooks/useTheme";
import { SPACING } from "../theme/metrics";
import { AppText } from "./AppText";

type Props = { label: string };

export const LoadingState = ({ label }: Props) => {
  const { colors } = useTheme();

  return (
    <View
      accessible
      accessibilityRole="progressbar"
      aria-label={label}
      style={styles.container}
    >
      <ActivityIndicator aria-hidden color={colors.accent} />
      <AppText variant="label" color="secondaryText" isCentered>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.md,
    padding: SPACING.xxxl,
  },
});
