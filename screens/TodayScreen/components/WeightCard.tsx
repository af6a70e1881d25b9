import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { IconTile } from "../../../components/IconTile";
import { FREE_HISTORY_WEEKS } from "../../../constants/limits";
import { useEntryQuery } from "../../../hooks/useEntryQuery";
import { useFormatters } from "../../../hooks/useFormatters";
import { useEntryStore } from "../../../hooks/useStores";
import { useVisibleLastWeight } from "../../../hooks/useVisibleLastWeight";
import { useWeightRange } from "../../../hooks/useWeightRange";
import type { EntryReader } from "../../../store/entryReader";
import { Sparkline } from "./Sparkline";
import { SummaryCard } from "./SummaryCard";

const SPARKLINE_MONTH_COUNT = 3;

export const WeightCard = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const lastWeight = useVisibleLastWeight();
  const hasAnyWeight = useEntryStore((state) => state.lastWeight !== null);
  const range = useWeightRange(SPARKLINE_MONTH_COUNT);
  const { data: points = [] } = useEntryQuery(
    useCallback(
      (reader: EntryReader) => reader.listWeightPoints(range),
      [range],
    ),
  );

  const value = lastWeight
    ? formatters.formatWeight(lastWeight.valueKg)
    : t("weight.add");
  const emptyDetail = hasAnyWeight
    ? t("weight.noneRecent", { weeks: FREE_HISTORY_WEEKS })
    : t("weight.empty");
  const detail = lastWeight
    ? (formatters.formatWeightTrend(points) ??
      formatters.formatWeekdayDate(lastWeight.measuredAt))
    : emptyDetail;

  const handlePress = (): void =>
    lastWeight
      ? navigation.navigate("Tabs", { screen: "Weight" })
      : navigation.navigate("WeightEntry");

  return (
    <SummaryCard
      label={t("weight.title")}
      value={value}
      detail={detail}
      onPress={handlePress}
    >
      {points.length > 1 ? (
        <Sparkline points={points} />
      ) : (
        <IconTile icon={lastWeight ? "weight" : "add"} tone="weight" />
      )}
    </SummaryCard>
  );
};
