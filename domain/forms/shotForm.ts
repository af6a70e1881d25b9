import { z } from "zod/v3";
import { MAX_FUTURE_MINUTES } from "../../constants/limits";
import { SITE_CODES } from "../../constants/sites";
import { DOSE_UNITS, MINUTE_MS } from "../../constants/units";
import type { RecordedTime } from "../../types/records";
import { getRecordedDateTime, toInstant, toRecordedTime } from "../timeZone";
import { addFieldError, createDoseField, noteField } from "./fields";

type Options = {
  initialTime: RecordedTime;
  now: number;
  timeZone: string;
  deviceSeparator: string;
};

/** An unedited date and time keep `initialTime` exactly, with its seconds and its offset. */
const createRecordedTimeField = ({ initialTime, now, timeZone }: Options) =>
  z
    .object({ date: z.string(), time: z.string() })
    .transform((dateTime, context): RecordedTime => {
      const { date, time } = getRecordedDateTime(initialTime);
      if (dateTime.date === date && dateTime.time === time) {
        return {
          takenAt: initialTime.takenAt,
          utcOffsetMinutes: initialTime.utcOffsetMinutes,
        };
      }
      const instant = toInstant(dateTime, timeZone);
      if (instant > now + MAX_FUTURE_MINUTES * MINUTE_MS)
        return addFieldError(context, "timeInFuture");
      return toRecordedTime(instant, timeZone);
    });

export const createShotForm = (options: Options) =>
  z.object({
    recordedTime: createRecordedTimeField(options),
    doseAmount: createDoseField(options.deviceSeparator),
    doseUnit: z.enum(DOSE_UNITS),
    siteCode: z.enum(SITE_CODES),
    note: noteField,
    updatesPrescribedDose: z.boolean(),
    occurrenceDate: z.string().nullable(),
  });

export type ShotInput = z.input<ReturnType<typeof createShotForm>>;
export type ShotValues = z.output<ReturnType<typeof createShotForm>>;
