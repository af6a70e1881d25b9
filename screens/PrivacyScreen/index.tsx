import { useTranslation } from "react-i18next";
import { IconText } from "../../components/IconText";
import { Page } from "../../components/pages/Page";

const STATEMENTS = [
  { key: "storage", icon: "privacy" },
  { key: "tracking", icon: "offline" },
  { key: "purchases", icon: "store" },
  { key: "sharing", icon: "share" },
  { key: "lockScreen", icon: "lock" },
  { key: "deletion", icon: "delete" },
] as const;

export const PrivacyScreen = () => {
  const { t } = useTranslation();

  return (
    <Page title={t("privacy.title")} isModal>
      {STATEMENTS.map(({ key, icon }) => (
        <IconText
          key={key}
          icon={icon}
          title={t(`privacy.${key}.title`)}
          message={t(`privacy.${key}.message`)}
        />
      ))}
    </Page>
  );
};
