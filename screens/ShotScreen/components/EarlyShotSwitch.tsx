import { useCallback } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { SwitchRow } from "../../../components/SwitchRow";
import type { ShotInput } from "../../../domain/forms/shotForm";
import { findEarlyOccurrenceDate } from "../../../domain/schedule";
import { getRecordedDateTime } from "../../../domain/timeZone";
import { useTimeZone } from "../../../hooks/useCurrentTime";
import { useEntryQuery } from "../../../hooks/useEntryQuery";
import { useFormatters } from "../../../hooks/useFormatters";
import { useRoutineStore } from "../../../hooks/useStores";
import type { EntryReader } from "../../../store/entryReader";
import type { Injection } from "../../../types/records";

type Props = { original: Injection };

/** Changes the answer to the early-shot question. After a date change, Save asks again instead. */
export const EarlyShotSwitch = ({ original }: Props) => {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatters();
  const timeZone = useTimeZone();
  const schedule = useRoutineStore((state) => state.schedule);
  const {
    field: { value, onChange },
  } = useController<ShotInput, "occurrenceDate">({ name: "occurrenceDate" });
  const { date } = useWatch<ShotInput, "recordedTime">({
    name: "recordedTime",
  });
  const { data: otherInjections } = useEntryQuery(
    useCallback(
      (reader: EntryReader) => reader.getInjectionSummary(original.id),
      [original.id],
    ),
  );

  const occurrenceDate =
    original.occurrenceDate ??
    (schedule &&
      otherInjections &&
      findEarlyOccurrenceDate(schedule, original, otherInjections, timeZone));
  if (!occurrenceDate || date !== getRecordedDateTime(original).date)
    return null;

  return (
    <SwitchRow
      label={t("shot.countsFor", {
        date: formatWeekdayDate(occurrenceDate, "long"),
      })}
      value={value !== null}
      onChange={(isOn) => onChange(isOn ? occurrenceDate : null)}
    />
  );
};
