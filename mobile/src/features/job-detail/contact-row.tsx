import { formatPhone } from '@sootline/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListRow, Row, showToast } from '@/components/ui';
import { useServices } from '@/services/services-context';

interface ContactRowProps {
  name: string;
  detail: string;
  /** In E.164 format. Without it, the row has no call button. */
  phone?: string;
  /** Follows the call button. */
  accessory?: ReactNode;
}

export function ContactRow({ name, detail, phone, accessory }: ContactRowProps): ReactNode {
  const { t } = useTranslation('job-detail');
  const { linking } = useServices();

  function startCall(phoneNumber: string) {
    linking
      .openUrl(`tel:${phoneNumber}`)
      .catch(() => showToast(t('callFailed', { phone: formatPhone(phoneNumber) }), 'error'));
  }

  return (
    <ListRow
      title={name}
      subtitle={detail}
      trailing={
        <Row>
          {phone ? (
            <IconButton
              icon="call"
              color="contact"
              label={t('call', { name })}
              onPress={() => startCall(phone)}
            />
          ) : null}
          {accessory}
        </Row>
      }
    />
  );
}
