import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { SPACING } from "../theme/metrics";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

type Props = { message: string | null };

export const ErrorText = ({ message }: Props) => {
  useAnnouncement(message);
  if (!message) return null;

  return (
    <View accessible accessibilityRole="alert" style={styles.row}>
      <Icon name="alert" color="danger" />
      <AppText variant="label" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.sm },
  message: { flex: 1 },
});
