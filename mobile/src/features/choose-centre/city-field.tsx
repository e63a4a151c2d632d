import type { City } from '@sootline/api-client';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Card, Divider, ListRow, TextField } from '@/components/ui';
import { getErrorMessage } from '@/localization';
import { spacing } from '@/theme';

import { formatCityName, type OriginCityState } from './use-origin-city';

const MAX_CITY_LENGTH = 100;

export function CityField({ origin }: { origin: OriginCityState }): ReactElement {
  const { t } = useTranslation('choose-centre');

  function selectSuggestion(city: City) {
    origin.selectCity(city);
    Keyboard.dismiss();
  }

  return (
    <>
      <TextField
        label={t('city.label')}
        placeholder={t('city.placeholder')}
        icon="location"
        value={origin.text}
        onChangeText={origin.setText}
        hint={origin.isUnknown ? t('city.unknown') : undefined}
        error={origin.error ? getErrorMessage(origin.error) : undefined}
        maxLength={MAX_CITY_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        textContentType="addressCity"
        returnKeyType="search"
        selectTextOnFocus
      />
      {origin.suggestions.length > 0 && (
        <Card style={{ paddingVertical: spacing.sm, gap: spacing.xs }}>
          {origin.suggestions.map((city, index) => (
            <Fragment key={city.id}>
              {index > 0 && <Divider />}
              <ListRow
                icon="location"
                title={formatCityName(city)}
                onPress={() => selectSuggestion(city)}
              />
            </Fragment>
          ))}
        </Card>
      )}
    </>
  );
}
