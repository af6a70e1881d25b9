import { useTranslation } from "react-i18next";
import { useFormatters } from "../hooks/useFormatters";
import { useLastInjection } from "../hooks/useRoutine";
import { AppText } from "./AppText";

type Props = { isCentered?: boolean };

export const LastShotText = ({ isCentered }: Props) => {
  const { t } = useTranslation();
  const { formatShot } = useFormatters();
  const lastInjection = useLastInjection();

  return (
    <AppText variant="label" color="secondaryText" isCentered={isCentered}>
      {lastInjection
        ? t("today.lastShot", { shot: formatShot(lastInjection) })
        : t("notification.noShot")}
    </AppText>
  );
};
