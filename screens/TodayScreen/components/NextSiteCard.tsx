import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { BodyDiagram } from "../../../components/BodyDiagram";
import { getRecordedDateTime } from "../../../domain/timeZone";
import { useToday } from "../../../hooks/useCurrentTime";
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
  const today = useToday();
  const siteCodes = useEnabledSiteCodes();
  const nextSite = useNextSite();
  const lastInjection = useLastInjection();
  const siteUsage = useEntryStore((state) => state.siteUsage);
  if (nextSite === null) return null;

  const lastUse = siteUsage[nextSite];
  const detail = lastUse
    ? t("sites.lastUsed", {
        elapsed: formatElapsed(getRecordedDateTime(lastUse).date, today),
      })
    : t("sites.unused");

  return (
    <SummaryCard
      label={t("today.nextSite")}
      value={t(`sites.names.${nextSite}`)}
      detail={detail}
      style={styles.card}
    >
      <BodyDiagram
        height={SIZE.diagramHeight.card}
        siteCodes={siteCodes}
        selectedCode={nextSite}
        lastCode={lastInjection?.siteCode}
      />
    </SummaryCard>
  );
};

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
