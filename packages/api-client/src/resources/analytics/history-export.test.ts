import { describe, expect, it } from 'vitest';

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

describe('downloadHistory', () => {
  it("returns the file under the server's name", async () => {
    const file = await downloadHistory(createExportClient(), 'xlsx');

    expect(file).toMatchObject({ content: CONTENT, fileName: 'sootline-history.xlsx' });
  });

  it('completes the progress only at the end, even if the size was underestimated', async () => {
    const fractions = [];

    await downloadHistory(createExportClient([100, 500]), 'xlsx', undefined, {
      onProgress: ({ fraction }) => fractions.push(fraction),
    });

    expect(fractions).toEqual([0, 0.25, 0.99, 1]);
  });
});
