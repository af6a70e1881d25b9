import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { OptionRequest } from "../../hooks/useOverlay";
import { useThemedStyles } from "../../hooks/useTheme";
import { RADIUS, SPACING } from "../../theme/metrics";
import type { Theme } from "../../theme/theme";
import { AppText } from "../AppText";
import { ChoiceTile } from "../ChoiceTile";
import { IconButton } from "../IconButton";

type Props<Value> = OptionRequest<Value> & {
  onClose: (value: Value | null) => void;
};

const Backdrop = (props: BottomSheetBackdropProps) => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    accessible={false}
  />
);

export const OptionSheet = <Value,>({
  title,
  options,
  selectedValue,
  onClose,
}: Props<Value>) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const styles = useThemedStyles(buildStyles);

  return (
    <BottomSheet
      // An accessible sheet would merge its options into one element.
      accessible={false}
      enablePanDownToClose
      topInset={insets.top}
      onClose={() => onClose(null)}
      backdropComponent={Backdrop}
      handleComponent={null}
      backgroundComponent={null}
      style={styles.sheet}
    >
      <BottomSheetScrollView>
        <View
          style={[
            styles.content,
            { paddingBottom: insets.bottom + SPACING.xl },
          ]}
        >
          <View style={styles.header}>
            <AppText
              accessibilityRole="header"
              variant="subtitle"
              style={styles.title}
            >
              {title}
            </AppText>
            <IconButton
              label={t("common.close")}
              icon="close"
              onPress={() => onClose(null)}
            />
          </View>
          {options.map(({ label, value }) => (
            <ChoiceTile
              key={label}
              title={label}
              accessibilityRole="radio"
              isSelected={value === selectedValue}
              onPress={() => onClose(value)}
            />
          ))}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
};

const buildStyles = ({ colors, isDark }: Theme) =>
  StyleSheet.create({
    sheet: {
      backgroundColor: isDark ? colors.panel : colors.background,
      borderTopLeftRadius: RADIUS.panel,
      borderTopRightRadius: RADIUS.panel,
    },
    content: { gap: SPACING.sm, padding: SPACING.xl },
    header: {
      flexDirection: "row",
      alignItems: "center",
      gap: SPACING.md,
      marginBottom: SPACING.xs,
    },
    title: { flex: 1 },
  });
