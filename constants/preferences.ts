export const LANGUAGES = ["en", "ar"] as const;

export const LANGUAGE_PREFERENCES = ["system", ...LANGUAGES] as const;
export const NUMERAL_PREFERENCES = [
  "system",
  "western",
  "arabicIndic",
] as const;
export const APPEARANCE_PREFERENCES = ["system", "light", "dark"] as const;
