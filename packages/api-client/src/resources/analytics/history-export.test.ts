import { afterEach, describe, expect, it, vi } from 'vitest';

import { createApiClient } from '../../client';
import { downloadHistory } from './history-export';

const SIZE = { row_count: 40, estimated_csv_bytes: 1000, estimated_xlsx_bytes: 400 };
const CONTENT = new ArrayBuffer(8);
const HEADERS = { 'content-disposition': 'attachment; filename="sootline-history.xlsx"' };

function createExportClient(loadedByteCounts = []) {
  return createApiClient({
    baseUrl: '',
    adapter: async (config) => {
      for (const loaded of loadedByteCounts) {
        config.onDownloadProgress?.({ loaded, bytes: 0, lengthComputable: false });
      }
      const data = config.url === '/exports/history-size' ? SIZE : CONTENT;
      return { config, status: 200, statusText: '', headers: HEADERS, data };
    },
  });
}

afterEach(() => vi.useRealTimers());

describe('downloadHistory', () => {
  it("returns the file under the server's name", async () => {
    const file = await downloadHistory(createExportClient(), 'xlsx');

    expect(file).toMatchObject({ content: CONTENT, fileName: 'sootline-history.xlsx' });
  });

  it('completes the progress only at the end, even if the size was underestimated', async () => {
    const fractions = [];

    await downloadHistory(createExportClient([250, 1200]), 'csv', undefined, {
      onProgress: ({ fraction }) => fractions.push(fraction),
    });

    expect(fractions).toEqual([0, 0.25, 0.99, 1]);
  });

  it('follows the written rows while the server prepares a workbook', async () => {
    vi.useFakeTimers();
    const client = createApiClient({
      baseUrl: '',
      adapter: async (config) => {
        if (config.url === '/exports/history.xlsx') {
          await new Promise((resolve) => setTimeout(resolve, 1500));
        }
        const data = config.url?.includes('progress') ? { written_row_count: 20 } : SIZE;
        return { config, status: 200, statusText: '', headers: HEADERS, data };
      },
    });
    const fractions = [];

    void downloadHistory(client, 'xlsx', undefined, {
      onProgress: ({ fraction }) => fractions.push(fraction),
    });
    await vi.advanceTimersByTimeAsync(5000);

    expect(fractions).toEqual([0, 0.4, 1]);
  });
});
