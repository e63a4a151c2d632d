import { i18n } from './i18n';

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
  expect(i18n.t('field.noMatch', { search: '2 gaskets' })).toBe('Nothing matches “2 gaskets”.');
});
