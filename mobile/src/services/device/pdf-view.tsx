import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';

import type { PdfViewProps } from '../pdf-view';

const FIT_WIDTH = 0;

export function DevicePdfView({ uri, accessibilityLabel, onError }: PdfViewProps): ReactNode {
  return (
    <View accessibilityLabel={accessibilityLabel} style={styles.fill}>
      <Pdf source={{ uri }} fitPolicy={FIT_WIDTH} onError={onError} style={styles.fill} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: 'transparent' },
});
