import type { NotificationPreferences } from '@sootline/api-client';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryPlaceholder } from '@/components/query-placeholder';
import { Card, Divider, Screen, SwitchField, Text, useGoBack } from '@/components/ui';
import { useCurrentUser } from '@/hooks/use-current-user';
import { useIsOnline } from '@/hooks/use-is-online';
import { useIsPushDenied } from '@/hooks/use-push-permission';

import { PushDeniedNotice } from './push-denied-notice';
import { useNotificationPreferences, useUpdatePreference } from './use-notification-preferences';

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation('updates');
  const goBack = useGoBack();
  const query = useNotificationPreferences();
  const isPushDenied = useIsPushDenied();

  return (
    <Screen title={t('settings.title')} onBack={goBack}>
      {isPushDenied && <PushDeniedNotice />}
      {query.data ? (
        <PreferenceSwitches preferences={query.data} />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </Screen>
  );
}

interface PreferenceSwitchesProps {
  preferences: NotificationPreferences;
}

function PreferenceSwitches({ preferences }: PreferenceSwitchesProps): ReactElement {
  const { t } = useTranslation('updates');
  const isOem = useCurrentUser().role === 'oem';
  const isOnline = useIsOnline();

  return (
    <>
      <Card title={t('settings.heading')}>
        <PreferenceSwitch
          preferences={preferences}
          name="is_action_push_enabled"
          label={t('settings.action.label')}
          description={t(isOem ? 'settings.action.oem' : 'settings.action.staff')}
        />
        <Divider />
        <PreferenceSwitch
          preferences={preferences}
          name="is_progress_push_enabled"
          label={t('settings.progress.label')}
          description={t('settings.progress.description')}
        />
        {isOem && (
          <>
            <Divider />
            <PreferenceSwitch
              preferences={preferences}
              name="is_account_push_enabled"
              label={t('settings.account.label')}
              description={t('settings.account.description')}
            />
          </>
        )}
      </Card>
      <Text variant="caption" color="textSecondary" align="center">
        {t(isOnline ? 'settings.footnote' : 'settings.offline')}
      </Text>
    </>
  );
}

interface PreferenceSwitchProps extends PreferenceSwitchesProps {
  name: keyof NotificationPreferences;
  label: string;
  description: string;
}

function PreferenceSwitch({ preferences, name, ...text }: PreferenceSwitchProps): ReactElement {
  const isOnline = useIsOnline();
  const update = useUpdatePreference(name);

  return (
    <SwitchField
      {...text}
      // The switch moves at once, and moves back if the server refuses.
      value={update.isPending ? update.variables : preferences[name]}
      onChange={(isEnabled) => update.mutate(isEnabled)}
      isDisabled={!isOnline}
    />
  );
}
