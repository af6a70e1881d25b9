import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useThemedStyles } from "../../hooks/useTheme";
import { SPACING } from "../../theme/metrics";
import type { Theme } from "../../theme/theme";
import { ToastHost } from "../overlays/ToastHost";

type Props = PropsWithChildren<{ footer?: ReactNode }>;

/** The frame of a tab. Its child is a scrolling view that starts with a TabHeader. */
export const TabPage = ({ footer, children }: Props) => {
  const insets = useSafeAreaInsets();
  const styles = useThemedStyles(buildStyles);

  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      <View style={styles.panel}>
        {children}
        <ToastHost />
      </View>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
};

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.background },
    panel: { flex: 1, backgroundColor: colors.panel },
    footer: {
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingTop: SPACING.sm,
      paddingBottom: SPACING.md,
      backgroundColor: colors.panel,
    },
  });
