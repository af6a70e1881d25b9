import type {
  Dose,
  Injection,
  RecordedTime,
  SiteCode,
  WeightEntry,
} from "./records";
import type { CalendarDate, DateRange, Timestamp } from "./time";

export type Entry =
  | { kind: "injection"; record: Injection }
  | { kind: "weight"; record: WeightEntry };

export type EntryFilter = "all" | "shots" | "weights";

/** The sort key of an entry in History, also used as the pagination cursor. */
export type EntryKey = { date: CalendarDate; timestamp: Timestamp; id: string };

export type PageQuery = {
  startDate: CalendarDate;
  /** The page starts after this entry; `null` starts at the newest entry. */
  cursor: EntryKey | null;
  limit: number;
};

/** What the schedule rules need to know about all injections. */
export type InjectionSummary = {
  lastTakenAt: Timestamp | null;
  /** The latest recorded local date or `occurrenceDate` among all injections. */
  lastCountedDate: CalendarDate | null;
};

export type SiteUsage = Partial<Record<SiteCode, RecordedTime>>;

export type WeightPoint = Pick<WeightEntry, "measuredAt" | "valueKg">;

/** What Today, the reminder and the widgets need. Its size does not grow with the history. */
export type EntryOverview = {
  /** Newest first; enough to mark the week strip. */
  latestInjections: Injection[];
  injectionSummary: InjectionSummary;
  siteUsage: SiteUsage;
  lastWeight: WeightEntry | null;
};

/** Consecutive shots of one medicine at one dose. */
export type DosePeriod = Dose & {
  medicineId: string;
  startDate: CalendarDate;
  endDate: CalendarDate;
  shotCount: number;
};

export type WeightSeries = {
  range: DateRange;
  points: WeightPoint[];
  doseChanges: DosePeriod[];
};
