import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TimelineStep } from '@/components/timeline-step';
import { Card } from '@/components/ui';
import { formatTimestamp } from '@/lib/format';

export function ApprovalSteps({ registeredAt }: { registeredAt: string }): ReactElement {
  const { t } = useTranslation('auth', { keyPrefix: 'approval.steps' });

  return (
    <Card>
      <View>
        <TimelineStep
          state="done"
          title={t('registered')}
          caption={formatTimestamp(registeredAt)}
        />
        <TimelineStep state="current" title={t('review')} caption={t('reviewDetail')} />
        <TimelineStep state="upcoming" title={t('ready')} isLast />
      </View>
    </Card>
  );
}
