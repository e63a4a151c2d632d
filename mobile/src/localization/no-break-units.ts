import type { PostProcessorModule } from 'i18next';

const ENGLISH_UNITS = 'km|kg|g|kPa|KB|MB|min|minutes?|hr|hours?|days?|filters?|photos?';
const HINDI_UNITS = 'किमी|किलो|ग्राम|मिनट|घंटा|घंटे|दिन|फ़िल्टर|फ़ोटो';
// `\b` matches only beside a Latin letter or a digit, so the Hindi units go without it.
const SPACE_BEFORE_UNIT = new RegExp(`(\\d) (?=(?:${ENGLISH_UNITS})\\b|${HINDI_UNITS})`, 'g');

/** Puts a no-break space between each number and its unit, so that they wrap together. */
export const noBreakUnits: PostProcessorModule = {
  type: 'postProcessor',
  name: 'noBreakUnits',
  process: (text) => text.replace(SPACE_BEFORE_UNIT, '$1\u00a0'),
};
