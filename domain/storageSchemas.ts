// These schemas accept exactly what the database can hold. Unlike the forms, they read no clock.
import { z } from "zod/v3";
import {
  MAX_DOSE_AMOUNT,
  MAX_DOSE_DECIMALS,
  MAX_MEDICINE_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MIN_DATE,
  WEIGHT_STORAGE_BOUNDS_KG,
} from "../constants/limits";
import {
  APPEARANCE_PREFERENCES,
  LANGUAGE_PREFERENCES,
  NUMERAL_PREFERENCES,
} from "../constants/preferences";
import { MIN_ENABLED_SITE_COUNT, SITE_CODES } from "../constants/sites";
import { DAYS_PER_WEEK, DOSE_UNITS, WEIGHT_UNITS } from "../constants/units";
import type {
  Injection,
  Medicine,
  Schedule,
  UserData,
  WeightEntry,
} from "../types/records";
import {
  countCharacters,
  hasVisibleCharacter,
  replaceNullCharacters,
} from "./text";
import { toTimestamp } from "./timeZone";

type StorageSchema<Output> = z.ZodType<Output, z.ZodTypeDef, unknown>;

const MAX_UTC_OFFSET_MINUTES = 18 * 60;
// Keeps date arithmetic on a stored value within four-digit years.
const MAX_STORED_DATE = "9000-01-01";

const isSupportedDate = (text: string): boolean =>
  text > MIN_DATE && text < MAX_STORED_DATE;

const id = z.string().regex(/^[\w-]{1,64}$/);
const calendarDate = z.string().date().refine(isSupportedDate);
// RFC 3339 allows a space in place of the "T".
const timestamp = z
  .string()
  .transform((text) => text.replace(" ", "T"))
  .pipe(z.string().datetime({ offset: true }))
  .refine((text) => isSupportedDate(text) && !Number.isNaN(Date.parse(text)))
  .transform((text) => toTimestamp(Date.parse(text)));

const createTextSchema = (maxLength: number) =>
  z
    .string()
    .transform(replaceNullCharacters)
    .refine((text) => countCharacters(text) <= maxLength);

const note = createTextSchema(MAX_NOTE_LENGTH).nullable().default(null);

const dose = {
  doseAmount: z
    .number()
    .positive()
    .max(MAX_DOSE_AMOUNT)
    .refine((amount) => Number(amount.toFixed(MAX_DOSE_DECIMALS)) === amount),
  doseUnit: z.enum(DOSE_UNITS),
};

const medicine: StorageSchema<Medicine> = z.object({
  id,
  name: createTextSchema(MAX_MEDICINE_NAME_LENGTH).refine(hasVisibleCharacter),
  ...dose,
  note,
  active: z.boolean(),
  createdAt: timestamp,
  updatedAt: timestamp,
});

const schedule: StorageSchema<Schedule> = z.object({
  id,
  medicineId: id,
  weekday: z.number().int().min(1).max(DAYS_PER_WEEK),
  time: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  enabled: z.boolean(),
  notificationId: z.string().nullable().default(null),
  timezone: z.string().min(1),
  createdAt: timestamp,
  effectiveFrom: timestamp.nullable().default(null),
  overdueAt: timestamp.nullable().default(null),
});

const injection: StorageSchema<Injection> = z.object({
  id,
  medicineId: id,
  takenAt: timestamp,
  utcOffsetMinutes: z
    .number()
    .int()
    .min(-MAX_UTC_OFFSET_MINUTES)
    .max(MAX_UTC_OFFSET_MINUTES),
  occurrenceDate: calendarDate.nullable().default(null),
  ...dose,
  siteCode: z.enum(SITE_CODES),
  note,
  createdAt: timestamp,
  updatedAt: timestamp,
});

const weight: StorageSchema<WeightEntry> = z.object({
  id,
  measuredAt: calendarDate,
  valueKg: z
    .number()
    .min(WEIGHT_STORAGE_BOUNDS_KG.min)
    .max(WEIGHT_STORAGE_BOUNDS_KG.max),
  note,
  createdAt: timestamp,
});

const site = z.object({
  code: z.enum(SITE_CODES),
  enabled: z.boolean(),
  order: z.number().int().min(0).max(SITE_CODES.length),
});

const preferences = z.object({
  numerals: z.enum(NUMERAL_PREFERENCES).default("system"),
  language: z.enum(LANGUAGE_PREFERENCES).default("system"),
  appearance: z.enum(APPEARANCE_PREFERENCES).default("system"),
  weightUnit: z.enum(WEIGHT_UNITS),
  onboardingDone: z.boolean().default(true),
  disclaimerAcceptedAt: timestamp.nullable().default(null),
});

const findDuplicateIndex = (keys: string[]): number => {
  const seenKeys = new Set<string>();
  for (const [index, key] of keys.entries()) {
    if (seenKeys.has(key)) return index;
    seenKeys.add(key);
  }
  return -1;
};

/** Returns the path of the first value that contradicts another record, or `null`. */
const findInconsistentPath = (data: UserData): (string | number)[] | null => {
  for (const table of ["medicines", "injections", "weights"] as const) {
    const index = findDuplicateIndex(data[table].map((record) => record.id));
    if (index >= 0) return [table, index, "id"];
  }

  const medicineIds = new Set(data.medicines.map((record) => record.id));
  const orphanIndex = data.injections.findIndex(
    (record) => !medicineIds.has(record.medicineId),
  );
  if (orphanIndex >= 0) return ["injections", orphanIndex, "medicineId"];

  const activeMedicines = data.medicines.filter((record) => record.active);
  if (activeMedicines.length > 1) return ["medicines"];
  if (activeMedicines[0]?.id !== data.schedule?.medicineId) return ["schedule"];

  const hasValidSites =
    data.sites.length === SITE_CODES.length &&
    findDuplicateIndex(data.sites.map((record) => record.code)) < 0 &&
    data.sites.filter((record) => record.enabled).length >=
      MIN_ENABLED_SITE_COUNT;
  return hasValidSites ? null : ["sites"];
};

export const userDataSchema: StorageSchema<UserData> = z
  .object({
    preferences,
    medicines: z.array(medicine),
    schedule: schedule.nullable().default(null),
    sites: z.array(site),
    injections: z.array(injection),
    weights: z.array(weight),
  })
  .superRefine((data, context) => {
    const path = findInconsistentPath(data);
    if (path)
      context.addIssue({
        code: "custom",
        path,
        message: `Inconsistent value at ${path.join(".")}`,
      });
  });
