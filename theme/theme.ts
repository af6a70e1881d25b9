import type { LayoutDirection } from "../types/preferences";
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from "./palettes";
import {
  createTypography,
  MAX_TEXT_SCALE,
  type Typography,
} from "./typography";

const LARGE_TEXT_SCALE = 1.3;

export type Theme = {
  colors: Palette;
  typography: Typography;
  isDark: boolean;
  direction: LayoutDirection;
  /** How much body text is enlarged. Widths that hold text are multiplied by it. */
  textScale: number;
  /** Whether side-by-side content should stack. */
  isLargeText: boolean;
};

export const createTheme = (
  isDark: boolean,
  direction: LayoutDirection,
  fontScale: number,
): Theme => ({
  colors: isDark ? DARK_PALETTE : LIGHT_PALETTE,
  typography: createTypography(fontScale),
  isDark,
  direction,
  textScale: Math.min(fontScale, MAX_TEXT_SCALE),
  isLargeText: fontScale > LARGE_TEXT_SCALE,
});
