import type { SITE_CODES } from "../constants/sites";
import type { DOSE_UNITS } from "../constants/units";
import type { Preferences } from "./preferences";
import type { CalendarDate, ClockTime, IsoWeekday, Timestamp } from "./time";

export type SiteCode = (typeof SITE_CODES)[number];
export type DoseUnit = (typeof DOSE_UNITS)[number];

export type Dose = { doseAmount: number; doseUnit: DoseUnit };

export type Medicine = Dose & {
  id: string;
  name: string;
  note: string | null;
  active: boolean;
  createdAt: Timestamp;
  updatedAt: Timestamp;
};

export type WeeklyTime = { weekday: IsoWeekday; time: ClockTime };

export type Schedule = WeeklyTime & {
  id: string;
  medicineId: string;
  /** Whether the reminder is on. The next shot is computed either way. */
  enabled: boolean;
  notificationId: string | null;
  timezone: string;
  createdAt: Timestamp;
  /** When `weekday` or `time` last changed. Earlier occurrences are skipped. */
  effectiveFrom: Timestamp | null;
  /** The due time of the shot that was overdue at `effectiveFrom`. */
  overdueAt: Timestamp | null;
};

export type Site = { code: SiteCode; enabled: boolean; order: number };

export type RecordedTime = {
  takenAt: Timestamp;
  /** The device zone's offset at `takenAt`. It fixes the recorded local date and time. */
  utcOffsetMinutes: number;
};

export type Injection = Dose &
  RecordedTime & {
    id: string;
    medicineId: string;
    /** The later occurrence that this early shot counts for, as confirmed by the user. */
    occurrenceDate: CalendarDate | null;
    siteCode: SiteCode;
    note: string | null;
    createdAt: Timestamp;
    updatedAt: Timestamp;
  };

export type WeightEntry = {
  id: string;
  measuredAt: CalendarDate;
  valueKg: number;
  note: string | null;
  createdAt: Timestamp;
};

export type Routine = {
  medicines: Medicine[];
  schedule: Schedule | null;
  sites: Site[];
};

/** Everything that a backup holds, and that Delete all data removes. */
export type UserData = Routine & {
  preferences: Preferences;
  injections: Injection[];
  weights: WeightEntry[];
};
