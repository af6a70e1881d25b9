import { createSites } from "../../domain/siteRotation";
import {
  createInjectionFixture,
  createMedicineFixture,
  createScheduleFixture,
  createUserDataFixture,
  createWeightFixture,
} from "./fixtures";

/** The records in every database and backup under test/samples. Each optional field has a value. */
export const SAMPLE_USER_DATA = createUserDataFixture({
  preferences: {
    numerals: "arabicIndic",
    language: "en",
    appearance: "dark",
    weightUnit: "lb",
  },
  medicines: [
    createMedicineFixture({
      id: "medicine-0",
      name: "سيماغلوتايد",
      doseAmount: 0.125,
      doseUnit: "mL",
      active: false,
      createdAt: "2026-11-01T09:00:00.000Z",
    }),
    createMedicineFixture({ note: "Multi-dose pen" }),
  ],
  schedule: createScheduleFixture({
    notificationId: "weekly-reminder",
    effectiveFrom: "2027-01-07T10:00:00.000Z",
    overdueAt: "2027-01-06T08:00:00.000Z",
  }),
  sites: createSites(["ABD_L", "ABD_R", "THIGH_L"]),
  injections: [
    createInjectionFixture("2026-12-23T08:05+04:00", {
      medicineId: "medicine-0",
      utcOffsetMinutes: 240,
      doseAmount: 0.125,
      doseUnit: "mL",
      siteCode: "ARM_R",
    }),
    createInjectionFixture("2026-12-29T20:00Z", {
      occurrenceDate: "2026-12-30",
      note: 'ألم خفيف، "بسيط"\n=1+1 💉',
    }),
  ],
  weights: [
    createWeightFixture("2026-12-28", 68.49244787, { note: "After breakfast" }),
    createWeightFixture("2027-01-04", 68),
  ],
});
