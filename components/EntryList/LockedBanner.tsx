import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { FREE_HISTORY_WEEKS } from "../../constants/limits";
import { Button } from "../Button";
import { Notice } from "../Notice";

type Props = { lockedEntryCount: number };

export const LockedBanner = ({ lockedEntryCount }: Props) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Notice
      icon="lock"
      title={t("history.lockedTitle", { count: lockedEntryCount })}
      message={t("history.lockedMessage", { weeks: FREE_HISTORY_WEEKS })}
    >
      <Button
        label={t("history.seePlus")}
        size="medium"
        onPress={() => navigation.navigate("Paywall")}
      />
    </Notice>
  );
};
