import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { IconText } from "../../components/IconText";
import { Illustration } from "../../components/Illustration";
import { Page } from "../../components/pages/Page";
import { APP_VERSION } from "../../constants/app";
import { useFormatters } from "../../hooks/useFormatters";

const STATEMENTS = [
  { key: "records", icon: "syringe" },
  { key: "advice", icon: "info" },
  { key: "independent", icon: "store" },
  { key: "privacy", icon: "privacy" },
] as const;

export const AboutScreen = () => {
  const { t } = useTranslation();
  const { formatDigits } = useFormatters();

  return (
    <Page title={t("about.title")}>
      <Illustration name="calendar" />
      <View>
        <AppText variant="subtitle" isCentered>
          {t("common.appName")}
        </AppText>
        <AppText variant="label" color="secondaryText" isCentered>
          {t("about.version", { version: formatDigits(APP_VERSION) })}
        </AppText>
      </View>
      {STATEMENTS.map(({ key, icon }) => (
        <IconText
          key={key}
          icon={icon}
          title={t(`about.${key}.title`)}
          message={t(`about.${key}.message`)}
        />
      ))}
    </Page>
  );
};
