import { z } from "zod/v3";
import { MAX_MEDICINE_NAME_LENGTH } from "../../constants/limits";
import { MIN_ENABLED_SITE_COUNT, SITE_CODES } from "../../constants/sites";
import { DOSE_UNITS } from "../../constants/units";
import { countCharacters, hasVisibleCharacter } from "../text";
import { addFieldError, createDoseField, noteField, textField } from "./fields";

const nameField = textField.transform((name, context) => {
  if (!hasVisibleCharacter(name)) return addFieldError(context, "nameRequired");
  if (countCharacters(name) > MAX_MEDICINE_NAME_LENGTH)
    return addFieldError(context, "nameTooLong");
  return name;
});

export const createMedicineForm = (deviceSeparator: string) =>
  z.object({
    name: nameField,
    doseAmount: createDoseField(deviceSeparator),
    doseUnit: z.enum(DOSE_UNITS),
    note: noteField,
  });

export const sitesForm = z.object({
  siteCodes: z
    .array(z.enum(SITE_CODES))
    .transform((codes, context) =>
      codes.length < MIN_ENABLED_SITE_COUNT
        ? addFieldError(context, "tooFewSites")
        : codes,
    ),
});

export const createOnboardingForm = (deviceSeparator: string) =>
  createMedicineForm(deviceSeparator)
    .merge(sitesForm)
    .extend({ weekday: z.number(), time: z.string() });

export type MedicineInput = z.input<ReturnType<typeof createMedicineForm>>;
export type MedicineValues = z.output<ReturnType<typeof createMedicineForm>>;
export type SitesValues = z.output<typeof sitesForm>;
export type OnboardingInput = z.input<ReturnType<typeof createOnboardingForm>>;
export type OnboardingValues = z.output<
  ReturnType<typeof createOnboardingForm>
>;
