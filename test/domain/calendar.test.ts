import moment from "moment";
import "moment/locale/ar";
import {
  addDays,
  addMonths,
  listMonthWeeks,
  listWeekDates,
} from "../../domain/calendar";
import { toLocalDateTime } from "../../domain/timeZone";

test("dates keep Western digits while moment's global locale is Arabic", () => {
  expect(moment.locale()).toBe("ar");
  expect(addDays("2027-01-31", 1)).toBe("2027-02-01");
});

test.each([
  ["Europe/London", "2027-01-11", "00:05"],
  ["America/St_Johns", "2027-01-10", "20:35"],
  ["Asia/Kathmandu", "2027-01-11", "05:50"],
])("00:05 UTC on 11 January in %s is %s %s", (timeZone, date, time) => {
  expect(toLocalDateTime(Date.parse("2027-01-11T00:05:30Z"), timeZone)).toEqual(
    { date, time },
  );
});

test("addMonths clamps to the end of a shorter month", () => {
  expect(addMonths("2027-03-31", -1)).toBe("2027-02-28");
});

test.each([
  [1, "2027-01-11"],
  [6, "2027-01-09"],
  [7, "2027-01-10"],
])(
  "with first weekday %i, the week of Monday 11 January starts on %s",
  (firstWeekday, expectedDate) => {
    expect(listWeekDates("2027-01-11", firstWeekday)[0]).toBe(expectedDate);
  },
);

test.each([
  ["2027-02-01", 4],
  ["2027-05-01", 6],
])(
  "the month of %s spans %i weeks that start on Monday",
  (monthStart, expectedCount) => {
    expect(listMonthWeeks(monthStart, 1)).toHaveLength(expectedCount);
  },
);
