import { z } from "zod/v3";
import {
  MAX_WEIGHT_DECIMALS,
  WEIGHT_INPUT_BOUNDS,
} from "../../constants/limits";
import { WEIGHT_UNITS } from "../../constants/units";
import type { WeightEntry } from "../../types/records";
import type { CalendarDate } from "../../types/time";
import { parseDecimalInput } from "../decimalInput";
import { toKilograms } from "../weight";
import { addFieldError, noteField } from "./fields";

const measurementInput = z.object({
  text: z.string(),
  unit: z.enum(WEIGHT_UNITS),
});

type Options = {
  today: CalendarDate;
  deviceSeparator: string;
  /** When editing: the stored entry, and the rounded measurement that the form showed for it. */
  original: {
    entry: WeightEntry;
    measurement: z.input<typeof measurementInput>;
  } | null;
};

const createMeasurementField = ({ deviceSeparator, original }: Options) =>
  measurementInput.transform(({ text, unit }, context): number => {
    if (
      text === original?.measurement.text &&
      unit === original.measurement.unit
    )
      return original.entry.valueKg;

    const result = parseDecimalInput(text, deviceSeparator);
    if ("error" in result) return addFieldError(context, result.error);
    const { min, max } = WEIGHT_INPUT_BOUNDS[unit];
    if (result.value < min || result.value > max)
      return addFieldError(context, "weightOutOfRange");
    if (result.decimalCount > MAX_WEIGHT_DECIMALS)
      return addFieldError(context, "weightTooPrecise");
    return toKilograms(result.value, unit);
  });

// A stored date can be later than `today` after travelling west; it stays valid while unedited.
const createDateField = ({ today, original }: Options) =>
  z
    .string()
    .transform((date, context) =>
      date > today && date !== original?.entry.measuredAt
        ? addFieldError(context, "dateInFuture")
        : date,
    );

export const createWeightForm = (options: Options) =>
  z
    .object({
      measurement: createMeasurementField(options),
      measuredAt: createDateField(options),
      note: noteField,
    })
    .transform(({ measurement, ...values }) => ({
      ...values,
      valueKg: measurement,
    }));

export type WeightInput = z.input<ReturnType<typeof createWeightForm>>;
export type WeightValues = z.output<ReturnType<typeof createWeightForm>>;
