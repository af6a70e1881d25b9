import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { IconButton } from "../../../components/IconButton";
import { useThemedStyles } from "../../../hooks/useTheme";
import { RADIUS, SIZE, SPACING } from "../../../theme/metrics";
import type { Theme } from "../../../theme/theme";

type Props = {
  stepIndex: number;
  stepCount: number;
  onBack: (() => void) | null;
};

export const StepHeader = ({ stepIndex, stepCount, onBack }: Props) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(buildStyles);

  return (
    <View style={styles.header}>
      {onBack && (
        <View style={styles.back}>
          <IconButton
            label={t("common.back")}
            icon="back"
            isPlain
            onPress={onBack}
          />
        </View>
      )}
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, index <= stepIndex && styles.reached]}
        />
      ))}
      <AppText variant="caption" color="secondaryText">
        {t("onboarding.progress", { step: stepIndex + 1, total: stepCount })}
      </AppText>
    </View>
  );
};

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    header: {
      flexDirection: "row",
      alignItems: "center",
      gap: SPACING.md,
      minHeight: SIZE.touchTarget,
    },
    back: { marginHorizontal: -SPACING.md },
    segment: {
      flex: 1,
      height: SIZE.progressBar,
      borderRadius: RADIUS.full,
      backgroundColor: colors.diagramFill,
    },
    reached: { backgroundColor: colors.accent },
  });
