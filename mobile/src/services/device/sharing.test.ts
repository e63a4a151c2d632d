import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { deviceSharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function createCachedReport() {
  const file = new File(Paths.cache, 'report.pdf');
  file.write('%PDF-1.7');
  return { uri: file.uri, name: 'report.pdf', mimeType: 'application/pdf' };
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

it('shares a file with its MIME type', async () => {
  const report = createCachedReport();

  await deviceSharing.shareFile(report);

  expect(shareAsync).toHaveBeenCalledWith(report.uri, {
    mimeType: 'application/pdf',
    dialogTitle: 'report.pdf',
  });
});

describe('saveToDevice on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  it('copies the file into the picked directory', async () => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(Paths.document);

    expect(await deviceSharing.saveToDevice(createCachedReport())).toBe(true);
    expect(await new File(Paths.document, 'report.pdf').text()).toBe('%PDF-1.7');
  });

  it('returns false when the user dismisses the picker', async () => {
    const error = Object.assign(new Error('Cancelled'), { code: 'ERR_PICKER_CANCELLED' });
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(error);

    expect(await deviceSharing.saveToDevice(createCachedReport())).toBe(false);
  });

  it('rejects when the picker fails', async () => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(new Error('No activity'));

    await expect(deviceSharing.saveToDevice(createCachedReport())).rejects.toThrow('No activity');
  });
});

describe('saveToDevice on iOS', () => {
  it('opens the share sheet and does not claim that the file was saved', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    expect(await deviceSharing.saveToDevice(createCachedReport())).toBe(false);
    expect(shareAsync).toHaveBeenCalledTimes(1);
  });
});
