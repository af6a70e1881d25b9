export const SPACING = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;

export const RADIUS = {
  tile: 12,
  field: 14,
  button: 18,
  card: 20,
  panel: 28,
  full: 999,
} as const;

export const BORDER = { thin: 1, medium: 1.5, thick: 2 } as const;

export const ICON_SIZE = { xs: 11, sm: 16, md: 20, lg: 24 } as const;

export const SIZE = {
  touchTarget: 44,
  narrowScreen: 360,
  tile: 40,
  field: 52,
  button: 54,
  row: 60,
  dayCircle: 34,
  dayMarker: 9,
  progressBar: 6,
  tabBar: 60,
  countdownRing: 88,
  countdownStroke: 7,
  illustration: 132,
  dialogMaxWidth: 360,
  weekdayChip: 51,
  wheelColumn: 68,
  sparkline: { width: 116, height: 48 },
  diagramCardWidth: 120,
  diagramHeight: {
    compact: 136,
    card: 192,
    narrowPicker: 176,
    picker: 232,
    large: 300,
  },
  /** Base widths, which grow with the text size. A row wraps when its items do not fit. */
  minWidth: { amount: 96, unitControl: 168 },
} as const;

export const CHART = {
  plotHeight: 168,
  lineWidth: 2.5,
  pointRadius: 3,
  lastPointRadius: 5,
  markerDash: "3 4",
  areaOpacity: 0.24,
} as const;

export const OPACITY = { pressed: 0.7, disabled: 0.45, halo: 0.22 } as const;

export const PRESSED_SCALE = 0.98;

/** In milliseconds. */
export const DURATION = {
  short: 180,
  medium: 320,
  long: 700,
  toast: 4000,
  toastWithAction: 10_000,
} as const;
