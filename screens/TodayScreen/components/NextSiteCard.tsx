import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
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

type Props = {
  /** Makes room for a notice above the card. */
  isCompact: boolean;
};

export const NextSiteCard = ({ isCompact }: Props) => {
  const { t } = useTranslation();
  const { formatElapsed } = useFormatters();
  const siteCodes = useEnabledSiteCodes();
  const nextSite = useNextSite();
  const lastInjection = useLastInjection();
  const siteUsage = useEntryStore((state) => state.siteUsage);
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
      <BodyDiagram
        height={SIZE.diagramHeight[isCompact ? "compact" : "card"]}
        siteCodes={siteCodes}
        selectedCode={nextSite}
        lastCode={lastInjection?.siteCode}
      />
    </SummaryCard>
  );
};

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
