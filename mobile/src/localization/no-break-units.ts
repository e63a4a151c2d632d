import type { ResourceLanguage } from 'i18next';

const ENGLISH_UNITS = 'km|kg|g|kPa|KB|MB|min|minutes?|hr|hours?|days?|filters?|photos?';
const HINDI_UNITS = 'किमी|किलो|ग्राम|मिनट|घंटा|घंटे|दिन|फ़िल्टर|फ़ोटो';
// `\b` matches only beside a Latin letter or a digit, so the Hindi units go without it.
const SPACE_BEFORE_UNIT = new RegExp(
  `(\\d|\\}\\}) (?=(?:${ENGLISH_UNITS})\\b|${HINDI_UNITS})`,
  'g',
);

/**
 * Return `catalogue` with a no-break space between each number or placeholder and its unit, so that
 * they wrap together. This precedes interpolation, which leaves users' own text unchanged.
 */
export function bindUnits(catalogue: object): ResourceLanguage {
  return Object.fromEntries(
    Object.entries(catalogue).map(([key, value]) => [
      key,
      typeof value === 'string' ? value.replace(SPACE_BEFORE_UNIT, '$1\u00a0') : bindUnits(value),
    ]),
  );
}
