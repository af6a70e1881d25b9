import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useThemedStyles } from "../../hooks/useTheme";
import { RADIUS, SIZE, SPACING } from "../../theme/metrics";
import type { Theme } from "../../theme/theme";
import { AppText } from "../AppText";

type Props = PropsWithChildren<{ title: string; action?: ReactNode }>;

/** The plain header of a tab, ending in the rounded top edge of the tinted panel. */
export const TabHeader = ({ title, action, children }: Props) => {
  const { height } = useWindowDimensions();
  const styles = useThemedStyles(buildStyles);

  return (
    <View style={styles.header}>
      {/* Keeps the header's colour above it when the user pulls the page down. */}
      <View style={[styles.overscroll, { height, top: -height }]} />
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <AppText accessibilityRole="header" variant="title">
            {title}
          </AppText>
          {action}
        </View>
        {children}
      </View>
      <View style={styles.panelEdge} />
    </View>
  );
};

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    // The negative margin lets the panel's content start within the rounded edge.
    header: {
      backgroundColor: colors.background,
      marginBottom: SPACING.lg - RADIUS.panel,
    },
    overscroll: {
      position: "absolute",
      width: "100%",
      backgroundColor: colors.background,
    },
    content: {
      gap: SPACING.sm,
      paddingHorizontal: SPACING.xl,
      paddingTop: SPACING.sm,
      paddingBottom: SPACING.md,
    },
    titleRow: {
      flexDirection: "row",
      flexWrap: "wrap",
      alignItems: "center",
      justifyContent: "space-between",
      columnGap: SPACING.md,
      rowGap: SPACING.xs,
      minHeight: SIZE.touchTarget,
    },
    panelEdge: {
      height: RADIUS.panel,
      borderTopLeftRadius: RADIUS.panel,
      borderTopRightRadius: RADIUS.panel,
      backgroundColor: colors.panel,
    },
  });
