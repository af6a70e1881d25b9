// Each issue's message is a FieldErrorCode, which the form translates for display.
import { z } from "zod/v3";
import {
  MAX_DOSE_AMOUNT,
  MAX_DOSE_DECIMALS,
  MAX_NOTE_LENGTH,
} from "../../constants/limits";
import { type DecimalError, parseDecimalInput } from "../decimalInput";
import { countCharacters, replaceNullCharacters } from "../text";

export type FieldErrorCode =
  | DecimalError
  | "nameRequired"
  | "nameTooLong"
  | "noteTooLong"
  | "doseNotPositive"
  | "doseTooLarge"
  | "doseTooPrecise"
  | "weightOutOfRange"
  | "weightTooPrecise"
  | "timeInFuture"
  | "dateInFuture"
  | "tooFewSites";

export const addFieldError = (
  context: z.RefinementCtx,
  code: FieldErrorCode,
  path: string[] = [],
): never => {
  context.addIssue({ code: "custom", message: code, path });
  return z.NEVER;
};

export const textField = z
  .string()
  .transform((text) => replaceNullCharacters(text).trim());

export const noteField = textField.transform((text, context) =>
  countCharacters(text) > MAX_NOTE_LENGTH
    ? addFieldError(context, "noteTooLong")
    : text || null,
);

export const createDoseField = (deviceSeparator: string) =>
  z.string().transform((text, context): number => {
    const result = parseDecimalInput(text, deviceSeparator);
    if ("error" in result) return addFieldError(context, result.error);
    if (result.value === 0) return addFieldError(context, "doseNotPositive");
    if (result.value > MAX_DOSE_AMOUNT)
      return addFieldError(context, "doseTooLarge");
    if (result.decimalCount > MAX_DOSE_DECIMALS)
      return addFieldError(context, "doseTooPrecise");
    return result.value;
  });
