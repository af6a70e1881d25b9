import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/EmptyState";
import { EntryList } from "../../components/EntryList";
import { IconButton } from "../../components/IconButton";
import { TabHeader } from "../../components/pages/TabHeader";
import { TabPage } from "../../components/pages/TabPage";
import { SegmentedControl } from "../../components/SegmentedControl";
import { useOpenExport } from "../../hooks/usePlus";
import { useActiveMedicine } from "../../hooks/useRoutine";
import type { EntryFilter } from "../../types/entries";
import { useDescribeEntry } from "./useDescribeEntry";

const FILTERS: EntryFilter[] = ["all", "shots", "weights"];

export const HistoryScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openExport = useOpenExport();
  const describeEntry = useDescribeEntry();
  const hasMedicine = useActiveMedicine() !== null;
  const [filter, setFilter] = useState<EntryFilter>("all");

  const getEmptyAction = () => {
    if (filter === "weights")
      return {
        label: t("weight.add"),
        onPress: () => navigation.navigate("WeightEntry"),
      };
    if (hasMedicine)
      return {
        label: t("shot.log"),
        onPress: () => navigation.navigate("Shot"),
      };
    return {
      label: t("today.setUp"),
      onPress: () => navigation.navigate("Setup"),
    };
  };

  const header = (
    <TabHeader
      title={t("history.title")}
      action={
        <IconButton
          label={t("export.title")}
          icon="share"
          onPress={openExport}
        />
      }
    >
      <SegmentedControl
        label={t("history.filterLabel")}
        options={FILTERS.map((value) => ({
          label: t(`history.filters.${value}`),
          value,
        }))}
        value={filter}
        onChange={setFilter}
      />
    </TabHeader>
  );

  const emptyState = (
    <EmptyState
      illustration="entries"
      title={t(`history.emptyTitle.${filter}`)}
      message={t("history.emptyMessage")}
      action={getEmptyAction()}
    />
  );

  return (
    <TabPage>
      <EntryList
        filter={filter}
        header={header}
        emptyState={emptyState}
        describeEntry={describeEntry}
      />
    </TabPage>
  );
};
