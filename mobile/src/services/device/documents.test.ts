import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { deviceDocuments } from './documents';

jest.mock('expo-document-picker');
jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn() } }));

const REPORT = { name: 'DPF-2027-000001-report.pdf', mimeType: 'application/pdf' };

describe('pickPdf', () => {
  it('returns a file reference that FormData can upload', async () => {
    const asset = { uri: 'file:///cache/a.pdf', name: 'रिपोर्ट.pdf', size: 2048, lastModified: 0 };
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

    expect(await deviceDocuments.pickPdf()).toEqual({
      byteCount: 2048,
      uploadFile: { uri: asset.uri, name: 'report.pdf', type: 'application/pdf' },
    });
  });

  it('returns null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await deviceDocuments.pickPdf()).toBeNull();
  });
});

describe('cacheBytes', () => {
  it('writes the bytes under the given name', async () => {
    const { uri } = await deviceDocuments.cacheBytes(Uint8Array.of(1, 2, 3), REPORT);

    const file = new File(uri);
    expect([file.name, [...(await file.bytes())]]).toEqual([REPORT.name, [1, 2, 3]]);
  });

  it('replaces an earlier file of the same name', async () => {
    await deviceDocuments.cacheBytes(Uint8Array.of(1, 2, 3), REPORT);

    const { uri } = await deviceDocuments.cacheBytes(Uint8Array.of(9), REPORT);

    expect([...(await new File(uri).bytes())]).toEqual([9]);
  });
});

describe('cacheUrl', () => {
  it('stores the download under the given name, not the name in the URL', async () => {
    const description = { name: 'DPF-2027-000001-after-1.jpg', mimeType: 'image/jpeg' };

    const { uri } = await deviceDocuments.cacheUrl('https://api.test/file?token=1', description);

    expect(new File(uri)).toMatchObject({ name: description.name, exists: true });
  });
});

describe('findCachedFile', () => {
  const description = { ...REPORT, directory: 'account-1/report-1' };

  beforeEach(() => deviceDocuments.clearCache());

  it('returns a file that was cached', async () => {
    const file = await deviceDocuments.cacheBytes(Uint8Array.of(1, 2, 3), description);

    expect(deviceDocuments.findCachedFile(description, 3)).toEqual(file);
  });

  it('ignores a file of the same name in another directory', async () => {
    await deviceDocuments.cacheBytes(Uint8Array.of(1), { ...REPORT, directory: 'account-2' });

    expect(deviceDocuments.findCachedFile(description, 1)).toBeNull();
  });

  it('ignores a partly written file', async () => {
    await deviceDocuments.cacheBytes(Uint8Array.of(1, 2), description);

    expect(deviceDocuments.findCachedFile(description, 3)).toBeNull();
  });
});

describe('clearCache', () => {
  it('deletes a cached file', async () => {
    const { uri } = await deviceDocuments.cacheBytes(Uint8Array.of(1), REPORT);

    await deviceDocuments.clearCache();

    expect(new File(uri).exists).toBe(false);
  });
});
