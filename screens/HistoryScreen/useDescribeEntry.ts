import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import type { RowContent } from "../../components/ListRow";
import { getMedicineName } from "../../domain/medicine";
import { getRecordedDateTime } from "../../domain/timeZone";
import { useFormatters } from "../../hooks/useFormatters";
import { useRoutineStore } from "../../hooks/useStores";
import type { Entry } from "../../types/entries";

export const useDescribeEntry = (): ((entry: Entry) => RowContent) => {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const medicines = useRoutineStore((state) => state.medicines);

  return useCallback(
    ({ kind, record }) => {
      const note = record.note && formatters.isolateUserText(record.note);
      if (kind === "weight") {
        return {
          icon: "weight",
          tone: "weight",
          title: t("weight.title"),
          details: [formatters.formatWeekdayDate(record.measuredAt), note],
          value: formatters.formatWeight(record.valueKg),
        };
      }
      const medicineName =
        medicines.length > 1
          ? formatters.isolateUserText(
              getMedicineName(medicines, record.medicineId),
            )
          : null;
      return {
        icon: "syringe",
        title: t(`sites.names.${record.siteCode}`),
        details: [
          formatters.formatDateTime(getRecordedDateTime(record)),
          medicineName,
          note,
        ],
        value: formatters.formatDose(record),
      };
    },
    [formatters, medicines, t],
  );
};
