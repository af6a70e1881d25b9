import { StyleSheet, View } from "react-native";
import { useFormatters } from "../hooks/useFormatters";
import { useTheme, useThemedStyles } from "../hooks/useTheme";
import { BORDER, RADIUS, SIZE, SPACING } from "../theme/metrics";
import type { Tone } from "../theme/palettes";
import type { Theme } from "../theme/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { IconTile } from "./IconTile";
import { Touchable } from "./Touchable";

export type RowContent = {
  icon: IconName;
  tone?: Tone;
  title: string;
  details?: (string | null)[];
  value?: string;
};

type Props = RowContent & {
  onPress: () => void;
  /** An entry emphasises its value; a setting mutes it and shows a chevron. */
  kind: "entry" | "setting";
  /** Consecutive rows form one card, rounded at its first and last row. */
  isFirst: boolean;
  isLast: boolean;
};

export const ListRow = ({
  icon,
  tone,
  title,
  details = [],
  value,
  onPress,
  kind,
  isFirst,
  isLast,
}: Props) => {
  const { isLargeText } = useTheme();
  const { joinList } = useFormatters();
  const styles = useThemedStyles(buildStyles);
  const isSetting = kind === "setting";

  return (
    <View style={[styles.card, isFirst && styles.first, isLast && styles.last]}>
      <Touchable
        label={joinList(title, value, ...details)}
        onPress={onPress}
        style={[styles.row, !isLast && styles.divided]}
      >
        {!isLargeText && <IconTile icon={icon} tone={tone} />}
        <View style={styles.content}>
          <View style={isSetting ? styles.settingText : styles.entryText}>
            <AppText
              variant="bodyStrong"
              color={tone === "danger" ? "danger" : "text"}
            >
              {title}
            </AppText>
            {details.filter(Boolean).map((detail, index) => (
              <AppText key={index} variant="label" color="secondaryText">
                {detail}
              </AppText>
            ))}
          </View>
          {value && (
            <AppText
              variant={isSetting ? "label" : "bodyStrong"}
              color={isSetting ? "secondaryText" : "text"}
              style={styles.value}
            >
              {value}
            </AppText>
          )}
        </View>
        {isSetting && <Icon name="forward" color="outline" size="sm" />}
      </Touchable>
    </View>
  );
};

const buildStyles = ({ colors, isLargeText }: Theme) =>
  StyleSheet.create({
    card: { backgroundColor: colors.card, paddingHorizontal: SPACING.lg },
    first: {
      borderTopLeftRadius: RADIUS.card,
      borderTopRightRadius: RADIUS.card,
      paddingTop: SPACING.xxs,
    },
    last: {
      borderBottomLeftRadius: RADIUS.card,
      borderBottomRightRadius: RADIUS.card,
      paddingBottom: SPACING.xxs,
    },
    row: {
      flexDirection: "row",
      alignItems: "center",
      gap: SPACING.md,
      minHeight: SIZE.row,
      paddingVertical: SPACING.md,
    },
    divided: {
      borderBottomWidth: BORDER.thin,
      borderBottomColor: colors.divider,
    },
    // A value that does not fit beside its title moves below it, instead of breaking either.
    content: {
      flex: 1,
      flexDirection: "row",
      flexWrap: "wrap",
      alignItems: "center",
      justifyContent: "space-between",
      columnGap: SPACING.sm,
    },
    settingText: { flexShrink: 1 },
    entryText: {
      flexGrow: 1,
      flexShrink: 1,
      flexBasis: isLargeText ? "100%" : "50%",
    },
    value: { flexShrink: 1 },
  });
