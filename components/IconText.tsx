import { StyleSheet, View } from "react-native";
import { useThemedStyles } from "../hooks/useTheme";
import { SPACING } from "../theme/metrics";
import type { Tone } from "../theme/palettes";
import type { Theme } from "../theme/theme";
import { AppText } from "./AppText";
import type { IconName } from "./icons";
import { IconTile } from "./IconTile";

type Props = {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  isOnTint?: boolean;
};

/** An icon tile beside a title and its explanation. */
export const IconText = ({ icon, title, message, tone, isOnTint }: Props) => {
  const styles = useThemedStyles(buildStyles);

  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} tone={tone} isOnTint={isOnTint} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {message && (
          <AppText variant="label" color="secondaryText">
            {message}
          </AppText>
        )}
      </View>
    </View>
  );
};

const buildStyles = ({ isLargeText }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: isLargeText ? "column" : "row",
      alignItems: "flex-start",
      columnGap: SPACING.md,
      rowGap: SPACING.sm,
    },
    text: isLargeText
      ? { alignSelf: "stretch" }
      : { flex: 1, alignSelf: "center" },
  });
