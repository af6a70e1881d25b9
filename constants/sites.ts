/** The array order is the default rotation order. */
export const SITE_CODES = [
  "ABD_L",
  "ABD_R",
  "THIGH_L",
  "THIGH_R",
  "ARM_L",
  "ARM_R",
] as const;

export const MIN_ENABLED_SITE_COUNT = 2;
