import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { BodyDiagram } from "../../../components/BodyDiagram";
import { getRecordedDateTime } from "../../../domain/timeZone";
import { useFormatters } from "../../../hooks/useFormatters";
import {
  useEnabledSiteCodes,
  useLastInjection,
  useNextSite,
} from "../../../hooks/useRoutine";
import { useEntryStore } from "../../../hooks/useStores";
import { SIZE } from "../../../theme/metrics";
import { SummaryCard } from "./SummaryCard";

export const NextSiteCard = () => {
  const { t } = useTranslation();
  const { formatElapsed } = useFormatters();
  const siteCodes = useEnabledSiteCodes();
  const nextSite = useNextSite();
  const lastInjection = useLastInjection();
  const siteUsage = useEntryStore((state) => state.siteUsage);
  const [diagramHeight, setDiagramHeight] = useState<number>(
    SIZE.diagramHeight.card,
  );
  if (nextSite === null) return null;

  const lastUse = siteUsage[nextSite];
  const detail = lastUse
    ? t("sites.lastUsed", {
        elapsed: formatElapsed(getRecordedDateTime(lastUse).date),
      })
    : t("sites.unused");

  return (
    <SummaryCard
      label={t("today.nextSite")}
      value={t(`sites.names.${nextSite}`)}
      detail={detail}
      style={styles.card}
    >
      {/* The diagram takes the height that the other cards leave. */}
      <View
        style={styles.diagramArea}
        onLayout={(event) =>
          setDiagramHeight(
            Math.min(event.nativeEvent.layout.height, SIZE.diagramHeight.card),
          )
        }
      >
        <View style={[StyleSheet.absoluteFill, styles.diagram]}>
          <BodyDiagram
            height={diagramHeight}
            siteCodes={siteCodes}
            selectedCode={nextSite}
            lastCode={lastInjection?.siteCode}
          />
        </View>
      </View>
    </SummaryCard>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  diagramArea: {
    alignSelf: "stretch",
    minWidth: SIZE.diagramCardWidth,
    minHeight: SIZE.diagramHeight.compact,
  },
  diagram: { justifyContent: "center" },
});
