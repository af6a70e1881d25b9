import { useTranslation } from "react-i18next";
import {
  MAX_DOSE_AMOUNT,
  MAX_DOSE_DECIMALS,
  MAX_FUTURE_MINUTES,
  MAX_MEDICINE_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_WEIGHT_DECIMALS,
  WEIGHT_INPUT_BOUNDS,
} from "../constants/limits";
import type { FieldErrorCode } from "../domain/forms/fields";
import type { WeightUnit } from "../types/preferences";
import { useDeviceStore } from "./useStores";

const LIMITS: Partial<Record<FieldErrorCode, number>> = {
  nameTooLong: MAX_MEDICINE_NAME_LENGTH,
  noteTooLong: MAX_NOTE_LENGTH,
  doseTooLarge: MAX_DOSE_AMOUNT,
  doseTooPrecise: MAX_DOSE_DECIMALS,
  weightTooPrecise: MAX_WEIGHT_DECIMALS,
  timeInFuture: MAX_FUTURE_MINUTES,
};

/** Translates the code that a form schema put in `error.message`. `unit` is for weight errors. */
export const useFieldError = (
  error: { message?: string } | undefined,
  unit: WeightUnit = "kg",
): string | null => {
  const { t } = useTranslation();
  const separator = useDeviceStore((state) => state.settings.decimalSeparator);
  if (!error?.message) return null;
  const code = error.message as FieldErrorCode;
  return t(`fieldErrors.${code}`, {
    limit: LIMITS[code],
    separator,
    unit: t(`units.${unit}`),
    ...WEIGHT_INPUT_BOUNDS[unit],
  });
};
