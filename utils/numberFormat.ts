import { toWesternDigits } from "../domain/decimalInput";
import type { DisplaySettings } from "../types/preferences";

const ARABIC_INDIC_ZERO = 0x0660;
const LEFT_TO_RIGHT_ISOLATE = "\u2066";
const FIRST_STRONG_ISOLATE = "\u2068";
const POP_ISOLATE = "\u2069";
const RIGHT_TO_LEFT_CHARACTER =
  /[\u0590-\u08FF\u200F\u202B\u202E\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** Isolates have no width, so text is measured without them. */
export const removeIsolates = (text: string): string =>
  text.replace(/[\u2066-\u2069]/g, "");

export type NumberFormat = ReturnType<typeof createNumberFormat>;

export const createNumberFormat = ({
  numerals,
  direction,
  decimalSeparator,
}: DisplaySettings) => {
  const isBidirectional = direction === "rtl" || numerals === "arabicIndic";

  /** Rewrites the digits in `text`, whichever style they have, in the chosen numerals. */
  const convertDigits = (text: string): string =>
    numerals === "western"
      ? toWesternDigits(text)
      : toWesternDigits(text).replace(/\d/g, (digit) =>
          String.fromCharCode(ARABIC_INDIC_ZERO + Number(digit)),
        );

  /** Converts the digits, and keeps neighbouring text from reordering them. */
  const formatDigits = (text: string): string =>
    isBidirectional
      ? LEFT_TO_RIGHT_ISOLATE + convertDigits(text) + POP_ISOLATE
      : convertDigits(text);

  /** For a text field, so without isolates. It is exact unless `decimalCount` is given. */
  const formatDecimalInput = (value: number, decimalCount?: number): string => {
    const text =
      decimalCount === undefined ? String(value) : value.toFixed(decimalCount);
    return convertDigits(text).replace(".", decimalSeparator);
  };

  return {
    convertDigits,
    formatDigits,
    formatDecimalInput,
    formatInteger: (value: number): string => formatDigits(String(value)),
    formatDecimal: (value: number, decimalCount?: number): string =>
      formatDigits(formatDecimalInput(value, decimalCount)),
    /** Keeps the store's currency and separators; only the digits follow the setting. */
    formatPrice: (displayPrice: string): string =>
      isBidirectional
        ? FIRST_STRONG_ISOLATE + convertDigits(displayPrice) + POP_ISOLATE
        : convertDigits(displayPrice),
    /** Keeps the user's own text from reordering the sentence around it. */
    isolateUserText: (text: string): string =>
      isBidirectional || RIGHT_TO_LEFT_CHARACTER.test(text)
        ? FIRST_STRONG_ISOLATE + text + POP_ISOLATE
        : text,
  };
};
