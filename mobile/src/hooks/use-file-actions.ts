import { ApiError } from '@sootline/api-client';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { getErrorMessage } from '@/localization';
import type { CachedFile } from '@/services/documents';
import { useServices } from '@/services/services-context';

type FileAction = 'save' | 'share';

interface FileActions {
  runAction: (action: FileAction) => void;
  /** Android refuses a second share sheet, so callers disable both controls while this is set. */
  pendingAction: FileAction | null;
}

/** Save or share the file that `loadFile` resolves to, and report the outcome in a toast. */
export function useFileActions(loadFile: () => Promise<CachedFile>): FileActions {
  const { t } = useTranslation('job');
  const { sharing } = useServices();

  const { mutate, isPending, variables } = useMutation({
    mutationFn: async (action: FileAction) => {
      const file = await loadFile();
      if (action === 'share') await sharing.shareFile(file);
      else if (await sharing.saveToDevice(file)) showToast(t('file.saved', { name: file.name }));
    },
    onError: (error) => {
      showToast(error instanceof ApiError ? getErrorMessage(error) : t('file.failed'), 'error');
    },
  });
  return { runAction: mutate, pendingAction: isPending ? variables : null };
}
