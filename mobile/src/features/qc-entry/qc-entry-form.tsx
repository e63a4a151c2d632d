import type { JobDetail, JobFilter } from '@sootline/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardChangesDialog } from '@/components/discard-changes-dialog';
import { PhotoGrid } from '@/components/photo-grid';
import { PhotoPicker } from '@/components/photo-picker';
import { Button, Card, Divider, Notice, Screen, Text, useGoBack } from '@/components/ui';
import { useGoBackWhen } from '@/hooks/use-go-back-when';
import { joinDetails } from '@/lib/format';
import { getAfterImages } from '@/lib/job-images';
import { useIsImportingPhotos } from '@/stores/submission-queue-context';

import { ConflictSheet } from './conflict-sheet';
import { IncreaseDialog } from './increase-dialog';
import { MeasurementFields } from './measurement-fields';
import { MEASUREMENTS } from './qc-form';
import { ResultCard } from './result-card';
import { useQcEditor } from './use-qc-editor';

const MAX_AFTER_PHOTO_COUNT = 10;

interface QcEntryFormProps {
  job: JobDetail;
  filter: JobFilter;
}

export function QcEntryForm({ job, filter }: QcEntryFormProps): ReactNode {
  const { t } = useTranslation(['qc-entry', 'job', 'common']);
  const goBack = useGoBack();
  const editor = useQcEditor(job, filter);
  const { form, afterPhotos, prompt } = editor;
  const isImportingPhotos = useIsImportingPhotos();
  const isReadOnly = !filter.is_editable || editor.isSaving;
  const [backPressure, weight] = MEASUREMENTS;
  useGoBackWhen(editor.isSaved);

  function renderNotice() {
    if (filter.is_editable) {
      if (!job.report || job.report.is_outdated) return null;
      return (
        <Notice
          tone="warning"
          title={t('reportWarning.title')}
          message={t('reportWarning.message')}
        />
      );
    }
    if (editor.hasChanges) {
      return (
        <Notice tone="danger" icon="lock" title={t('locked.title')} message={t('locked.unsaved')} />
      );
    }
    const message = t(filter.qc_pass === null ? 'locked.notOpen' : 'locked.finished');
    return <Notice icon="lock" title={t('locked.title')} message={message} />;
  }

  function renderPhotos() {
    if (filter.is_editable) {
      return (
        <PhotoPicker
          targetKey={`qc:${filter.id}`}
          photos={afterPhotos.photos}
          maxCount={MAX_AFTER_PHOTO_COUNT}
          onAdd={afterPhotos.addPhoto}
          onRemove={afterPhotos.removePhoto}
        />
      );
    }
    const images = getAfterImages(job, filter);
    return images.length > 0 ? (
      <PhotoGrid jobId={job.id} images={images} />
    ) : (
      <Text color="textSecondary">{t('photos.none')}</Text>
    );
  }

  return (
    <Screen
      title={filter.serial}
      subtitle={joinDetails(
        t('position', { position: job.filters.indexOf(filter) + 1, count: job.filters.length }),
        t(`common:filterType.${filter.type}`),
        filter.round_number > 1 && t('job:round', { number: filter.round_number }),
      )}
      onBack={goBack}
      footerHint={isImportingPhotos ? t('photos.preparing') : undefined}
      footer={
        filter.is_editable && (
          <>
            {editor.errorMessage !== undefined && (
              <Notice tone="danger" title={t('saveFailed')} message={editor.errorMessage} />
            )}
            <Button
              label={t('save')}
              isBusy={editor.isSaving}
              isDisabled={isImportingPhotos}
              onPress={editor.submitForm}
            />
          </>
        )
      }
    >
      {renderNotice()}
      <Card>
        <MeasurementFields
          form={form}
          measurement={backPressure}
          nextField={weight.beforeField}
          isReadOnly={isReadOnly}
        />
        <Divider />
        <MeasurementFields form={form} measurement={weight} isReadOnly={isReadOnly} />
      </Card>
      <ResultCard form={form} isReadOnly={isReadOnly} />
      {/* A photo added during a save would not be part of it. */}
      <Card title={t('photos.title')} style={{ pointerEvents: editor.isSaving ? 'none' : 'auto' }}>
        {renderPhotos()}
      </Card>
      {prompt?.kind === 'increase' && (
        <IncreaseDialog
          values={prompt.values}
          measurements={prompt.measurements}
          onConfirm={editor.confirmPrompt}
          onCancel={editor.dismissPrompt}
        />
      )}
      {prompt?.kind === 'conflict' && (
        <ConflictSheet
          values={prompt.values}
          savedFilter={filter}
          onKeepMine={editor.confirmPrompt}
          onKeepSaved={editor.adoptSavedValues}
          onClose={editor.dismissPrompt}
        />
      )}
      <DiscardChangesDialog hasChanges={editor.hasChanges && !editor.isSaved} />
    </Screen>
  );
}
