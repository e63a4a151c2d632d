import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/ui';
import { colors, radii } from '@/theme';

export function CommentSkeleton(): ReactNode {
  const { t } = useTranslation();

  return (
    <Column gap="sm" accessible role="progressbar" aria-label={t('state.loading')} aria-busy>
      <View style={[styles.bubble, styles.other]} />
      <View style={[styles.bubble, styles.own]} />
      <View style={[styles.bubble, styles.other]} />
    </Column>
  );
}

const styles = StyleSheet.create({
  bubble: { borderRadius: radii.md, backgroundColor: colors.disabled },
  other: { width: '72%', height: 88 },
  own: { width: '56%', height: 60, alignSelf: 'flex-end' },
});
