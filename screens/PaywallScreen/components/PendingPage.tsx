import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { Page } from "../../../components/pages/Page";
import { useAnnouncement } from "../../../hooks/useAnnouncement";

export const PendingPage = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useAnnouncement(t("plus.pendingTitle"));

  return (
    <Page
      title={t("plus.title")}
      footer={<Button label={t("common.done")} onPress={navigation.goBack} />}
      isModal
    >
      <EmptyState
        illustration="storage"
        title={t("plus.pendingTitle")}
        message={t("plus.pendingMessage")}
      />
    </Page>
  );
};
