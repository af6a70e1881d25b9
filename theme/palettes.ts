export const LIGHT_PALETTE = {
  background: "#FBFCFA",
  panel: "#EDF2EA",
  card: "#FFFFFF",
  /** Fields, chips and other controls that stand on `background`. */
  field: "#EDF2EA",
  /** The selected segment, raised above `field`. */
  raised: "#FFFFFF",
  text: "#172018",
  secondaryText: "#58625A",
  outline: "#7E8A7E",
  divider: "#E1E7DE",
  diagramFill: "#DDE6D8",
  accent: "#39762A",
  onAccent: "#FFFFFF",
  accentContainer: "#E4F2DA",
  onAccentContainer: "#2A5A1E",
  weight: "#2C6693",
  weightContainer: "#E3F0FA",
  warning: "#8A4B00",
  warningContainer: "#FFF1DB",
  danger: "#B3261E",
  dangerContainer: "#FDECEA",
  inverse: "#222923",
  onInverse: "#E8EDE5",
  inverseAccent: "#9AD36B",
  switchThumb: "#FFFFFF",
  scrim: "#0F131099",
  shadow: "#17201824",
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

export const DARK_PALETTE: Palette = {
  background: "#0F1310",
  panel: "#171C18",
  card: "#222923",
  field: "#222923",
  raised: "#384338",
  text: "#E8EDE5",
  secondaryText: "#A7B1A6",
  outline: "#7B877B",
  divider: "#2F372F",
  diagramFill: "#384338",
  accent: "#9AD36B",
  onAccent: "#10200A",
  accentContainer: "#25361C",
  onAccentContainer: "#BCE59A",
  weight: "#8EC5F0",
  weightContainer: "#1B2F3F",
  warning: "#FFC475",
  warningContainer: "#3A2A12",
  danger: "#FF9C94",
  dangerContainer: "#40201E",
  inverse: "#E8EDE5",
  onInverse: "#172018",
  inverseAccent: "#2A5A1E",
  switchThumb: "#FFFFFF",
  scrim: "#000000B3",
  shadow: "#00000066",
};

export type Tone = "accent" | "weight" | "warning" | "danger";

/** The foreground and container colours that go together for each tone. */
export const TONES: Record<
  Tone,
  { foreground: ColorName; container: ColorName }
> = {
  accent: { foreground: "onAccentContainer", container: "accentContainer" },
  weight: { foreground: "weight", container: "weightContainer" },
  warning: { foreground: "warning", container: "warningContainer" },
  danger: { foreground: "danger", container: "dangerContainer" },
};
