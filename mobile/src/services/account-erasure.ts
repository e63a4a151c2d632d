import { getAccountDirectory } from './local-photos';
import type { Services } from './services';
import type { AccountStorage } from './storage';

/** Remove a deleted account's stored items and photos, and every download, from this phone. */
export async function eraseAccountData(
  { localFiles, documents }: Pick<Services, 'localFiles' | 'documents'>,
  accountId: string,
  storage: AccountStorage,
): Promise<void> {
  await Promise.all([
    storage.erase(),
    localFiles.deleteDirectory(getAccountDirectory(accountId)),
    documents.clearCache(),
  ]);
}
