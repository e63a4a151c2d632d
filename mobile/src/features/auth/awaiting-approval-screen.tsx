import { formatPhone } from '@sootline/api-client';
import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignOutButton } from '@/components/account/sign-out-button';
import {
  Button,
  Card,
  Divider,
  EmptyState,
  ListRow,
  Notice,
  Screen,
  showToast,
} from '@/components/ui';
import { useCurrentOrganisation, useCurrentUser } from '@/hooks/use-current-user';
import { useHasJobs } from '@/hooks/use-has-jobs';
import { useIsOnline } from '@/hooks/use-is-online';
import { useIsPushDenied } from '@/hooks/use-push-permission';
import { useUserQuery } from '@/hooks/use-user-query';
import { getErrorMessage } from '@/localization';
import { useUnsentJobCount } from '@/stores/submission-queue-context';

import { ApprovalSteps } from './approval-steps';
import { SupportCard } from './support-card';

export function AwaitingApprovalScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const router = useRouter();
  const user = useCurrentUser();
  const organisation = useCurrentOrganisation();
  const userQuery = useUserQuery();
  const isOnline = useIsOnline();
  const isPushDenied = useIsPushDenied();
  const { data: hasSentJobs } = useHasJobs({ isEnabled: true });
  const hasJobs = useUnsentJobCount() > 0 || hasSentJobs;
  const statusCheck = useMutation({
    mutationFn: () => userQuery.refetch(),
    onSuccess({ data, isSuccess }) {
      const status = data?.organisation?.status;
      if (isSuccess && status && status !== 'Rejected') showToast(t(`approval.checked.${status}`));
    },
  });
  const isRejected = organisation.status === 'Rejected';
  // Offline, the banner explains a failed poll. Only a check that the user asked for adds to it.
  const isFailureShown = userQuery.isError && (isOnline || !statusCheck.isIdle);
  const editCompany = (): void => router.push('/profile/company');

  return (
    <Screen
      onRefresh={userQuery.refetch}
      footer={
        <>
          {isFailureShown && <Notice tone="danger" message={getErrorMessage(userQuery.error)} />}
          {isRejected && user.is_owner ? (
            <Button label={t('approval.resubmit')} onPress={editCompany} />
          ) : (
            <Button
              label={t('approval.check')}
              icon="refresh"
              variant="secondary"
              isBusy={statusCheck.isPending}
              onPress={() => statusCheck.mutate()}
            />
          )}
          <SignOutButton variant="text" />
        </>
      }
    >
      {isRejected ? (
        <>
          <EmptyState
            icon="rejected"
            tone="danger"
            title={t('approval.rejectedTitle')}
            message={t(user.is_owner ? 'approval.rejectedOwner' : 'approval.rejectedColleague', {
              company: organisation.name,
            })}
          />
          <Notice
            tone="danger"
            title={t('approval.reason')}
            message={organisation.reject_reason ?? ''}
          />
          <SupportCard />
        </>
      ) : (
        <>
          <EmptyState
            icon="hourglass"
            title={t('approval.pendingTitle')}
            message={t(isPushDenied ? 'approval.pendingWithoutPush' : 'approval.pendingMessage', {
              company: organisation.name,
            })}
          />
          <ApprovalSteps registeredAt={organisation.created_at} />
        </>
      )}
      <Card>
        {hasJobs && (
          <>
            <ListRow
              icon="jobs"
              title={t('approval.existingJobs')}
              subtitle={t('approval.existingJobsDetail')}
              onPress={() => router.push('/existing-jobs')}
            />
            <Divider />
          </>
        )}
        <ListRow
          icon="company"
          title={t('approval.company')}
          subtitle={organisation.gstin}
          onPress={user.is_owner ? editCompany : undefined}
        />
        <Divider />
        <ListRow
          icon="profile"
          title={t('approval.contact')}
          subtitle={`${user.name}\n${formatPhone(user.phone)}`}
          onPress={() => router.push('/profile/contact')}
        />
        <Divider />
        <ListRow
          icon="settings"
          title={t('approval.settings')}
          subtitle={user.email}
          onPress={() => router.push('/profile/settings')}
        />
      </Card>
    </Screen>
  );
}
