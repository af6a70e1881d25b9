import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { TabHeader } from "../../components/pages/TabHeader";
import { TabPage } from "../../components/pages/TabPage";
import { TabScrollView } from "../../components/pages/TabScrollView";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useActivePlan, useOpenExport } from "../../hooks/usePlus";
import { useEntitlementStore, useToastStore } from "../../hooks/useStores";
import { DisplaySection } from "./components/DisplaySection";
import { PlusCard } from "./components/PlusCard";
import { RoutineSection } from "./components/RoutineSection";
import { SettingsSection } from "./components/SettingsSection";
import { useDeleteAllData } from "./useDeleteAllData";

export const SettingsScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPlus = useActivePlan() !== null;
  const openExport = useOpenExport();
  const deleteAllData = useDeleteAllData();
  const restorePurchases = useEntitlementStore(
    (state) => state.restorePurchases,
  );
  const showToast = useToastStore((state) => state.showToast);
  const restoreAction = useAsyncAction();

  const handleRestorePurchases = async (): Promise<void> => {
    const outcome = await restorePurchases();
    if (outcome !== "cancelled")
      showToast({
        message: t(`plus.outcomes.${outcome}`),
        isError: outcome !== "unlocked",
      });
  };

  return (
    <TabPage>
      <TabScrollView header={<TabHeader title={t("settings.title")} />}>
        <PlusCard />
        <RoutineSection />
        <DisplaySection />
        <SettingsSection
          title={t("settings.data")}
          rows={[
            {
              icon: "document",
              title: t("export.title"),
              value: isPlus ? undefined : t("plus.badge"),
              onPress: openExport,
            },
            {
              icon: "backup",
              title: t("backup.title"),
              onPress: () => navigation.navigate("Backup"),
            },
            {
              icon: "restore",
              title: t("restore.title"),
              onPress: () => navigation.navigate("Restore"),
            },
            {
              icon: "delete",
              tone: "danger",
              title: t("deleteAll.title"),
              onPress: deleteAllData,
            },
          ]}
        />
        <SettingsSection
          title={t("common.appName")}
          rows={[
            {
              icon: "refresh",
              title: t("plus.restorePurchases"),
              value: restoreAction.isRunning ? t("plus.checking") : undefined,
              onPress: () => restoreAction.runTask(handleRestorePurchases),
            },
            {
              icon: "privacy",
              title: t("privacy.title"),
              onPress: () => navigation.navigate("Privacy"),
            },
            {
              icon: "info",
              title: t("about.title"),
              onPress: () => navigation.navigate("About"),
            },
          ]}
        />
      </TabScrollView>
    </TabPage>
  );
};
