import { onlineManager, QueryClientContext } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import type { ErrorBoundaryProps } from 'expo-router';
import { use } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '@/components/ui';

/** Replaces a screen that threw while rendering. The stack below it and the unsent work remain. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const queryClient = use(QueryClientContext);

  function renderAgain(): void {
    // Cached data that caused the error would cause it again. Offline, nothing could replace it.
    if (onlineManager.isOnline()) queryClient?.removeQueries({ type: 'inactive' });
    void retry();
  }

  return (
    <Screen
      footer={
        <>
          <Button label={t('crash.retry')} onPress={renderAgain} />
          {router.canGoBack() && (
            <Button label={t('crash.back')} variant="secondary" onPress={router.back} />
          )}
        </>
      }
    >
      <EmptyState
        icon="warning"
        tone="danger"
        title={t('crash.title')}
        message={t('crash.message')}
      />
    </Screen>
  );
}
