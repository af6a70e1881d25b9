import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { BodyDiagram } from "../../../components/BodyDiagram";
import { ChoiceTile } from "../../../components/ChoiceTile";
import { Field } from "../../../components/forms/Field";
import { SITE_CODES } from "../../../constants/sites";
import type { ShotInput } from "../../../domain/forms/shotForm";
import { getRecordedDateTime } from "../../../domain/timeZone";
import { useFormatters } from "../../../hooks/useFormatters";
import { useEnabledSiteCodes } from "../../../hooks/useRoutine";
import { useStores } from "../../../hooks/useStores";
import { useThemedStyles } from "../../../hooks/useTheme";
import { selectNextSiteCode } from "../../../store/selectors";
import { SIZE, SPACING } from "../../../theme/metrics";
import type { Theme } from "../../../theme/theme";
import type { Injection, SiteCode } from "../../../types/records";

type Props = { original: Injection | null };

export const SiteField = ({ original }: Props) => {
  const { t } = useTranslation();
  const { formatElapsed } = useFormatters();
  const stores = useStores();
  const enabledCodes = useEnabledSiteCodes();
  const {
    field: { value, onChange },
  } = useController<ShotInput, "siteCode">({ name: "siteCode" });
  const isNarrow = useWindowDimensions().width < SIZE.narrowScreen;
  const styles = useThemedStyles(buildStyles);

  // Read once, so that the labels do not change while the saved form closes.
  const [{ latestInjections, siteUsage }] = useState(
    stores.entryStore.getState,
  );
  const [nextSite] = useState(() => selectNextSiteCode(stores));

  // An edited entry keeps its site even if that site has since been disabled.
  const siteCodes = SITE_CODES.filter(
    (code) => enabledCodes.includes(code) || code === original?.siteCode,
  );

  const describeSite = (code: SiteCode): string => {
    if (code === nextSite) return t("sites.nextInRotation");
    const lastUse = siteUsage[code];
    return lastUse
      ? formatElapsed(getRecordedDateTime(lastUse).date)
      : t("sites.unused");
  };

  return (
    <Field label={t("shot.site")}>
      <View style={styles.row}>
        <BodyDiagram
          height={SIZE.diagramHeight[isNarrow ? "narrowPicker" : "picker"]}
          siteCodes={siteCodes}
          selectedCode={value}
          lastCode={original ? undefined : latestInjections[0]?.siteCode}
          onPressSite={onChange}
        />
        <View
          accessibilityRole="radiogroup"
          aria-label={t("shot.site")}
          style={styles.list}
        >
          {siteCodes.map((code) => (
            <ChoiceTile
              key={code}
              title={t(`sites.names.${code}`)}
              detail={original ? undefined : describeSite(code)}
              accessibilityRole="radio"
              size="compact"
              isSelected={code === value}
              onPress={() => onChange(code)}
            />
          ))}
        </View>
      </View>
    </Field>
  );
};

const buildStyles = ({ isLargeText }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: isLargeText ? "column" : "row", gap: SPACING.sm },
    list: {
      gap: SPACING.xs,
      justifyContent: "center",
      ...(isLargeText ? {} : { flex: 1 }),
    },
  });
