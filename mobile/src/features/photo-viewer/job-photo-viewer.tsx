import type { JobDetail, JobImage } from '@sootline/api-client';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FILE_ACTION_ICONS } from '@/components/file-buttons';
import { PAGER_CONTROLS_HEIGHT } from '@/components/photo-viewer/photo-pager';
import { PhotoViewer } from '@/components/photo-viewer/photo-viewer';
import { IconButton, useGoBack, useToastClearance } from '@/components/ui';
import { useFileActions } from '@/hooks/use-file-actions';
import { joinDetails } from '@/lib/format';
import { getImagesOfKind } from '@/lib/job-images';
import { useServices } from '@/services/services-context';

interface JobPhotoViewerProps {
  job: JobDetail;
  initialImage: JobImage;
}

/** Pages through the job's images of the same kind as `initialImage`. */
export function JobPhotoViewer({ job, initialImage }: JobPhotoViewerProps): ReactElement {
  const { t } = useTranslation(['photo-viewer', 'job']);
  const { documents } = useServices();
  const goBack = useGoBack();
  const [imageId, setImageId] = useState(initialImage.id);
  const images = getImagesOfKind(job, initialImage.kind);
  const image = images.find(({ id }) => id === imageId) ?? initialImage;
  const index = images.indexOf(image);
  const filter = job.filters.find(({ id }) => id === image.filter_id);
  const isInspection = filter?.is_not_cleaned && filter.round_number === image.round_number;
  const hasSeveralRounds = images.some(({ round_number }) => (round_number ?? 1) > 1);
  useToastClearance(PAGER_CONTROLS_HEIGHT);

  const { runAction, pendingAction } = useFileActions(() =>
    documents.cacheUrl(image.url, {
      name: `${job.ticket_number}-${image.kind}-${index + 1}.jpg`,
      mimeType: 'image/jpeg',
    }),
  );

  return (
    <PhotoViewer
      title={filter?.serial ?? job.vehicle_registration}
      subtitle={joinDetails(
        t(isInspection ? 'inspection' : image.kind),
        hasSeveralRounds && t('job:round', { number: image.round_number ?? 1 }),
      )}
      photos={images.map(({ id, url, kind }, imageIndex) => ({
        id,
        uri: url,
        label: t(`job:photo.${kind}`, { position: imageIndex + 1, count: images.length }),
      }))}
      index={index}
      onPhotoChange={setImageId}
      onClose={goBack}
      actions={(['save', 'share'] as const).map((action) => (
        <IconButton
          key={action}
          variant="plain"
          color="onInverse"
          icon={FILE_ACTION_ICONS[action]}
          label={t(`job:file.${action}`)}
          isBusy={pendingAction === action}
          isDisabled={pendingAction !== null}
          onPress={() => runAction(action)}
        />
      ))}
    />
  );
}
