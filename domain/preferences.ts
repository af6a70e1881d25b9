import type {
  DeviceSettings,
  DisplaySettings,
  Language,
  LayoutDirection,
  Numerals,
  Preferences,
} from "../types/preferences";
import type { CalendarDate } from "../types/time";

import { ARABIC_DECIMAL_SEPARATOR } from "./decimalInput";

const POUND_REGIONS = ["US", "LR", "MM"];
const LAYOUT_DIRECTIONS: Record<Language, LayoutDirection> = {
  en: "ltr",
  ar: "rtl",
};

export const createDefaultPreferences = (
  regionCode: string | null,
): Preferences => ({
  numerals: "system",
  language: "system",
  appearance: "system",
  weightUnit: POUND_REGIONS.includes(regionCode ?? "") ? "lb" : "kg",
  onboardingDone: false,
  disclaimerAcceptedAt: null,
});

// Intl ignores numberingSystem on iOS, so the tag's `nu` extension and the separator decide.
const detectNumerals = ({
  languageTag,
  decimalSeparator,
}: DeviceSettings): Numerals => {
  const numberingSystem = /-u(?:-\w+)*-nu-(\w+)/.exec(languageTag)?.[1];
  const isArabicIndic = numberingSystem
    ? numberingSystem.startsWith("arab")
    : decimalSeparator === ARABIC_DECIMAL_SEPARATOR;
  return isArabicIndic ? "arabicIndic" : "western";
};

export const resolveDisplaySettings = (
  preferences: Preferences,
  device: DeviceSettings,
  today: CalendarDate,
): DisplaySettings => {
  const language =
    preferences.language === "system" ? device.language : preferences.language;
  const numerals =
    preferences.numerals === "system"
      ? detectNumerals(device)
      : preferences.numerals;
  return {
    language,
    direction: LAYOUT_DIRECTIONS[language],
    numerals,
    weightUnit: preferences.weightUnit,
    decimalSeparator:
      numerals === "arabicIndic"
        ? ARABIC_DECIMAL_SEPARATOR
        : device.decimalSeparator,
    uses24HourClock: device.uses24HourClock,
    today,
  };
};
