export const INITIAL_SCHEMA = `
CREATE TABLE medicines (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
  doseAmount REAL NOT NULL CHECK (doseAmount > 0 AND doseAmount <= 9999),
  doseUnit TEXT NOT NULL CHECK (doseUnit IN ('mg', 'mL', 'units')),
  note TEXT CHECK (length(note) <= 280),
  active INTEGER NOT NULL CHECK (active IN (0, 1)),
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL
) STRICT;
CREATE UNIQUE INDEX medicinesOneActive ON medicines (active) WHERE active = 1;

CREATE TABLE schedules (
  id TEXT PRIMARY KEY,
  medicineId TEXT NOT NULL UNIQUE REFERENCES medicines (id),
  weekday INTEGER NOT NULL CHECK (weekday BETWEEN 1 AND 7),
  time TEXT NOT NULL CHECK (time GLOB '[0-2][0-9]:[0-5][0-9]' AND time < '24:00'),
  enabled INTEGER NOT NULL CHECK (enabled IN (0, 1)),
  notificationId TEXT,
  timezone TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  effectiveFrom TEXT,
  overdueAt TEXT
) STRICT;

CREATE TABLE sites (
  code TEXT PRIMARY KEY CHECK (code IN ('ABD_L', 'ABD_R', 'THIGH_L', 'THIGH_R', 'ARM_L', 'ARM_R')),
  enabled INTEGER NOT NULL CHECK (enabled IN (0, 1)),
  "order" INTEGER NOT NULL
) STRICT;

CREATE TABLE injections (
  id TEXT PRIMARY KEY,
  medicineId TEXT NOT NULL REFERENCES medicines (id),
  takenAt TEXT NOT NULL,
  utcOffsetMinutes INTEGER NOT NULL CHECK (utcOffsetMinutes BETWEEN -1080 AND 1080),
  localDate TEXT NOT NULL GENERATED ALWAYS AS (date(takenAt, utcOffsetMinutes || ' minutes')) STORED,
  occurrenceDate TEXT CHECK (occurrenceDate IS date(occurrenceDate)),
  doseAmount REAL NOT NULL CHECK (doseAmount > 0 AND doseAmount <= 9999),
  doseUnit TEXT NOT NULL CHECK (doseUnit IN ('mg', 'mL', 'units')),
  siteCode TEXT NOT NULL REFERENCES sites (code),
  note TEXT CHECK (length(note) <= 280),
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL
) STRICT;
CREATE INDEX injectionsByTime ON injections (takenAt, createdAt);
CREATE INDEX injectionsByDate ON injections (localDate, takenAt, id);
CREATE INDEX injectionsBySite ON injections (siteCode, takenAt);
CREATE INDEX injectionsByOccurrence ON injections (occurrenceDate);

CREATE TABLE weights (
  id TEXT PRIMARY KEY,
  measuredAt TEXT NOT NULL CHECK (measuredAt IS date(measuredAt)),
  valueKg REAL NOT NULL CHECK (valueKg BETWEEN 19.9 AND 400.1),
  note TEXT CHECK (length(note) <= 280),
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX weightsByDate ON weights (measuredAt, createdAt, id, valueKg);

CREATE TABLE preferences (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  numerals TEXT NOT NULL CHECK (numerals IN ('system', 'western', 'arabicIndic')),
  language TEXT NOT NULL,
  appearance TEXT NOT NULL CHECK (appearance IN ('system', 'light', 'dark')),
  weightUnit TEXT NOT NULL CHECK (weightUnit IN ('kg', 'lb')),
  onboardingDone INTEGER NOT NULL CHECK (onboardingDone IN (0, 1)),
  disclaimerAcceptedAt TEXT
) STRICT;

CREATE TABLE entitlement (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  plusActive INTEGER NOT NULL CHECK (plusActive IN (0, 1)),
  productId TEXT,
  expiresAt TEXT,
  lastCheckedAt TEXT NOT NULL
) STRICT;
`;
