import { File, Paths } from 'expo-file-system';
import { randomUUID } from 'node:crypto';

import { deviceLocalFiles } from './local-files';

async function saveSampleFile() {
  const path = `accounts/1/photos/${randomUUID()}.jpg`;
  const sourceFile = new File(Paths.cache, `${randomUUID()}.jpg`);
  sourceFile.write('content');
  await deviceLocalFiles.saveFile(sourceFile.uri, path);
  return { path, sourceFile };
}

it('saves a file under the document directory', async () => {
  const { path } = await saveSampleFile();

  const uri = deviceLocalFiles.getFileUri(path);

  expect(uri).toBe(Paths.document.uri + path);
  expect(await new File(uri).text()).toBe('content');
});

it('leaves no copy in the cache directory', async () => {
  const { sourceFile } = await saveSampleFile();

  expect(sourceFile.exists).toBe(false);
});

it('deletes a saved file', async () => {
  const { path } = await saveSampleFile();
  expect(deviceLocalFiles.hasFile(path)).toBe(true);

  await deviceLocalFiles.deleteFile(path);

  expect(deviceLocalFiles.hasFile(path)).toBe(false);
});

it('ignores the deletion of an absent file', async () => {
  await expect(deviceLocalFiles.deleteFile('absent.jpg')).resolves.toBeUndefined();
});

it("creates the file reference that React Native's FormData takes", async () => {
  const part = await deviceLocalFiles.createUploadPart({
    uri: 'file:///a.jpg',
    name: 'a.jpg',
    mimeType: 'image/jpeg',
  });

  expect(part).toEqual({ uri: 'file:///a.jpg', name: 'a.jpg', type: 'image/jpeg' });
});

it('deletes a directory with its files', async () => {
  const { path } = await saveSampleFile();

  await deviceLocalFiles.deleteDirectory('accounts/1');

  expect(deviceLocalFiles.hasFile(path)).toBe(false);
});

it('ignores the deletion of an absent directory', async () => {
  await expect(deviceLocalFiles.deleteDirectory('absent')).resolves.toBeUndefined();
});
