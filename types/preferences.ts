import type {
  APPEARANCE_PREFERENCES,
  LANGUAGE_PREFERENCES,
  LANGUAGES,
  NUMERAL_PREFERENCES,
} from "../constants/preferences";
import type { WEIGHT_UNITS } from "../constants/units";
import type { CalendarDate, IsoWeekday, Timestamp } from "./time";

export type Language = (typeof LANGUAGES)[number];
export type Numerals = "western" | "arabicIndic";
export type WeightUnit = (typeof WEIGHT_UNITS)[number];
export type LayoutDirection = "ltr" | "rtl";

export type Preferences = {
  numerals: (typeof NUMERAL_PREFERENCES)[number];
  language: (typeof LANGUAGE_PREFERENCES)[number];
  appearance: (typeof APPEARANCE_PREFERENCES)[number];
  weightUnit: WeightUnit;
  onboardingDone: boolean;
  disclaimerAcceptedAt: Timestamp | null;
};

export type DeviceSettings = {
  timeZone: string;
  /** The user's most preferred locale, as a BCP 47 tag. */
  languageTag: string;
  /** The first of the user's languages that the app supports. */
  language: Language;
  regionCode: string | null;
  decimalSeparator: string;
  uses24HourClock: boolean;
  firstWeekday: IsoWeekday;
  fontScale: number;
};

/** The preferences after each "system" value is resolved against the device. */
export type DisplaySettings = {
  language: Language;
  direction: LayoutDirection;
  numerals: Numerals;
  weightUnit: WeightUnit;
  decimalSeparator: string;
  uses24HourClock: boolean;
  /** Dates near this one are formatted without the year. */
  today: CalendarDate;
};
