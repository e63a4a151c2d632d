import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { CachedFile } from '../documents';
import type { SharingService } from '../sharing';

/** Resolve to null when the user dismisses Android's directory picker. */
async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_PICKER_CANCELLED') {
      return null;
    }
    throw error;
  }
}

async function copyToPickedDirectory(file: CachedFile): Promise<boolean> {
  const directory = await pickDirectory();
  if (!directory) return false;
  const bytes = await new File(file.uri).bytes();
  // `createFile` lets the document provider number a duplicate name, where `copy` would fail.
  directory.createFile(file.name, file.mimeType).write(bytes);
  return true;
}

function shareFile(file: CachedFile): Promise<void> {
  return shareAsync(file.uri, { mimeType: file.mimeType, dialogTitle: file.name });
}

export const deviceSharing: SharingService = {
  shareFile,

  async saveToDevice(file) {
    if (Platform.OS === 'android') return copyToPickedDirectory(file);
    // iOS offers Save to Files and Save Image in its share sheet.
    await shareFile(file);
    return false;
  },
};
