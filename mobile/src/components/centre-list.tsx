import type { Centre } from '@sootline/api-client';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, Column, Icon, Row, Text, Touchable } from '@/components/ui';
import { formatNumber, joinDetails } from '@/lib/format';
import { colors, componentStyles, radii, spacing } from '@/theme';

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
      style={[componentStyles.card, styles.option, isSelected && componentStyles.selectedCard]}
    >
      <View style={[styles.radio, isSelected && styles.selectedRadio]}>
        {isSelected && <Icon name="check" size={16} color="onPrimary" />}
      </View>
      <Column gap="sm" style={styles.details}>
        <Row justify="space-between" style={styles.titleRow}>
          <Text variant="heading">{centre.name}</Text>
          {centre.distance_km !== null && (
            <Text variant="heading" style={styles.distance}>
              {t('unit.kilometres', { value: formatNumber(centre.distance_km) })}
            </Text>
          )}
        </Row>
        <Text variant="detail" color="textSecondary" style={styles.city}>
          {centre.city}
        </Text>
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
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row' },
  details: { flex: 1 },
  titleRow: { alignItems: 'flex-start' },
  city: { marginTop: -spacing.sm },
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
