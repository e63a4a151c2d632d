import { i18n } from './i18n';
import { bindUnits } from './no-break-units';

test.each([
  ['en', '1,84,200\u00a0km'],
  ['hi', '1,84,200\u00a0किमी'],
])('a distance in %s has a no-break space before its unit', (lng, expectedText) => {
  expect(i18n.t('unit.kilometres', { lng, value: '1,84,200' })).toBe(expectedText);
});

test.each([
  ['en', 'Enter QC for 2\u00a0filters'],
  ['hi', '2\u00a0फ़िल्टर का QC भरें'],
])('a sentence in %s keeps its other spaces', (lng, expectedText) => {
  expect(i18n.t('job-list:nextAction.enterQc', { lng, count: 2 })).toBe(expectedText);
});

test('a word that only starts like a unit keeps its space', () => {
  expect(bindUnits({ text: '{{count}} gaskets' })).toEqual({ text: '{{count}} gaskets' });
});

test.each(['Plot 2 km stone', 'सेक्टर 5 दिनेश मोटर्स'])("the user's text %s is unchanged", (search) => {
  expect(i18n.t('field.noMatch', { search })).toBe(`Nothing matches “${search}”.`);
});
