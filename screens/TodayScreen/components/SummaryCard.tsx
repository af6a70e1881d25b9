import type { PropsWithChildren } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Touchable } from "../../../components/Touchable";
import { useFormatters } from "../../../hooks/useFormatters";
import { useThemedStyles } from "../../../hooks/useTheme";
import { SPACING } from "../../../theme/metrics";
import type { Theme } from "../../../theme/theme";

type Props = PropsWithChildren<{
  label: string;
  value: string;
  detail: string | null;
  /** Spoken after the text, for what the drawing shows. */
  drawingLabel?: string;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}>;

/** The layout of Today's cards: three lines of text beside a drawing. */
export const SummaryCard = ({
  label,
  value,
  detail,
  drawingLabel,
  onPress,
  style,
  children,
}: Props) => {
  const { joinList } = useFormatters();
  const styles = useThemedStyles(buildStyles);

  const summary = joinList(label, value, detail, drawingLabel);

  const card = (
    <Card style={[styles.card, style]}>
      <View style={styles.text}>
        <AppText variant="labelStrong" color="secondaryText">
          {label}
        </AppText>
        <AppText variant="value">{value}</AppText>
        {detail && (
          <AppText variant="label" color="secondaryText">
            {detail}
          </AppText>
        )}
      </View>
      {children}
    </Card>
  );

  return onPress ? (
    <Touchable label={summary} onPress={onPress}>
      {card}
    </Touchable>
  ) : (
    <View accessible aria-label={summary} style={style}>
      {card}
    </View>
  );
};

const buildStyles = ({ isLargeText }: Theme) =>
  StyleSheet.create({
    card: {
      flexDirection: isLargeText ? "column" : "row",
      alignItems: "center",
      gap: SPACING.sm,
      paddingVertical: SPACING.md,
    },
    text: {
      gap: SPACING.xxs,
      paddingVertical: SPACING.xs,
      ...(isLargeText ? { alignSelf: "stretch" } : { flex: 1 }),
    },
  });
