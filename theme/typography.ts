import type { TextStyle } from "react-native";

type VariantSpec = {
  fontSize: number;
  fontWeight: TextStyle["fontWeight"];
  lineHeight: number;
  maxScale: number;
};

/** Large styles grow less than body text with the system's text size, as the platforms' own do. */
const VARIANTS = {
  figure: { fontSize: 40, fontWeight: "700", lineHeight: 48, maxScale: 1.3 },
  title: { fontSize: 30, fontWeight: "700", lineHeight: 38, maxScale: 1.3 },
  value: { fontSize: 24, fontWeight: "700", lineHeight: 31, maxScale: 1.5 },
  subtitle: { fontSize: 20, fontWeight: "700", lineHeight: 27, maxScale: 1.7 },
  button: { fontSize: 17, fontWeight: "600", lineHeight: 23, maxScale: 2 },
  bodyStrong: { fontSize: 16, fontWeight: "600", lineHeight: 22, maxScale: 2 },
  body: { fontSize: 16, fontWeight: "400", lineHeight: 22, maxScale: 2 },
  labelStrong: { fontSize: 14, fontWeight: "600", lineHeight: 20, maxScale: 2 },
  label: { fontSize: 14, fontWeight: "400", lineHeight: 20, maxScale: 2 },
  caption: { fontSize: 12, fontWeight: "400", lineHeight: 17, maxScale: 2 },
  // For fixed headers, seven-column grids, the tab bar and drawings, whose space cannot grow.
  pageTitle: {
    fontSize: 24,
    fontWeight: "700",
    lineHeight: 31,
    maxScale: 1.15,
  },
  gridValue: { fontSize: 16, fontWeight: "600", lineHeight: 22, maxScale: 1.4 },
  gridLabel: {
    fontSize: 12,
    fontWeight: "500",
    lineHeight: 17,
    maxScale: 1.25,
  },
  gridLabelStrong: {
    fontSize: 12,
    fontWeight: "700",
    lineHeight: 17,
    maxScale: 1.25,
  },
} satisfies Record<string, VariantSpec>;

export const MAX_TEXT_SCALE = VARIANTS.body.maxScale;

export type TextVariant = keyof typeof VARIANTS;

export type Typography = Record<TextVariant, Omit<VariantSpec, "maxScale">>;

export const createTypography = (fontScale: number): Typography => {
  const entries = Object.entries(VARIANTS).map(
    ([variant, { fontSize, fontWeight, lineHeight, maxScale }]) => {
      const scale = Math.min(fontScale, maxScale);
      return [
        variant,
        {
          fontWeight,
          fontSize: Math.round(fontSize * scale),
          lineHeight: Math.round(lineHeight * scale),
        },
      ];
    },
  );
  return Object.fromEntries(entries);
};
