import { useIsFocused } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useToastStore } from "../../hooks/useStores";
import { useThemedStyles } from "../../hooks/useTheme";
import { DURATION, RADIUS, SIZE, SPACING } from "../../theme/metrics";
import type { Theme } from "../../theme/theme";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { Touchable } from "../Touchable";

/** Each page draws the current toast above its own footer; a root overlay would sit behind iOS modals. */
export const ToastHost = () => {
  const toast = useToastStore((state) => state.toast);
  const hideToast = useToastStore((state) => state.hideToast);
  const isFocused = useIsFocused();
  const styles = useThemedStyles(buildStyles);
  if (toast === null || !isFocused) return null;

  const handleAction = (): void => {
    hideToast();
    toast.action?.onPress();
  };

  return (
    <Animated.View
      key={toast.message}
      entering={FadeInDown.duration(DURATION.short)}
      style={styles.toast}
    >
      <Icon name={toast.isError ? "alert" : "checked"} color="inverseAccent" />
      <AppText
        accessibilityRole="alert"
        variant="labelStrong"
        color="onInverse"
        style={styles.message}
      >
        {toast.message}
      </AppText>
      {toast.action && (
        <Touchable
          label={toast.action.label}
          onPress={handleAction}
          style={styles.action}
        >
          <AppText variant="labelStrong" color="inverseAccent">
            {toast.action.label}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
};

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    toast: {
      position: "absolute",
      start: SPACING.lg,
      end: SPACING.lg,
      bottom: SPACING.sm,
      flexDirection: "row",
      alignItems: "center",
      gap: SPACING.md,
      minHeight: SIZE.field,
      paddingHorizontal: SPACING.lg,
      borderRadius: RADIUS.button,
      backgroundColor: colors.inverse,
    },
    message: { flex: 1, paddingVertical: SPACING.md },
    action: { alignItems: "center", justifyContent: "center" },
  });
