import { SITE_CODES } from "../../constants/sites";
import { resolveDisplaySettings } from "../../domain/preferences";
import { createSites } from "../../domain/siteRotation";
import { createLocalization } from "../../utils/localization";

/** Monday 11 January 2027, 10:00 in London. */
export const NOW = "2027-01-11T10:00:00.000Z";

export const DEVICE_SETTINGS = {
  timeZone: "Europe/London",
  languageTag: "en-GB",
  language: "en",
  regionCode: "GB",
  decimalSeparator: ".",
  uses24HourClock: true,
  firstWeekday: 1,
  fontScale: 1,
};

const createPreferencesFixture = (overrides = {}) => ({
  numerals: "system",
  language: "system",
  appearance: "system",
  weightUnit: "kg",
  onboardingDone: true,
  disclaimerAcceptedAt: NOW,
  ...overrides,
});

export const createMedicineFixture = (overrides = {}) => ({
  id: "medicine-1",
  name: "Tirzepatide",
  doseAmount: 5,
  doseUnit: "mg",
  note: null,
  active: true,
  createdAt: NOW,
  updatedAt: NOW,
  ...overrides,
});

/** Wednesday 08:00, set up at NOW. */
export const createScheduleFixture = (overrides = {}) => ({
  id: "schedule-1",
  medicineId: "medicine-1",
  weekday: 3,
  time: "08:00",
  enabled: true,
  notificationId: null,
  timezone: "Europe/London",
  createdAt: NOW,
  effectiveFrom: null,
  overdueAt: null,
  ...overrides,
});

export const createInjectionFixture = (instant, overrides = {}) => {
  const takenAt = new Date(instant).toISOString();
  return {
    id: `injection-${Date.parse(takenAt)}`,
    medicineId: "medicine-1",
    takenAt,
    utcOffsetMinutes: 0,
    occurrenceDate: null,
    doseAmount: 5,
    doseUnit: "mg",
    siteCode: "ABD_L",
    note: null,
    createdAt: takenAt,
    updatedAt: takenAt,
    ...overrides,
  };
};

export const createWeightFixture = (measuredAt, valueKg, overrides = {}) => ({
  id: `weight-${measuredAt}`,
  measuredAt,
  valueKg,
  note: null,
  createdAt: `${measuredAt}T07:00:00.000Z`,
  ...overrides,
});

export const createUserDataFixture = ({ preferences, ...overrides } = {}) => ({
  preferences: createPreferencesFixture(preferences),
  medicines: [createMedicineFixture()],
  schedule: createScheduleFixture(),
  sites: createSites(SITE_CODES),
  injections: [],
  weights: [],
  ...overrides,
});

/** The output of the Log Shot form. */
export const createShotValuesFixture = (instant, overrides = {}) => ({
  recordedTime: {
    takenAt: new Date(instant).toISOString(),
    utcOffsetMinutes: 0,
  },
  doseAmount: 5,
  doseUnit: "mg",
  siteCode: "ABD_L",
  note: null,
  occurrenceDate: null,
  updatesPrescribedDose: false,
  ...overrides,
});

export const createLocalizationFixture = (preferences = {}, settings = {}) =>
  createLocalization(
    resolveDisplaySettings(
      createPreferencesFixture(preferences),
      { ...DEVICE_SETTINGS, ...settings },
      "2027-01-11",
    ),
  );

export const DESCENDING_WEIGHTS = [
  createWeightFixture("2026-12-28", 90),
  createWeightFixture("2027-01-04", 89.5),
  createWeightFixture("2027-01-11", 89),
];

export const LAST_WEDNESDAY_SHOT = createInjectionFixture("2027-01-06T08:04Z");
