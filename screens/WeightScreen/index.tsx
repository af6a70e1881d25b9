import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { EntryList } from "../../components/EntryList";
import type { RowContent } from "../../components/ListRow";
import { TabHeader } from "../../components/pages/TabHeader";
import { TabPage } from "../../components/pages/TabPage";
import { useFormatters } from "../../hooks/useFormatters";
import { useEntryStore } from "../../hooks/useStores";
import { useVisibleLastWeight } from "../../hooks/useVisibleLastWeight";
import type { Entry } from "../../types/entries";
import { TrendSection } from "./components/TrendSection";

export const WeightScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const lastWeight = useVisibleLastWeight();
  const hasAnyWeight = useEntryStore((state) => state.lastWeight !== null);

  const describeEntry = useCallback(
    (entry: Entry, olderEntry: Entry | undefined): RowContent => {
      if (entry.kind !== "weight")
        throw new Error(`Expected a weight entry; kind is ${entry.kind}`);
      const { measuredAt, valueKg, note } = entry.record;
      const change =
        olderEntry?.kind === "weight"
          ? formatters.formatWeightChange(olderEntry.record.valueKg, valueKg)
          : null;
      return {
        icon: "weight",
        tone: "weight",
        title: formatters.formatWeekdayDate(measuredAt),
        details: [change, note && formatters.isolateUserText(note)],
        value: formatters.formatWeight(valueKg),
      };
    },
    [formatters],
  );

  const addAction = {
    label: t("weight.add"),
    onPress: () => navigation.navigate("WeightEntry"),
  };

  const header = (
    <TabHeader
      title={t("weight.title")}
      action={
        hasAnyWeight && (
          <Button {...addAction} icon="add" variant="tonal" size="small" />
        )
      }
    >
      {lastWeight && <TrendSection lastWeight={lastWeight} />}
    </TabHeader>
  );

  return (
    <TabPage>
      <EntryList
        filter="weights"
        header={header}
        emptyState={
          <EmptyState
            illustration="trend"
            title={t("weight.empty")}
            action={addAction}
          />
        }
        describeEntry={describeEntry}
      />
    </TabPage>
  );
};
