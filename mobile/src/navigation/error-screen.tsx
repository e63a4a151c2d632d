import { useRouter } from 'expo-router';
import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '@/components/ui';

/** Replaces a screen that threw while rendering. The stack below it and the unsent work remain. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <Screen
      footer={
        <>
          <Button label={t('crash.retry')} onPress={retry} />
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
