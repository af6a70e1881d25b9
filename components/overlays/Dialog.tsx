import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { DialogRequest } from "../../hooks/useOverlay";
import { useThemedStyles } from "../../hooks/useTheme";
import { DURATION, RADIUS, SIZE, SPACING } from "../../theme/metrics";
import type { Theme } from "../../theme/theme";
import { AppText } from "../AppText";
import { Button } from "../Button";

type Props<Value> = DialogRequest<Value> & {
  onClose: (value: Value | null) => void;
};

export const Dialog = <Value,>({
  title,
  message,
  actions,
  isDelayed = false,
  cancelLabel,
  onClose,
}: Props<Value>) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const styles = useThemedStyles(buildStyles);
  const [isWaiting, setWaiting] = useState(isDelayed);

  useEffect(() => {
    const timer = setTimeout(() => setWaiting(false), DURATION.long);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Animated.View
      entering={FadeIn.duration(DURATION.short)}
      style={[
        styles.scrim,
        {
          paddingTop: insets.top + SPACING.lg,
          paddingBottom: insets.bottom + SPACING.lg,
        },
      ]}
    >
      <View role="alertdialog" aria-label={title} style={styles.dialog}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <AppText accessibilityRole="header" variant="subtitle">
            {title}
          </AppText>
          {message && <AppText color="secondaryText">{message}</AppText>}
        </ScrollView>
        <View style={styles.actions}>
          {actions.map(({ label, value, variant }) => (
            <Button
              key={label}
              label={label}
              variant={variant}
              isDisabled={isWaiting}
              onPress={() => onClose(value)}
            />
          ))}
          <Button
            label={cancelLabel ?? t("common.cancel")}
            variant="text"
            size="medium"
            onPress={() => onClose(null)}
          />
        </View>
      </View>
    </Animated.View>
  );
};

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    scrim: {
      flex: 1,
      alignItems: "center",
      justifyContent: "center",
      paddingHorizontal: SPACING.xl,
      backgroundColor: colors.scrim,
    },
    dialog: {
      width: "100%",
      maxWidth: SIZE.dialogMaxWidth,
      flexShrink: 1,
      borderRadius: RADIUS.panel,
      backgroundColor: colors.card,
      overflow: "hidden",
    },
    content: {
      gap: SPACING.sm,
      padding: SPACING.xxl,
      paddingBottom: SPACING.sm,
    },
    actions: {
      gap: SPACING.sm,
      paddingHorizontal: SPACING.xxl,
      paddingVertical: SPACING.md,
    },
  });
