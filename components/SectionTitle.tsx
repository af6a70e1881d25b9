import { StyleSheet } from "react-native";
import { SPACING } from "../theme/metrics";
import { AppText } from "./AppText";

type Props = { title: string };

export const SectionTitle = ({ title }: Props) => (
  <AppText accessibilityRole="header" variant="bodyStrong" style={styles.title}>
    {title}
  </AppText>
);

const styles = StyleSheet.create({
  title: {
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});
