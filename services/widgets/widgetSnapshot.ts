import { getIsoWeekday } from "../../domain/calendar";
import type { Occurrence } from "../../domain/schedule";
import { toTimestamp } from "../../domain/timeZone";
import type { LayoutDirection } from "../../types/preferences";
import type { SiteCode } from "../../types/records";
import type { Timestamp } from "../../types/time";
import type { Localization } from "../../utils/localization";

const WIDGET_SNAPSHOT_VERSION = 1;

/** targets/widgets/WidgetSnapshot.swift decodes this type. It names no medicine or dose. */
export type WidgetSnapshot = {
  version: number;
  nextShotAt: string;
  nextSite: SiteCode;
  lastWeightKg: number | null;
  plusActive: boolean;
  plusExpiresAt: string | null;
  layoutDirection: LayoutDirection;
  text: {
    title: string;
    day: string;
    date: string;
    time: string;
    dateTime: string;
    site: string;
    inline: string;
    overdue: string;
    overdueTitle: string;
    overdueInline: string;
    weight: string | null;
    lastWeight: string | null;
    requiresUpgrade: string;
  };
};

type WidgetState = {
  nextShot: Occurrence;
  nextSite: SiteCode;
  lastWeightKg: number | null;
  plusActive: boolean;
  plusExpiresAt: Timestamp | null;
};

// Swift's ISO 8601 decoder rejects fractional seconds on older iOS versions.
const removeMilliseconds = (timestamp: Timestamp): string =>
  timestamp.replace(/\.\d+Z$/, "Z");

export const buildWidgetSnapshot = (
  { nextShot, nextSite, lastWeightKg, plusActive, plusExpiresAt }: WidgetState,
  { translator: { t }, formatters, settings }: Localization,
): WidgetSnapshot => {
  const day = t("date.weekdayDate", {
    weekday: formatters.formatWeekday(getIsoWeekday(nextShot.date), "column"),
    date: formatters.formatDay(nextShot.date),
  });
  const date = formatters.formatWeekdayDate(nextShot.date);
  const time = formatters.formatTime(nextShot.time);
  const site = t(`sites.names.${nextSite}`);
  const weight =
    lastWeightKg === null ? null : formatters.formatWeight(lastWeightKg);

  return {
    version: WIDGET_SNAPSHOT_VERSION,
    nextShotAt: removeMilliseconds(toTimestamp(nextShot.dueAt)),
    nextSite,
    lastWeightKg,
    plusActive,
    plusExpiresAt: plusExpiresAt && removeMilliseconds(plusExpiresAt),
    layoutDirection: settings.direction,
    text: {
      title: t("today.nextShot"),
      day,
      date,
      time,
      dateTime: formatters.formatDateTime(nextShot),
      site,
      inline: formatters.joinList(day, time, site),
      overdue: t("today.overdue", { date }),
      overdueTitle: t("widget.overdueTitle"),
      overdueInline: t("widget.overdueInline", { date }),
      weight,
      lastWeight: weight && t("widget.lastWeight", { weight }),
      requiresUpgrade: t("widget.requiresUpgrade"),
    },
  };
};
