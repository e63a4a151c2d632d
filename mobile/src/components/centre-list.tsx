import type { Centre } from '@sootline/api-client';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, Column, Icon, Row, Text, Touchable, useIsLargeText } from '@/components/ui';
import { formatNumber, joinDetails } from '@/lib/format';
import { colors, componentStyles, radii } from '@/theme';

type CentreListProps = {
  centres: Centre[];
  selectedCentreId: string | null | undefined;
  onSelect: (centre: Centre) => void;
};

export function CentreList({ centres, selectedCentreId, onSelect }: CentreListProps): ReactElement {
  return (
    <Column role="radiogroup">
      {centres.map((centre) => (
        <CentreOption
          key={centre.id}
          centre={centre}
          isSelected={centre.id === selectedCentreId}
          onPress={() => onSelect(centre)}
        />
      ))}
    </Column>
  );
}

type CentreOptionProps = { centre: Centre; isSelected: boolean; onPress: () => void };

function CentreOption({ centre, isSelected, onPress }: CentreOptionProps): ReactElement {
  const { t } = useTranslation(['common', 'job']);
  const isLargeText = useIsLargeText();
  const { usual_turnaround_days: turnaroundDays, pass_rate_percent: passRate } = centre;
  const performance = joinDetails(
    turnaroundDays !== null && t('job:centre.turnaround', { count: turnaroundDays }),
    passRate !== null && t('job:centre.passRate', { percent: formatNumber(passRate) }),
  );

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[componentStyles.card, isSelected && componentStyles.selectedCard]}
    >
      <Row gap="md" style={styles.topAligned}>
        <View style={[styles.radio, isSelected && styles.selectedRadio]}>
          {isSelected && <Icon name="check" size={16} color="onPrimary" />}
        </View>
        <View style={styles.titles}>
          <Row justify="space-between" wrap={isLargeText} style={styles.topAligned}>
            <Text variant="heading">{centre.name}</Text>
            {centre.distance_km !== null && (
              <Text variant="heading" style={styles.distance}>
                {t('unit.kilometres', { value: formatNumber(centre.distance_km) })}
              </Text>
            )}
          </Row>
          <Text variant="detail" color="textSecondary">
            {centre.city}
          </Text>
        </View>
      </Row>
      <Row wrap>
        <Chip
          label={t(`capacity.${centre.capacity_status}`)}
          tone={centre.capacity_status === 'busy' ? 'warning' : 'success'}
        />
        {performance !== '' && (
          <Text variant="caption" color="textSecondary">
            {performance}
          </Text>
        )}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  topAligned: { alignItems: 'flex-start' },
  titles: { flex: 1 },
  distance: { flexShrink: 0 },
  radio: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.inputBorder,
  },
  selectedRadio: { borderColor: colors.primary, backgroundColor: colors.primary },
});
