import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { WeeklyTimeFields } from "../../../components/forms/WeeklyTimeFields";
import { Notice } from "../../../components/Notice";
import { findOccurrenceAfter } from "../../../domain/schedule";
import { useCurrentTime, useTimeZone } from "../../../hooks/useCurrentTime";
import { useFormatters } from "../../../hooks/useFormatters";
import { useReminderStore } from "../../../hooks/useStores";
import type { WeeklyTime } from "../../../types/records";

type Props = {
  /** `null` once the system prompt has been answered. */
  onPrompt: (() => void) | null;
};

const PermissionCard = ({ onPrompt }: Props) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const isGranted = useReminderStore((state) => state.permission === "granted");
  const [weekday, time] = useWatch<WeeklyTime, ["weekday", "time"]>({
    name: ["weekday", "time"],
  });
  const occurrence = findOccurrenceAfter(
    { weekday, time },
    useCurrentTime(),
    useTimeZone(),
  );

  if (!isGranted && !onPrompt) {
    return (
      <Notice
        icon="bellOff"
        tone="warning"
        title={t("onboarding.deniedTitle")}
        message={t("onboarding.deniedMessage")}
      />
    );
  }
  return (
    <Notice
      icon={isGranted ? "check" : "bell"}
      title={t(
        isGranted ? "onboarding.grantedTitle" : "onboarding.promptTitle",
      )}
      message={t("onboarding.firstReminder", {
        dateTime: formatDateTime(occurrence),
      })}
    >
      {onPrompt && (
        <Button
          label={t("onboarding.allowNotifications")}
          variant="card"
          size="medium"
          onPress={onPrompt}
        />
      )}
    </Notice>
  );
};

export const ScheduleStep = ({ onPrompt }: Props) => (
  <>
    <WeeklyTimeFields />
    <PermissionCard onPrompt={onPrompt} />
  </>
);
