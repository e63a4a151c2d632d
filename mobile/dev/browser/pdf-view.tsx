import type { ReactNode } from 'react';

import type { PdfViewProps } from '@/services/pdf-view';

export function BrowserPdfView({ uri, accessibilityLabel }: PdfViewProps): ReactNode {
  return (
    <iframe
      src={`${uri}#toolbar=0&view=FitH`}
      title={accessibilityLabel}
      style={{ flex: 1, border: 0 }}
    />
  );
}
