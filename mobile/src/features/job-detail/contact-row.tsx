import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListRow, showToast } from '@/components/ui';
import { useServices } from '@/services/services-context';

interface ContactRowProps {
  name: string;
  detail: string;
  /** In E.164 format, or empty when there is none. */
  phone: string;
}

export function ContactRow({ name, detail, phone }: ContactRowProps): ReactNode {
  const { t } = useTranslation('job-detail');
  const { linking } = useServices();

  function startCall() {
    linking.openUrl(`tel:${phone}`).catch(() => showToast(t('callFailed', { phone }), 'error'));
  }

  const callButton = (
    <IconButton icon="call" color="contact" label={t('call', { name })} onPress={startCall} />
  );
  return <ListRow title={name} subtitle={detail} trailing={phone ? callButton : undefined} />;
}
