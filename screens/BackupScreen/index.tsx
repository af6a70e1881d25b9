import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { ErrorText } from "../../components/ErrorText";
import { IconText } from "../../components/IconText";
import { Illustration } from "../../components/Illustration";
import { Notice } from "../../components/Notice";
import { Page } from "../../components/pages/Page";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useStores } from "../../hooks/useStores";

export const BackupScreen = () => {
  const { t } = useTranslation();
  const { fileActions } = useStores();
  const { runTask, isRunning, hasFailed } = useAsyncAction();

  const footer = (
    <>
      <ErrorText message={hasFailed ? t("backup.failed") : null} />
      <Button
        label={t(isRunning ? "export.working" : "backup.save")}
        icon="share"
        isBusy={isRunning}
        onPress={() => runTask(fileActions.shareBackup)}
      />
    </>
  );

  return (
    <Page title={t("backup.title")} footer={footer}>
      <Illustration name="storage" />
      <IconText
        icon="privacy"
        title={t("backup.localTitle")}
        message={t("backup.localMessage")}
      />
      <IconText
        icon="restore"
        title={t("backup.moveTitle")}
        message={t("backup.moveMessage")}
      />
      <Notice
        icon="lock"
        tone="warning"
        title={t("backup.healthTitle")}
        message={t("backup.healthMessage")}
      />
    </Page>
  );
};
