import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { FactList } from "../../../components/FactList";
import { IconText } from "../../../components/IconText";
import { findActiveMedicine } from "../../../domain/medicine";
import { getRecordedDateTime } from "../../../domain/timeZone";
import { useAnnouncement } from "../../../hooks/useAnnouncement";
import { useFormatters } from "../../../hooks/useFormatters";
import type { UserData } from "../../../types/records";
import type { CalendarDate } from "../../../types/time";

type Props = { data: UserData };

export const BackupContents = ({ data }: Props) => {
  const { t } = useTranslation();
  const { formatMedicine, formatInteger, formatFullDate } = useFormatters();
  const medicine = findActiveMedicine(data.medicines);
  const dates = useMemo(
    () =>
      [
        ...data.injections.map(
          (injection) => getRecordedDateTime(injection).date,
        ),
        ...data.weights.map((weight) => weight.measuredAt),
      ].sort(),
    [data],
  );
  const formatEntryDate = (date: CalendarDate | undefined): string =>
    date ? formatFullDate(date) : t("common.none");
  useAnnouncement(t("restore.contentsTitle"));

  return (
    <>
      <IconText
        icon="check"
        title={t("restore.contentsTitle")}
        message={t("restore.contentsMessage")}
      />
      <FactList
        facts={[
          {
            label: t("medicine.name"),
            value: medicine ? formatMedicine(medicine) : t("common.none"),
          },
          {
            label: t("history.filters.shots"),
            value: formatInteger(data.injections.length),
          },
          {
            label: t("history.filters.weights"),
            value: formatInteger(data.weights.length),
          },
          { label: t("restore.firstEntry"), value: formatEntryDate(dates[0]) },
          {
            label: t("restore.lastEntry"),
            value: formatEntryDate(dates.at(-1)),
          },
        ]}
      />
    </>
  );
};
