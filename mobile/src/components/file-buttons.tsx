import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFileActions } from '@/hooks/use-file-actions';
import type { CachedFile } from '@/services/documents';

import { Button } from './ui';

export const FILE_ACTION_ICONS = { save: 'download', share: 'share' } as const;

type FileAction = keyof typeof FILE_ACTION_ICONS;

interface FileButtonsProps {
  file: CachedFile;
  /** Stands first, as the filled button. */
  mainAction: FileAction;
}

/** A footer's Save to device and Share buttons. */
export function FileButtons({ file, mainAction }: FileButtonsProps): ReactElement[] {
  const { t } = useTranslation('job', { keyPrefix: 'file' });
  const { runAction, pendingAction } = useFileActions(async () => file);
  const actions: FileAction[] = mainAction === 'save' ? ['save', 'share'] : ['share', 'save'];

  return actions.map((action) => (
    <Button
      key={action}
      label={t(action)}
      icon={FILE_ACTION_ICONS[action]}
      variant={action === mainAction ? 'primary' : 'secondary'}
      isBusy={pendingAction === action}
      isDisabled={pendingAction !== null && pendingAction !== action}
      onPress={() => runAction(action)}
    />
  ));
}
