import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { colors, radii, spacing } from '@/theme';

import { Button } from './button';
import { Column } from './layout';
import { Notice } from './notice';
import { Overlay } from './overlay';
import { Text } from './text';

type ConfirmDialogProps = {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
};

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy = false,
  error,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();

  function cancelUnlessBusy() {
    if (!isBusy) {
      onCancel();
    }
  }

  return (
    <Overlay
      isOpen={isOpen}
      onClose={cancelUnlessBusy}
      position="center"
      panelStyle={styles.dialog}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <Column gap="sm">
          <Text variant="title" role="heading">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
        </Column>
        {error !== undefined && <Notice tone="danger" message={error} />}
        <Column gap="sm">
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isBusy={isBusy}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('actions.cancel')}
            variant="secondary"
            isDisabled={isBusy}
            onPress={onCancel}
          />
        </Column>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    width: '88%',
    maxWidth: 400,
    alignSelf: 'center',
    marginBottom: spacing.xxxl * 2,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  content: { padding: spacing.xl, gap: spacing.xl },
});
