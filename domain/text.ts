/** Counts code points, as SQLite's `length()` does; `String.length` counts UTF-16 units. */
export const countCharacters = (text: string): number =>
  Array.from(text).length;

/** Whether `text` has a character other than white space, controls and format marks. */
export const hasVisibleCharacter = (text: string): boolean =>
  /[^\s\p{Cc}\p{Cf}]/u.test(text);

/** Replaces NUL, at which SQLite truncates a bound string, with a space. */
export const replaceNullCharacters = (text: string): string =>
  text.replaceAll("\0", " ");
