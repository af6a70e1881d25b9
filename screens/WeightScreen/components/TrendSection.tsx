import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { SegmentedControl } from "../../../components/SegmentedControl";
import { FREE_HISTORY_WEEKS } from "../../../constants/limits";
import { useEntryQuery } from "../../../hooks/useEntryQuery";
import { useFormatters } from "../../../hooks/useFormatters";
import { useActivePlan } from "../../../hooks/usePlus";
import { usePreferenceStore } from "../../../hooks/useStores";
import { useTheme } from "../../../hooks/useTheme";
import { useWeightRange } from "../../../hooks/useWeightRange";
import type { EntryReader } from "../../../store/entryReader";
import { SPACING } from "../../../theme/metrics";
import type { WeightEntry } from "../../../types/records";
import { getChartHeight } from "./chartFrame";
import { WeightChart } from "./WeightChart";

type Props = { lastWeight: WeightEntry };

/** In months; `null` is All. */
const RANGE_OPTIONS = [1, 3, null];
const DEFAULT_MONTH_COUNT = 3;

export const TrendSection = ({ lastWeight }: Props) => {
  const { t } = useTranslation();
  const theme = useTheme();
  const formatters = useFormatters();
  const weightUnit = usePreferenceStore(
    (state) => state.preferences.weightUnit,
  );
  const isPlus = useActivePlan() !== null;
  const [monthCount, setMonthCount] = useState<number | null>(
    DEFAULT_MONTH_COUNT,
  );
  const [chartWidth, setChartWidth] = useState(0);
  const range = useWeightRange(monthCount);
  const {
    data: series,
    hasFailed,
    retry,
  } = useEntryQuery(
    useCallback(
      (reader: EntryReader) => reader.getWeightSeries(range),
      [range],
    ),
  );

  return (
    <>
      <View style={styles.headline}>
        <AppText
          aria-label={t("widget.lastWeight", {
            weight: formatters.formatWeight(lastWeight.valueKg),
          })}
          variant="figure"
        >
          {formatters.formatWeightValue(lastWeight.valueKg)}
          <AppText color="secondaryText"> {t(`units.${weightUnit}`)}</AppText>
        </AppText>
        <AppText variant="label" color="secondaryText">
          {formatters.formatWeightTrend(series?.points ?? []) ??
            formatters.formatWeekdayDate(lastWeight.measuredAt)}
        </AppText>
      </View>
      <View
        testID="weight-chart-area"
        onLayout={(event) => setChartWidth(event.nativeEvent.layout.width)}
        style={[styles.chart, { height: getChartHeight(theme) }]}
      >
        {hasFailed && (
          <Button
            label={t("weight.chartFailed")}
            icon="refresh"
            variant="text"
            size="medium"
            onPress={retry}
          />
        )}
        {series?.points.length === 0 && (
          <AppText color="secondaryText" isCentered>
            {t("weight.noneInRange")}
          </AppText>
        )}
        {series && series.points.length > 0 && chartWidth > 0 && (
          <WeightChart series={series} width={chartWidth} />
        )}
      </View>
      <SegmentedControl
        label={t("export.period")}
        options={RANGE_OPTIONS.map((value) => ({
          label:
            value === null
              ? t("history.filters.all")
              : t("date.monthCount", { count: value }),
          value,
        }))}
        value={monthCount}
        onChange={setMonthCount}
      />
      {monthCount === null && !isPlus && (
        <AppText variant="caption" color="secondaryText" isCentered>
          {t("weight.freeRange", { weeks: FREE_HISTORY_WEEKS })}
        </AppText>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  headline: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SPACING.md,
  },
  chart: { justifyContent: "center" },
});
