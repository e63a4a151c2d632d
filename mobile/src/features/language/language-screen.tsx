import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  Column,
  Divider,
  RadioRow,
  Screen,
  showToast,
  Text,
  useGoBack,
} from '@/components/ui';
import { LANGUAGE_NAMES, LANGUAGES } from '@/localization';
import { useLanguage } from '@/stores/language-context';
import type { LanguagePreference } from '@/stores/language-store';

export function LanguageScreen(): ReactElement {
  const { t } = useTranslation('language');
  const goBack = useGoBack();
  const { preference, deviceLanguage, setPreference } = useLanguage((state) => state);

  function selectPreference(selectedPreference: LanguagePreference): void {
    setPreference(selectedPreference).catch(() => showToast(t('notSaved'), 'error'));
  }

  return (
    <Screen title={t('title')} onBack={goBack}>
      <Card>
        <Column role="radiogroup" aria-label={t('title')} gap="md">
          <RadioRow
            label={t('device')}
            description={LANGUAGE_NAMES[deviceLanguage]}
            isChecked={preference === 'device'}
            onSelect={() => selectPreference('device')}
          />
          {LANGUAGES.map((language) => (
            <Fragment key={language}>
              <Divider />
              <RadioRow
                label={LANGUAGE_NAMES[language]}
                isChecked={preference === language}
                onSelect={() => selectPreference(language)}
              />
            </Fragment>
          ))}
        </Column>
      </Card>
      <Text variant="caption" color="textSecondary" align="center">
        {t('footnote')}
      </Text>
    </Screen>
  );
}
