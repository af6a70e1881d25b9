import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../theme/metrics";
import { AppText } from "../AppText";
import { ErrorText } from "../ErrorText";

type Props = PropsWithChildren<{
  label: string;
  accessory?: ReactNode;
  errorMessage?: string | null;
}>;

/** A label above a control, and the control's error below it. */
export const Field = ({
  label,
  accessory,
  errorMessage = null,
  children,
}: Props) => (
  <View style={styles.field}>
    <View style={styles.labelRow}>
      <AppText variant="labelStrong" color="secondaryText" style={styles.label}>
        {label}
      </AppText>
      {accessory}
    </View>
    {children}
    <ErrorText message={errorMessage} />
  </View>
);

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  // zIndex keeps an accessory whose target overlaps the control on top.
  labelRow: {
    zIndex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
  },
  label: { flex: 1 },
});
