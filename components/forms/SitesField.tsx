import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SITE_CODES } from "../../constants/sites";
import type { SitesValues } from "../../domain/forms/routineForms";
import { useThemedStyles } from "../../hooks/useTheme";
import { SIZE, SPACING } from "../../theme/metrics";
import type { Theme } from "../../theme/theme";
import type { SiteCode } from "../../types/records";
import { BodyDiagram } from "../BodyDiagram";
import { ChoiceTile } from "../ChoiceTile";

/** Edits `siteCodes` of the enclosing form, whose footer shows the field's error. */
export const SitesField = () => {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
  } = useController<SitesValues, "siteCodes">({ name: "siteCodes" });
  const styles = useThemedStyles(buildStyles);

  const handleToggle = (toggledCode: SiteCode): void =>
    onChange(
      SITE_CODES.filter((code) =>
        code === toggledCode ? !value.includes(code) : value.includes(code),
      ),
    );

  return (
    <>
      <BodyDiagram
        height={SIZE.diagramHeight.large}
        siteCodes={SITE_CODES}
        checkedCodes={value}
        onPressSite={handleToggle}
      />
      <View style={styles.grid}>
        {SITE_CODES.map((code) => (
          <ChoiceTile
            key={code}
            title={t(`sites.names.${code}`)}
            accessibilityRole="checkbox"
            size="medium"
            isSelected={value.includes(code)}
            onPress={() => handleToggle(code)}
            style={styles.tile}
          />
        ))}
      </View>
    </>
  );
};

const buildStyles = ({ isLargeText, direction }: Theme) =>
  StyleSheet.create({
    // The rows keep left sites on the left in every language, to match the diagram above them.
    grid: {
      flexDirection: direction === "rtl" ? "row-reverse" : "row",
      flexWrap: "wrap",
      gap: SPACING.sm,
    },
    tile: { flexGrow: 1, flexBasis: isLargeText ? "100%" : "40%" },
  });
