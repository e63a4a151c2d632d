import { build, type Rolldown } from 'vite';
import { beforeAll, expect, it, vi } from 'vitest';

const MAX_FIRST_LOAD_BYTES = 250_000;
const BUILD_TIMEOUT_MS = 120_000;

let chunks: Rolldown.OutputChunk[];

beforeAll(async () => {
  vi.stubEnv('NODE_ENV', 'production');
  const result = await build({ logLevel: 'error', build: { write: false } });
  chunks = (result as Rolldown.RolldownOutput).output.filter((file) => file.type === 'chunk');
}, BUILD_TIMEOUT_MS);

/** Return the entry chunk, `page`, and every chunk that either imports statically. */
function listFirstLoadChunks(page: Rolldown.OutputChunk) {
  const loadedChunks = new Set([...chunks.filter((chunk) => chunk.isEntry), page]);
  // Iterating a Set also visits the items that are added meanwhile.
  for (const { imports } of loadedChunks) {
    for (const chunk of chunks) if (imports.includes(chunk.fileName)) loadedChunks.add(chunk);
  }
  return [...loadedChunks];
}

async function getGzippedSize({ code }: Rolldown.OutputChunk) {
  const stream = new Blob([code]).stream().pipeThrough(new CompressionStream('gzip'));
  return (await new Response(stream).arrayBuffer()).byteLength;
}

it(
  'loads at most 250 kB of gzipped script for any first page',
  async () => {
    const pages = chunks.filter((chunk) => chunk.isDynamicEntry && chunk.name.endsWith('-page'));
    expect(pages).not.toEqual([]);

    for (const page of pages) {
      const sizes = await Promise.all(listFirstLoadChunks(page).map(getGzippedSize));
      const totalBytes = sizes.reduce((sum, size) => sum + size);
      expect.soft(totalBytes, page.name).toBeLessThanOrEqual(MAX_FIRST_LOAD_BYTES);
    }
  },
  BUILD_TIMEOUT_MS,
);
