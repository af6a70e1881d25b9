/** A date without a time zone, as `YYYY-MM-DD`. String order is date order. */
export type CalendarDate = string;

/** A wall-clock time, as `HH:mm`. */
export type ClockTime = string;

/** A UTC instant in the format of `Date.toISOString()`. String order is time order. */
export type Timestamp = string;

/** An ISO weekday: Monday is 1 and Sunday is 7. */
export type IsoWeekday = number;

export type LocalDateTime = { date: CalendarDate; time: ClockTime };

/** Both bounds are inclusive. */
export type DateRange = { startDate: CalendarDate; endDate: CalendarDate };
