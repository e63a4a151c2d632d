import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { JobLoader } from '@/components/job-loader';
import { EmptyState, Screen, useGoBack } from '@/components/ui';
import { useLoadedCommentImages } from '@/hooks/comment-queries';

import { JobPhotoViewer } from './job-photo-viewer';

export function PhotoViewerScreen(): ReactElement {
  const { t } = useTranslation('photo-viewer');
  const { jobId, imageId } = useLocalSearchParams<{ jobId: string; imageId: string }>();
  const commentImages = useLoadedCommentImages(jobId);
  const goBack = useGoBack();

  return (
    <JobLoader title={t('title')}>
      {(job) => {
        const images = [...job.images, ...commentImages];
        const image = images.find(({ id }) => id === imageId);
        return image ? (
          <JobPhotoViewer job={{ ...job, images }} initialImage={image} />
        ) : (
          <Screen title={t('title')} subtitle={job.ticket_number} onBack={goBack}>
            <EmptyState icon="image" title={t('missingTitle')} message={t('missingMessage')} />
          </Screen>
        );
      }}
    </JobLoader>
  );
}
