import type { DosePeriod, WeightPoint } from "../../types/entries";
import type { Injection, Medicine, WeightEntry } from "../../types/records";
import type { DateRange } from "../../types/time";

/** The stored records within `range`, oldest first. */
export type ExportData = {
  range: DateRange;
  medicines: Medicine[];
  injections: Injection[];
  dosePeriods: DosePeriod[];
  weights: WeightEntry[];
  weightPoints: WeightPoint[];
};
