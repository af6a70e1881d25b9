import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FactList } from "../../../components/FactList";
import {
  changeWeeklyTime,
  computeNextShot,
  isOverdue,
} from "../../../domain/schedule";
import { getRecordedDateTime } from "../../../domain/timeZone";
import { useCurrentTime, useTimeZone } from "../../../hooks/useCurrentTime";
import { useFormatters } from "../../../hooks/useFormatters";
import { useLastInjection } from "../../../hooks/useRoutine";
import { useEntryStore } from "../../../hooks/useStores";
import type { Schedule, WeeklyTime } from "../../../types/records";

type Props = { schedule: Schedule };

/** Shows the last shot beside the next shot that saving the form would give. */
export const SchedulePreview = ({ schedule }: Props) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const now = useCurrentTime();
  const timeZone = useTimeZone();
  const lastInjection = useLastInjection();
  const injections = useEntryStore((state) => state.injectionSummary);
  const [weekday, time] = useWatch<WeeklyTime, ["weekday", "time"]>({
    name: ["weekday", "time"],
  });

  const nextShot = computeNextShot(
    changeWeeklyTime(schedule, { weekday, time }, injections, now, timeZone),
    injections,
    timeZone,
  );

  return (
    <FactList
      facts={[
        {
          label: t("reminder.lastShot"),
          value: lastInjection
            ? formatDateTime(getRecordedDateTime(lastInjection))
            : t("common.none"),
        },
        {
          label: t(
            isOverdue(nextShot, now) ? "widget.overdueTitle" : "today.nextShot",
          ),
          value: formatDateTime(nextShot),
        },
      ]}
    />
  );
};
