import { formatPhone, type JobDetail } from '@sootline/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Text } from '@/components/ui';

import { ContactRow } from './contact-row';

export function PickupCard({
  job,
  canCall = false,
}: {
  job: JobDetail;
  canCall?: boolean;
}): ReactNode {
  const { t } = useTranslation('job-detail');
  if (!job.pickup || !job.centre) return null;
  const { address, contact_name: name, contact_phone: phone } = job.pickup;

  return (
    <Card title={t('pickup')}>
      <Text selectable>{address}</Text>
      <ContactRow name={name} detail={formatPhone(phone)} phone={canCall ? phone : undefined} />
    </Card>
  );
}
