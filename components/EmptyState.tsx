import { StyleSheet, View } from "react-native";
import { SPACING } from "../theme/metrics";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Illustration, type IllustrationName } from "./Illustration";

type Props = {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
};

export const EmptyState = ({ illustration, title, message, action }: Props) => (
  <View style={styles.container}>
    <Illustration name={illustration} />
    <View style={styles.text}>
      <AppText accessibilityRole="header" variant="subtitle" isCentered>
        {title}
      </AppText>
      {message && (
        <AppText color="secondaryText" isCentered>
          {message}
        </AppText>
      )}
    </View>
    {action && <Button label={action.label} onPress={action.onPress} />}
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: "center",
    gap: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxxl,
  },
  text: { gap: SPACING.sm },
});
