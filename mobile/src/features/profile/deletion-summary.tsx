import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListRow } from '@/components/ui';
import { useCurrentOrganisation, useCurrentUser } from '@/hooks/use-current-user';
import { useUnsentWorkCount } from '@/stores/submission-queue-context';

export function DeletionSummary(): ReactElement {
  const { t } = useTranslation('profile', { keyPrefix: 'deletion' });
  const { is_owner } = useCurrentUser();
  const organisation = useCurrentOrganisation();
  const unsentWorkCount = useUnsentWorkCount();

  return (
    <>
      <Card title={t('deleted.title')}>
        <ListRow icon="profile" title={t('deleted.details')} subtitle={t('deleted.detailsHint')} />
        <ListRow
          icon="delete"
          title={t('deleted.phone')}
          subtitle={
            unsentWorkCount > 0 ? t('deleted.unsent', { count: unsentWorkCount }) : undefined
          }
          subtitleColor="danger"
        />
        {is_owner && (
          <ListRow
            icon="company"
            title={t('deleted.company', { company: organisation.name })}
            subtitle={t('deleted.companyHint')}
          />
        )}
      </Card>
      <Card title={t('kept.title')}>
        <ListRow icon="document" title={t('kept.records')} subtitle={t('kept.recordsHint')} />
      </Card>
    </>
  );
}
