import { en } from './locales/en';
import { hi } from './locales/hi';

/** Flatten a catalogue into `{ 'dotted.key': text }`. */
function flattenCatalogue(node: object, prefix = ''): Record<string, string> {
  return Object.fromEntries(
    Object.entries(node).flatMap(([key, value]) =>
      typeof value === 'string'
        ? [[prefix + key, value]]
        : Object.entries(flattenCatalogue(value, `${prefix}${key}.`)),
    ),
  );
}

const listPlaceholders = (text: string) => (text.match(/{{.*?}}/g) ?? []).sort();

const englishTexts = flattenCatalogue(en);
const hindiTexts = flattenCatalogue(hi);
const sharedKeys = Object.keys(hindiTexts).filter((key) => key in englishTexts);

test('every English key has a Hindi text', () => {
  expect(Object.keys(englishTexts).filter((key) => !hindiTexts[key])).toEqual([]);
});

test('every Hindi key exists in English', () => {
  expect(Object.keys(hindiTexts).filter((key) => !(key in englishTexts))).toEqual([]);
});

test('each Hindi text has the placeholders of the English text', () => {
  const mismatchedKeys = sharedKeys.filter(
    (key) =>
      listPlaceholders(hindiTexts[key]).join() !== listPlaceholders(englishTexts[key]).join(),
  );

  expect(mismatchedKeys).toEqual([]);
});

test('no English sentence is copied into the Hindi catalogue', () => {
  const copiedKeys = sharedKeys.filter(
    (key) => hindiTexts[key] === englishTexts[key] && /[a-z]{2} [a-z]{2}/.test(hindiTexts[key]),
  );

  expect(copiedKeys).toEqual([]);
});
