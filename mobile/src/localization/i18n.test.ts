import { i18n } from './i18n';

afterEach(() => jest.restoreAllMocks());

test.each([
  [0, '0 filters'],
  [1, '1 filter'],
  [2, '2 filters'],
])('pluralises %d without Intl.PluralRules, which Hermes lacks', (count, expected) => {
  jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });

  expect(i18n.t('filterCount', { count })).toBe(expected);
});

test.each(['R&D <Motors>', '$t(appName)', '{{search}}'])('interpolates %s as text', (search) => {
  expect(i18n.t('field.noMatch', { search })).toBe(`Nothing matches “${search}”.`);
});
