// Zero-width and direction marks, which contact and chat apps add to copied text.
const FORMAT_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;
// The digits of Devanagari, Bengali, Gurmukhi, Gujarati, Odia, Tamil, Telugu, Kannada and
// Malayalam. Each script has a block of 0x80 code points, with its zero at offset 0x66.
const INDIC_DIGITS =
  /[\u0966-\u096f\u09e6-\u09ef\u0a66-\u0a6f\u0ae6-\u0aef\u0b66-\u0b6f\u0be6-\u0bef\u0c66-\u0c6f\u0ce6-\u0cef\u0d66-\u0d6f]/g;

/** Trim `input` and replace the variants of spaces, hyphens and digits with their ASCII forms. */
export function normalizeInput(input: string): string {
  return input
    .normalize('NFKC')
    .replace(FORMAT_CHARACTERS, '')
    .replace(DASHES, '-')
    .replace(INDIC_DIGITS, (digit) => String((digit.charCodeAt(0) % 0x80) - 0x66))
    .trim();
}
