import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { ErrorText } from "../../components/ErrorText";
import { Page } from "../../components/pages/Page";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useOverlay } from "../../hooks/useOverlay";
import {
  useDataStore,
  usePreferenceStore,
  useStores,
} from "../../hooks/useStores";
import type { BackupResult } from "../../services/backup/backupFile";
import type { UserData } from "../../types/records";
import { BackupContents } from "./components/BackupContents";
import { ProblemNotice } from "./components/ProblemNotice";

export const RestoreScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showDialog } = useOverlay();
  const { fileActions, localizationStore, toastStore } = useStores();
  const restoreData = useDataStore((state) => state.restoreData);
  const hasExistingData = usePreferenceStore(
    (state) => state.preferences.onboardingDone,
  );
  const [result, setResult] = useState<BackupResult | null>(null);
  const pickAction = useAsyncAction();
  const restoreAction = useAsyncAction();

  const handlePick = (): Promise<void> =>
    pickAction.runTask(async () =>
      setResult((await fileActions.pickBackup()) ?? result),
    );

  const confirmReplace = (): Promise<boolean | null> =>
    showDialog({
      title: t("restore.replaceTitle"),
      message: t("restore.replaceMessage"),
      actions: [
        { label: t("restore.replace"), value: true, variant: "danger" },
      ],
    });

  const handleRestore = async (data: UserData): Promise<void> => {
    if (hasExistingData && !(await confirmReplace())) return;
    await restoreAction.runTask(async () => {
      await restoreData(data);
      // The backup can change the language, so the message comes from the current translator.
      toastStore.getState().showToast({
        message: localizationStore.getState().translator.t("restore.done"),
      });
      // From onboarding, the navigator itself moves on to the tabs.
      if (hasExistingData)
        navigation.navigate("Tabs", { screen: "Today" }, { pop: true });
    });
  };

  const data = result && "data" in result ? result.data : null;
  const pickLabel = t(result ? "restore.chooseAnother" : "restore.choose");

  const footer = (
    <>
      <ErrorText
        message={restoreAction.hasFailed ? t("restore.failed") : null}
      />
      {data && (
        <Button
          label={t(
            restoreAction.isRunning ? "restore.working" : "restore.restore",
          )}
          isBusy={restoreAction.isRunning}
          onPress={() => handleRestore(data)}
        />
      )}
      <Button
        label={pickAction.isRunning ? t("restore.reading") : pickLabel}
        variant={data ? "text" : "primary"}
        size={data ? "medium" : "large"}
        isBusy={pickAction.isRunning}
        isDisabled={restoreAction.isRunning}
        onPress={handlePick}
      />
    </>
  );

  return (
    <Page title={t("restore.title")} footer={footer}>
      {result === null && (
        <EmptyState
          illustration="storage"
          title={t("restore.introTitle")}
          message={t("restore.introMessage")}
        />
      )}
      {result && "problem" in result && (
        <ProblemNotice problem={result.problem} />
      )}
      {data && <BackupContents data={data} />}
    </Page>
  );
};
