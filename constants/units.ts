export const DOSE_UNITS = ["mg", "mL", "units"] as const;
export const WEIGHT_UNITS = ["kg", "lb"] as const;

export const KG_PER_LB = 0.45359237;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAYS_PER_WEEK = 7;
export const MONTHS_PER_YEAR = 12;
export const BYTES_PER_MEGABYTE = 1024 * 1024;
