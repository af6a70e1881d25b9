export const MAX_MEDICINE_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 280;

export const MAX_DOSE_AMOUNT = 9999;
export const MAX_DOSE_DECIMALS = 3;

export const MAX_WEIGHT_DECIMALS = 2;
export const WEIGHT_INPUT_BOUNDS = {
  kg: { min: 20, max: 400 },
  lb: { min: 44, max: 882 },
} as const;
/** Wider than the kg input bounds, because 44 lb is 19.96 kg and 882 lb is 400.07 kg. */
export const WEIGHT_STORAGE_BOUNDS_KG = { min: 19.9, max: 400.1 } as const;

export const MAX_FUTURE_MINUTES = 5;
export const MAX_EARLY_DAYS = 3;
export const FREE_HISTORY_WEEKS = 12;
export const MAX_BACKUP_MEGABYTES = 20;

/** Bounds that make a date range include every stored date. */
export const MIN_DATE = "1900-01-01";
export const MAX_DATE = "9999-12-31";
