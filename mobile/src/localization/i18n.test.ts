import { i18n } from './i18n';

describe('without a native Intl.PluralRules, as under Hermes', () => {
  const NativePluralRules = Intl.PluralRules;

  afterEach(() => Object.assign(Intl, { PluralRules: NativePluralRules }));

  test.each([
    ['en', 0, '0 rows'],
    ['en', 1, '1 row'],
    ['en', 2, '2 rows'],
    ['hi', 0, '0 लाइन'],
    ['hi', 1, '1 लाइन'],
    ['hi', 2, '2 लाइनें'],
  ])('%s pluralises %d as %s', (lng, count, expected) => {
    Reflect.deleteProperty(Intl, 'PluralRules');

    jest.isolateModules(() => {
      const { t } = jest.requireActual('./i18n').i18n;

      expect(t('filters:export.rows', { lng, count, value: count })).toBe(expected);
    });
  });
});

test.each(['R&D <Motors>', '$t(appName)', '{{search}}'])('interpolates %s as text', (search) => {
  expect(i18n.t('field.noMatch', { search })).toBe(`Nothing matches “${search}”.`);
});
