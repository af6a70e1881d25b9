import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { IconText } from "../../../components/IconText";
import { FREE_HISTORY_WEEKS } from "../../../constants/limits";

export const BenefitList = () => {
  const { t } = useTranslation();

  return (
    <>
      <IconText
        icon="past"
        title={t("plus.benefits.history.title")}
        message={t("plus.benefits.history.message", {
          weeks: FREE_HISTORY_WEEKS,
        })}
      />
      <IconText
        icon="document"
        title={t("plus.benefits.export.title")}
        message={t("plus.benefits.export.message")}
      />
      {/* Android has no widgets. */}
      {Platform.OS !== "android" && (
        <IconText
          icon="widget"
          title={t("plus.benefits.widget.title")}
          message={t("plus.benefits.widget.message")}
        />
      )}
    </>
  );
};
