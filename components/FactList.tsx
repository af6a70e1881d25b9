import { StyleSheet, View } from "react-native";
import { useFormatters } from "../hooks/useFormatters";
import { SPACING } from "../theme/metrics";
import { AppText } from "./AppText";
import { Card } from "./Card";

type Props = { facts: { label: string; value: string }[] };

export const FactList = ({ facts }: Props) => {
  const { joinList } = useFormatters();

  return (
    <Card color="field">
      {facts.map(({ label, value }) => (
        <View
          key={label}
          accessible
          aria-label={joinList(label, value)}
          style={styles.row}
        >
          <AppText color="secondaryText">{label}</AppText>
          <AppText variant="bodyStrong" style={styles.value}>
            {value}
          </AppText>
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.md,
  },
  value: { flexShrink: 1 },
});
