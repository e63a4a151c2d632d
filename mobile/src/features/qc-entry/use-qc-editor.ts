import { zodResolver } from '@hookform/resolvers/zod';
import { hasErrorCode, type JobDetail, type JobFilter } from '@sootline/api-client';
import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { getErrorMessage } from '@/localization';

import { createQcSchema, findNewIncreases, toQcInput } from './qc-form';
import type { Measurement, QcForm, QcValues } from './qc-form';
import { useAfterPhotos, type AfterPhotos } from './use-after-photos';
import { useSaveQc } from './use-save-qc';

/** A question that the user answers before `values` are saved. */
type QcPrompt =
  | { kind: 'increase'; values: QcValues; measurements: Measurement[] }
  | { kind: 'conflict'; values: QcValues };

interface QcEditor {
  form: QcForm;
  afterPhotos: AfterPhotos;
  hasChanges: boolean;
  isSaving: boolean;
  isSaved: boolean;
  errorMessage: string | undefined;
  prompt: QcPrompt | null;
  submitForm: () => void;
  /** Save the prompt's values: after a conflict, over the other user's. */
  confirmPrompt: () => void;
  dismissPrompt: () => void;
  adoptSavedValues: () => void;
}

export function useQcEditor(job: JobDetail, filter: JobFilter): QcEditor {
  const { t } = useTranslation('qc-entry');
  // The filter as the form loaded it. Its version goes with the next write.
  const [baseFilter, setBaseFilter] = useState(filter);
  const [prompt, setPrompt] = useState<QcPrompt | null>(null);
  const form = useForm({ resolver: zodResolver(createQcSchema()), values: toQcInput(baseFilter) });
  const { isDirty } = useFormState({ control: form.control });
  const afterPhotos = useAfterPhotos(job, filter);
  const { photosToUpload, imageIdsToDelete } = afterPhotos;
  const save = useSaveQc({ jobId: job.id, filterId: filter.id, onValuesSaved: resetForm });

  const hasNewerVersion = filter.version > baseFilter.version;
  // An untouched form follows the server. A touched one keeps its input and meets the conflict.
  if (hasNewerVersion && !isDirty) setBaseFilter(filter);

  function resetForm(savedFilter: JobFilter) {
    setBaseFilter(savedFilter);
    form.reset(toQcInput(savedFilter));
  }

  function saveChanges(values: QcValues, version: number) {
    setPrompt(null);
    // The user has confirmed any increase by now.
    const is_increase_confirmed = findNewIncreases(values, filter).length > 0;
    save.mutate(
      {
        values: isDirty ? { ...values, version, is_increase_confirmed } : undefined,
        photosToUpload,
        imageIdsToDelete,
      },
      {
        onSuccess: () => showToast(t('saved', { serial: filter.serial })),
        onError: (error) => {
          if (hasErrorCode(error, 'version_conflict')) setPrompt({ kind: 'conflict', values });
        },
      },
    );
  }

  function saveUnlessIncreased(values: QcValues) {
    const measurements = findNewIncreases(values, baseFilter);
    if (measurements.length > 0) setPrompt({ kind: 'increase', values, measurements });
    else saveChanges(values, baseFilter.version);
  }

  function confirmPrompt() {
    if (!prompt) return;
    saveChanges(prompt.values, prompt.kind === 'conflict' ? filter.version : baseFilter.version);
  }

  function adoptSavedValues() {
    setPrompt(null);
    save.reset();
    resetForm(filter);
  }

  return {
    form,
    afterPhotos,
    hasChanges: isDirty || photosToUpload.length > 0 || imageIdsToDelete.length > 0,
    isSaving: save.isPending,
    isSaved: save.isSuccess,
    errorMessage: save.error ? getErrorMessage(save.error) : undefined,
    // There is nothing to compare while the other user's values have not loaded.
    prompt: prompt?.kind === 'conflict' && !hasNewerVersion ? null : prompt,
    submitForm: form.handleSubmit(saveUnlessIncreased),
    confirmPrompt,
    dismissPrompt: () => setPrompt(null),
    adoptSavedValues,
  };
}
