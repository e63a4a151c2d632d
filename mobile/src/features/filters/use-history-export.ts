import { downloadHistory } from '@sootline/api-client';
import type { HistoryFormat, HistoryProgress } from '@sootline/api-client';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { getPeriodStart } from '@/lib/period';
import type { Period } from '@/lib/period';
import type { CachedFile } from '@/services/documents';
import { useServices } from '@/services/services-context';
import { useApiClient } from '@/stores/account-context';

export interface ExportOptions {
  format: HistoryFormat;
  period: Period;
}

export interface ExportedHistory {
  file: CachedFile;
  rowCount: number;
  byteCount: number;
}

interface HistoryExport {
  startExport(options: ExportOptions): void;
  /** Abort a running export, or forget the result of the last one. */
  resetExport(): void;
  isRunning: boolean;
  /** Null until the server has counted the rows. */
  progress: HistoryProgress | null;
  result: ExportedHistory | undefined;
  error: Error | null;
}

export function useHistoryExport(): HistoryExport {
  const client = useApiClient();
  const { documents, haptics } = useServices();
  const [progress, setProgress] = useState<HistoryProgress | null>(null);
  const abortControllerRef = useRef<AbortController>(null);

  async function exportHistory({ format, period }: ExportOptions): Promise<ExportedHistory> {
    abortControllerRef.current = new AbortController();
    const { content, fileName, mimeType, rowCount } = await downloadHistory(
      client,
      format,
      { date_from: getPeriodStart(period) },
      { signal: abortControllerRef.current.signal, onProgress: setProgress },
    );
    const file = await documents.cacheBytes(new Uint8Array(content), { name: fileName, mimeType });
    return { file, rowCount, byteCount: content.byteLength };
  }

  const { mutate, reset, isPending, data, error } = useMutation({ mutationFn: exportHistory });

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  return {
    startExport(options) {
      setProgress(null);
      mutate(options, { onSuccess: haptics.notifySuccess, onError: haptics.notifyError });
    },
    resetExport() {
      abortControllerRef.current?.abort();
      reset();
    },
    isRunning: isPending,
    progress,
    result: data,
    error,
  };
}
