import type { ApiClient } from '../../client';
import type { GetHistoryExportSizeData, HistoryExportSize } from '../../generated';

// Long enough for 200,000 rows of CSV at 1 Mbit/s.
const EXPORT_TIMEOUT_MS = 600_000;
// The size is an estimate, so only the end of the response completes the progress.
const MAX_ESTIMATED_FRACTION = 0.99;

const MIME_TYPES = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

export type HistoryFormat = keyof typeof MIME_TYPES;
export type HistoryCriteria = NonNullable<GetHistoryExportSizeData['query']>;

export interface HistoryProgress {
  fraction: number;
  rowCount: number;
}

export interface HistoryDownloadOptions {
  signal?: AbortSignal;
  onProgress?(progress: HistoryProgress): void;
}

export interface HistoryFile {
  content: ArrayBuffer;
  fileName: string;
  mimeType: string;
  rowCount: number;
}

export async function getHistoryExportSize(
  client: ApiClient,
  criteria?: HistoryCriteria,
  signal?: AbortSignal,
): Promise<HistoryExportSize> {
  const config = { params: criteria, signal };
  const { data } = await client.get<HistoryExportSize>('/exports/history-size', config);
  return data;
}

/** Download one row for each filter of the user's jobs that match `criteria`. */
export async function downloadHistory(
  client: ApiClient,
  format: HistoryFormat,
  criteria?: HistoryCriteria,
  { signal, onProgress }: HistoryDownloadOptions = {},
): Promise<HistoryFile> {
  const size = await getHistoryExportSize(client, criteria, signal);
  const rowCount = size.row_count;
  onProgress?.({ fraction: 0, rowCount });

  const { data, headers } = await client.get<ArrayBuffer>(`/exports/history.${format}`, {
    params: criteria,
    responseType: 'arraybuffer',
    timeout: EXPORT_TIMEOUT_MS,
    signal,
    onDownloadProgress: ({ loaded }) => {
      const fraction = Math.min(loaded / size[`estimated_${format}_bytes`], MAX_ESTIMATED_FRACTION);
      onProgress?.({ fraction, rowCount });
    },
  });
  onProgress?.({ fraction: 1, rowCount });

  const fileName = String(headers['content-disposition']).replace(/^.*filename="|"$/g, '');
  return { content: data, fileName, mimeType: MIME_TYPES[format], rowCount };
}
