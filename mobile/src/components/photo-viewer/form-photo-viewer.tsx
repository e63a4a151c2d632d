import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Overlay, Row } from '@/components/ui';
import { colors, componentStyles, radii, spacing } from '@/theme';

import type { PhotoPagerProps } from './photo-pager';
import { PhotoViewer } from './photo-viewer';

interface FormPhotoViewerProps extends PhotoPagerProps {
  isOpen: boolean;
  title: string;
  /** Controls for the photo on screen. */
  options?: ReactNode;
  onRemove: () => void;
  onClose: () => void;
}

/** The viewer for a form's photos. It is a modal and no route, because they are form state. */
export function FormPhotoViewer({
  isOpen,
  options,
  onRemove,
  ...viewerProps
}: FormPhotoViewerProps): ReactElement {
  const { t } = useTranslation(['new-job', 'common']);
  const insets = useSafeAreaInsets();
  const { onClose } = viewerProps;

  const footer = (
    <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
      {Boolean(options) && (
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.options}>
          {options}
        </ScrollView>
      )}
      <Row wrap gap="lg" style={styles.actions}>
        <Button
          variant="dangerText"
          icon="delete"
          label={t('photos.remove')}
          onPress={onRemove}
          style={styles.action}
        />
        <Button label={t('common:actions.done')} onPress={onClose} style={styles.action} />
      </Row>
    </View>
  );

  return (
    <Overlay isOpen={isOpen} onClose={onClose} position="fullScreen" panelStyle={styles.panel}>
      {/* On Android a modal is outside the app's root view, so gestures need another. */}
      <GestureHandlerRootView>
        <PhotoViewer {...viewerProps} footer={footer} />
      </GestureHandlerRootView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  footer: {
    maxHeight: '50%',
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  options: { ...componentStyles.content, paddingTop: spacing.lg },
  actions: { ...componentStyles.content, paddingVertical: spacing.md },
  action: { flexGrow: 1 },
});
