import type { JobDetail, JobReport } from '@sootline/api-client';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { FileButtons } from '@/components/file-buttons';
import { QueryPlaceholder } from '@/components/query-placeholder';
import { Column, EmptyState, Notice, Screen, Text, useGoBack } from '@/components/ui';
import { useReportDownload } from '@/hooks/use-report-download';
import { joinDetails } from '@/lib/format';
import { useServices } from '@/services/services-context';
import { colors, componentStyles } from '@/theme';

interface ReportViewerProps {
  job: JobDetail;
  report: JobReport;
}

export function ReportViewer({ job, report }: ReportViewerProps): ReactElement {
  const { t } = useTranslation(['report-viewer', 'job']);
  const { PdfView } = useServices();
  const goBack = useGoBack();
  const [isUnreadable, setIsUnreadable] = useState(false);
  const download = useQuery({
    queryKey: ['report-file', report.id],
    queryFn: useReportDownload(job.id, report),
    // A revision never changes, but the system may delete its file once this screen has closed.
    staleTime: Infinity,
    gcTime: 0,
    meta: { isPersisted: false },
  });
  const file = download.data;
  const hasFailed = download.isError || isUnreadable;
  const isSuperseded = report.id !== job.report?.id;

  return (
    <Screen
      title={t('title')}
      subtitle={joinDetails(job.ticket_number, t('job:revision', { number: report.revision }))}
      onBack={goBack}
      isScrollable={hasFailed}
      footer={file && <FileButtons file={file} mainAction="save" />}
    >
      <Column style={!hasFailed && styles.content}>
        {(isSuperseded || report.is_outdated) && (
          <Notice tone="warning" message={t(isSuperseded ? 'superseded' : 'outdated')} />
        )}
        {download.isPending && (
          <Column style={styles.progress}>
            <ActivityIndicator size="large" color={colors.primary} />
            <Text color="textSecondary">{t('downloading')}</Text>
          </Column>
        )}
        {download.isError && (
          <QueryPlaceholder
            query={download}
            failureTitle={t('downloadFailed')}
            offlineTitle={t('notSaved')}
          />
        )}
        {isUnreadable && (
          <EmptyState icon="pdf" title={t('unreadableTitle')} message={t('unreadableMessage')} />
        )}
        {file && !isUnreadable && (
          <PdfView
            uri={file.uri}
            accessibilityLabel={t('document', { ticketNumber: job.ticket_number })}
            onError={() => setIsUnreadable(true)}
          />
        )}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...componentStyles.content, flex: 1 },
  progress: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
