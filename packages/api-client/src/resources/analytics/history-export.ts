import type { ApiClient } from '../../client';
import type { ExportProgress, GetHistoryExportSizeData, HistoryExportSize } from '../../generated';

// Long enough for 200,000 rows of CSV at 1 Mbit/s.
const EXPORT_TIMEOUT_MS = 600_000;
// The size is an estimate, so only the end of the response completes the progress.
const MAX_ESTIMATED_FRACTION = 0.99;
// The server writes a whole workbook before it sends a byte, which takes most of the time.
const WORKBOOK_WRITING_SHARE = 0.8;
const PROGRESS_POLL_INTERVAL_MS = 1000;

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

async function getExportProgress(client: ApiClient, exportId: number): Promise<ExportProgress> {
  const { data } = await client.get<ExportProgress>(`/exports/progress/${exportId}`);
  return data;
}

/** Pass the export's written row count to `onRowCount` until the returned function is called. */
function pollWrittenRows(
  client: ApiClient,
  exportId: number,
  onRowCount: (rowCount: number) => void,
): () => void {
  let isStopped = false;
  const timer = setInterval(async () => {
    // A failed poll only leaves the progress where it is. The download reports its own errors.
    const progress = await getExportProgress(client, exportId).catch(() => null);
    if (progress && !isStopped) onRowCount(progress.written_row_count);
  }, PROGRESS_POLL_INTERVAL_MS);
  return () => {
    isStopped = true;
    clearInterval(timer);
  };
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

  let fraction = 0;
  function advanceProgress(estimatedFraction: number) {
    fraction = Math.min(Math.max(fraction, estimatedFraction), MAX_ESTIMATED_FRACTION);
    onProgress?.({ fraction, rowCount });
  }

  const isWorkbook = format === 'xlsx';
  const writingShare = isWorkbook ? WORKBOOK_WRITING_SHARE : 0;
  const exportId = Date.now();
  const stopPolling = isWorkbook
    ? pollWrittenRows(client, exportId, (writtenCount) =>
        advanceProgress((writingShare * writtenCount) / Math.max(rowCount, 1)),
      )
    : undefined;
  const { data, headers } = await client
    .get<ArrayBuffer>(`/exports/history.${format}`, {
      params: isWorkbook ? { ...criteria, export_id: exportId } : criteria,
      responseType: 'arraybuffer',
      timeout: EXPORT_TIMEOUT_MS,
      signal,
      onDownloadProgress: ({ loaded }) => {
        const loadedShare = loaded / size[`estimated_${format}_bytes`];
        advanceProgress(writingShare + (1 - writingShare) * loadedShare);
      },
    })
    .finally(stopPolling);
  onProgress?.({ fraction: 1, rowCount });

  const fileName = String(headers['content-disposition']).replace(/^.*filename="|"$/g, '');
  return { content: data, fileName, mimeType: MIME_TYPES[format], rowCount };
}
