import { useLocalSearchParams, useRouter } from 'expo-router';
import { Fragment } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryPlaceholder, RefetchWarning } from '@/components/query-placeholder';
import { Button, EmptyState, Screen, Text, useGoBack } from '@/components/ui';
import { useCurrentUser } from '@/hooks/use-current-user';

import { useFilterRecords } from './filter-queries';
import { FilterRecordCards } from './filter-record-cards';
import { describeFilter } from './filter-text';

export function FilterHistoryScreen(): ReactElement {
  const { t } = useTranslation('filters', { keyPrefix: 'history' });
  const { serial } = useLocalSearchParams<{ serial: string }>();
  const goBack = useGoBack();
  const router = useRouter();
  const { role, organisation } = useCurrentUser();
  const query = useFilterRecords(serial);
  const records = query.data;
  const onlyRecord = records?.length === 1 ? records[0] : undefined;
  const lastJobId = onlyRecord?.cleanings[0]?.job_id;
  const canSendAgain = organisation?.status === 'Approved' && onlyRecord?.qc_pass;

  return (
    <Screen
      title={serial.toUpperCase()}
      subtitle={onlyRecord && describeFilter(onlyRecord)}
      onBack={goBack}
      onRefresh={query.refetch}
      footer={
        canSendAgain && (
          <Button
            label={t('sendForCleaning')}
            onPress={() => router.push({ pathname: '/jobs/new', params: { jobId: lastJobId } })}
          />
        )
      }
    >
      <RefetchWarning query={query} />
      {!records && <QueryPlaceholder query={query} />}
      {records?.length === 0 && (
        <EmptyState icon="history" title={t('missingTitle')} message={t('missingMessage')} />
      )}
      {records?.map((record) => (
        <Fragment key={record.organisation_id}>
          {/* A centre can have cleaned the same serial for several organisations. */}
          {role !== 'oem' && (
            <Text variant="title" role="heading">
              {record.organisation_name}
            </Text>
          )}
          <FilterRecordCards record={record} />
        </Fragment>
      ))}
    </Screen>
  );
}
