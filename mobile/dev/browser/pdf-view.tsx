import { useEffect, type ReactNode } from 'react';

import type { PdfViewProps } from '@/services/pdf-view';

import { readBlob } from './local-files';

async function hasPdfSignature(uri: string): Promise<boolean> {
  const content = await (await readBlob(uri)).text();
  return content.startsWith('%PDF-');
}

export function BrowserPdfView({ uri, accessibilityLabel, onError }: PdfViewProps): ReactNode {
  // An iframe has no error event.
  useEffect(() => {
    void hasPdfSignature(uri).then((isPdf) => {
      if (!isPdf) onError();
    });
  }, [uri, onError]);

  return (
    <iframe
      src={`${uri}#toolbar=0&view=FitH`}
      title={accessibilityLabel}
      style={{ flex: 1, border: 0 }}
    />
  );
}
