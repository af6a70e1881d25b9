import type { DosePeriod, DoseRecord } from "../types/entries";
import type { Dose } from "../types/records";

export const isSameDose = (first: Dose, second: Dose): boolean =>
  first.doseAmount === second.doseAmount && first.doseUnit === second.doseUnit;

/** `records` must be ordered oldest first. */
export const groupDosePeriods = (records: DoseRecord[]): DosePeriod[] => {
  const periods: DosePeriod[] = [];
  for (const record of records) {
    const period = periods.at(-1);
    if (
      period?.medicineId === record.medicineId &&
      isSameDose(period, record)
    ) {
      period.endDate = record.date;
      period.shotCount += 1;
    } else {
      const { date, medicineId, doseAmount, doseUnit } = record;
      periods.push({
        medicineId,
        doseAmount,
        doseUnit,
        startDate: date,
        endDate: date,
        shotCount: 1,
      });
    }
  }
  return periods;
};
