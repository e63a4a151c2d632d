import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DetailRow } from '@/components/detail-row';
import { Card, Notice, Screen, useGoBack } from '@/components/ui';
import type { PendingQc } from '@/hooks/use-pending-qc';
import { getJobSubtitle } from '@/lib/job-text';
import { useServices } from '@/services/services-context';
import { listKeptPhotos } from '@/stores/drafts/qc-drafts';
import { colors, radii } from '@/theme';

import { DiscardQcButton } from './discard-qc-button';
import { QueueNotice } from './qc-notices';
import { listSummaryRows } from './qc-summary';

interface UnsentQcScreenProps {
  pendingQc: PendingQc;
  /** Why the server cannot take the changes. Undefined while the job's state is unknown. */
  reasonCode: 'not_found' | 'qc_locked' | undefined;
}

/** Show what was typed for a filter that the user can no longer edit. */
export function UnsentQcScreen({ pendingQc, reasonCode }: UnsentQcScreenProps): ReactNode {
  const { t } = useTranslation(['qc-entry', 'job']);
  const { localFiles } = useServices();
  const goBack = useGoBack();
  const { draft } = pendingQc;
  const photos = listKeptPhotos(draft);

  function renderNotice() {
    if (reasonCode) return <QueueNotice pendingQc={{ ...pendingQc, refusalCode: reasonCode }} />;
    if (pendingQc.status !== 'draft') return <QueueNotice pendingQc={pendingQc} />;
    return <Notice title={t('pending.draft')} message={t('pending.draftMessage')} />;
  }

  return (
    <Screen
      title={draft.baseFilter.serial}
      subtitle={getJobSubtitle({
        vehicle_registration: draft.vehicleRegistration,
        ticket_number: draft.ticketNumber,
      })}
      onBack={goBack}
    >
      {renderNotice()}
      <Card title={t('pending.entered')}>
        {listSummaryRows(draft.input).map(({ label, text }) => (
          <DetailRow key={label} label={label} value={text} />
        ))}
      </Card>
      {photos.length > 0 && (
        <Card title={t('photos.title')}>
          {photos.map(({ id, path }, index) => (
            <Image
              key={id}
              source={localFiles.getFileUri(path)}
              accessible
              accessibilityLabel={t('job:photo.after', {
                position: index + 1,
                count: photos.length,
              })}
              contentFit="contain"
              style={styles.photo}
            />
          ))}
        </Card>
      )}
      <DiscardQcButton filterId={draft.baseFilter.id} onDiscarded={goBack} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 4 / 3, borderRadius: radii.md, backgroundColor: colors.viewerBackground },
});
