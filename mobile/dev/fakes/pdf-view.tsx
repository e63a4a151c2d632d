import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PdfViewProps } from '@/services/pdf-view';

/** Renders no pages. Tests find it by label and simulate a failure with the `error` event. */
export function FakePdfView({ accessibilityLabel }: PdfViewProps): ReactNode {
  return <View accessibilityLabel={accessibilityLabel} />;
}
