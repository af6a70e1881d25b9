import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { Notice } from "../../../components/Notice";
import { ReminderNotice } from "../../../components/ReminderNotice";
import {
  findOccurrenceAfter,
  type ScheduleValues,
} from "../../../domain/schedule";
import { useCurrentTime, useTimeZone } from "../../../hooks/useCurrentTime";
import { useFormatters } from "../../../hooks/useFormatters";
import { useOpenLink } from "../../../hooks/useOpenLink";
import { useReminderStore, useStores } from "../../../hooks/useStores";
import { selectIsReminderBlocked } from "../../../store/reminderStore";

/** The permission state and the next reminder, while the form has the reminder switched on. */
export const DeliveryStatus = () => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { openExactAlarmSettings } = useStores().services.reminders;
  const openLink = useOpenLink();
  const isBlocked = useReminderStore(selectIsReminderBlocked);
  const [weekday, time, isEnabled] = useWatch<
    ScheduleValues,
    ["weekday", "time", "enabled"]
  >({ name: ["weekday", "time", "enabled"] });
  const nextReminder = findOccurrenceAfter(
    { weekday, time },
    useCurrentTime(),
    useTimeZone(),
  );

  if (!isEnabled) return null;
  if (isBlocked) return <ReminderNotice color="field" />;

  return (
    <>
      <Notice
        icon="bell"
        title={t("onboarding.grantedTitle")}
        message={t("reminder.next", { dateTime: formatDateTime(nextReminder) })}
      />
      {openExactAlarmSettings && (
        <Notice
          icon="alarm"
          title={t("reminder.exactAlarmTitle")}
          message={t("reminder.exactAlarmMessage")}
        >
          <Button
            label={t("reminder.exactAlarmAction")}
            variant="card"
            size="medium"
            onPress={() => openLink(openExactAlarmSettings)}
          />
        </Notice>
      )}
    </>
  );
};
