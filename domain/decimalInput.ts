export type DecimalError =
  | "required"
  | "notNumber"
  | "negative"
  | "multipleSeparators"
  | "ambiguousSeparator";

type DecimalResult =
  { value: number; decimalCount: number } | { error: DecimalError };

export const ARABIC_DECIMAL_SEPARATOR = "٫";

const BIDI_MARKS = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
const EASTERN_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;
const SEPARATORS = /[.,٫]/g;
const POSSIBLE_THOUSANDS = /^[1-9]\d{0,2}([.,])\d{3}$/;

/** Maps Arabic-Indic (U+0660) and Persian (U+06F0) digits; both blocks start at a multiple of 16. */
export const toWesternDigits = (text: string): string =>
  text.replace(EASTERN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));

/** Parses a non-negative decimal in any supported digits. Unknown characters are an error. */
export const parseDecimalInput = (
  input: string,
  deviceSeparator: string,
): DecimalResult => {
  const text = toWesternDigits(input)
    .replace(BIDI_MARKS, "")
    .replace(/،/g, ",")
    .trim();
  if (text === "") return { error: "required" };
  if (/^[-−]/.test(text)) return { error: "negative" };
  if (!/^\d+$/.test(text.replace(SEPARATORS, "")))
    return { error: "notNumber" };

  const [integerDigits = "", fractionDigits = "", ...extraParts] =
    text.split(SEPARATORS);
  if (extraParts.length > 0) return { error: "multipleSeparators" };

  const groupSeparator = POSSIBLE_THOUSANDS.exec(text)?.[1];
  if (groupSeparator !== undefined && groupSeparator !== deviceSeparator) {
    return { error: "ambiguousSeparator" };
  }

  return {
    value: Number(`${integerDigits}.${fractionDigits}`),
    decimalCount: fractionDigits.replace(/0+$/, "").length,
  };
};
