import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider, ListRow, showToast } from '@/components/ui';
import { useServices } from '@/services/services-context';

/** Renders nothing when the build has no support contact. */
export function SupportCard(): ReactNode {
  const { t } = useTranslation('auth', { keyPrefix: 'support' });
  const { linking, supportContact } = useServices();
  const { phone, email } = supportContact;
  if (!phone && !email) return null;

  function openContact(url: string, contact: string): void {
    linking.openUrl(url).catch(() => showToast(t('openFailed', { contact }), 'error'));
  }

  return (
    <Card>
      {phone ? (
        <ListRow
          icon="call"
          iconColor="contact"
          title={t('call')}
          subtitle={phone}
          onPress={() => openContact(`tel:${phone.replace(/[^\d+]/g, '')}`, phone)}
        />
      ) : null}
      {phone && email ? <Divider /> : null}
      {email ? (
        <ListRow
          icon="mail"
          iconColor="contact"
          title={t('email')}
          subtitle={email}
          onPress={() => openContact(`mailto:${email}`, email)}
        />
      ) : null}
    </Card>
  );
}
