import type { JobFilter } from '@sootline/api-client';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { useIsOnline } from '@/hooks/use-is-online';
import { areQcValuesEqual, type QcValues } from '@/lib/qc-values';
import { useSubmissionStores } from '@/stores/submission-queue-context';

import { createQcSchema, findNewIncreases, toQcInput, type Measurement } from './qc-form';
import type { QcDraftForm } from './use-qc-draft';

interface SaveRequest {
  values: QcValues;
  onSaved: () => void;
  /** The serial of the filter that `onSaved` opens. The toast names it. */
  nextSerial?: string;
}

/** The one question that the user answers before the request's values are saved. */
interface QcPrompt extends SaveRequest {
  increases: Measurement[];
  conflict: { isNewRound: boolean } | null;
}

export interface QcSaving {
  isSaving: boolean;
  hasFailed: boolean;
  /** The latest prompt. It stays after it is answered, for its closing animation. */
  prompt: QcPrompt | null;
  isPromptOpen: boolean;
  /** Validate the form and queue its changes. `onSaved` runs once they are stored on the phone. */
  saveForm: (onSaved: () => void, nextSerial?: string) => void;
  /** Save the prompt's values: after a conflict, over the other user's. */
  confirmPrompt: () => void;
  dismissPrompt: () => void;
  /** End a conflict in favour of the server's values. Photos of the same round are still sent. */
  adoptSavedValues: () => void;
}

export function useSaveQc(filter: JobFilter, draftForm: QcDraftForm): QcSaving {
  const { form, initialDraft, draft, pendingQc } = draftForm;
  const { t } = useTranslation('qc-entry');
  const { submitQc, discardQc } = useSubmissionStores();
  const isOnline = useIsOnline();
  const [prompt, setPrompt] = useState<QcPrompt | null>(null);
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const { baseFilter } = draft;
  const isNewRound = filter.round_number !== baseFilter.round_number;

  const save = useMutation({
    mutationFn: ({ values, isRebased }: { values: QcValues; isRebased: boolean }) =>
      submitQc(initialDraft, values, {
        input: { ...form.getValues() },
        ...(isRebased && { baseFilter: filter }),
      }),
  });

  function queueValues({ values, onSaved, nextSerial }: SaveRequest, { isRebased = false } = {}) {
    setIsPromptOpen(false);
    const onSuccess = () => {
      const message = isOnline ? t('saved', { serial: filter.serial }) : t('savedOffline');
      showToast(nextSerial ? `${message}\n${t('nextFilter', { serial: nextSerial })}` : message);
      onSaved();
    };
    save.mutate({ values, isRebased }, { onSuccess });
  }

  function hasConflict(values: QcValues): boolean {
    // While a write is queued, the newer version may be that write's own.
    if (pendingQc?.status === 'queued' || filter.version <= baseFilter.version) return false;
    return (
      isNewRound || !(areQcValuesEqual(values, baseFilter) || areQcValuesEqual(values, filter))
    );
  }

  function saveOrPrompt(request: SaveRequest) {
    const { values, onSaved } = request;
    if (!pendingQc && areQcValuesEqual(values, filter)) return onSaved();
    const increases = findNewIncreases(values, pendingQc?.queuedValues ?? baseFilter);
    const conflict = hasConflict(values) ? { isNewRound } : null;
    if (increases.length === 0 && !conflict) return queueValues(request);
    setPrompt({ ...request, increases, conflict });
    setIsPromptOpen(true);
  }

  function confirmPrompt() {
    if (prompt && isPromptOpen) queueValues(prompt, { isRebased: prompt.conflict !== null });
  }

  function adoptSavedValues() {
    setIsPromptOpen(false);
    if (isNewRound) return void discardQc(filter.id);
    const input = toQcInput(filter, form.getValues('pressureUnit'));
    form.reset(input);
    save.mutate({ values: createQcSchema(input.pressureUnit).parse(input), isRebased: true });
  }

  return {
    isSaving: save.isPending,
    hasFailed: save.isError,
    prompt,
    isPromptOpen,
    saveForm: (onSaved, nextSerial) =>
      void form.handleSubmit((values) => saveOrPrompt({ values, onSaved, nextSerial }))(),
    confirmPrompt,
    dismissPrompt: () => setIsPromptOpen(false),
    adoptSavedValues,
  };
}
