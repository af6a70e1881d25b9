import { getRecordedDateTime } from "../../domain/timeZone";
import type { Injection } from "../../types/records";
import type { Localization } from "../../utils/localization";
import type { ReminderContent } from "./ReminderScheduler";

/**
 * A repeating trigger also fires after an early shot, so the text states a fact and never asks for
 * an injection. It names no medicine or dose, because it shows on the lock screen.
 */
export const buildReminderContent = (
  lastInjection: Injection | null,
  { translator: { t }, formatters }: Localization,
): ReminderContent => ({
  title: t("notification.title"),
  body: lastInjection
    ? t("notification.lastShot", {
        dateTime: formatters.formatDateTime(getRecordedDateTime(lastInjection)),
      })
    : t("notification.noShot"),
});
