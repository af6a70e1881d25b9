import { StyleSheet, View } from "react-native";
import { SPACING } from "../theme/metrics";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

type Props = { text: string };

export const Footnote = ({ text }: Props) => (
  <View style={styles.row}>
    <Icon name="info" color="secondaryText" />
    <AppText variant="label" color="secondaryText" style={styles.text}>
      {text}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  // The automatic margin keeps a footnote at the bottom of a short page.
  row: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: SPACING.sm,
    marginTop: "auto",
  },
  text: { flex: 1 },
});
