import type { JobFilter } from '@sootline/api-client';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui';

import { ConflictSheet } from './conflict-sheet';
import { toQcInput, type QcForm } from './qc-form';
import { describeIncreases } from './qc-summary';
import type { QcSaving } from './use-save-qc';

interface SavePromptProps {
  filter: JobFilter;
  form: QcForm;
  saving: QcSaving;
}

/** Asks about a conflict, or an after value above its before value, before the values are saved. */
export function SavePrompt({ filter, form, saving }: SavePromptProps): ReactNode {
  const { t } = useTranslation('qc-entry');
  const pressureUnit = useWatch({ control: form.control, name: 'pressureUnit' });
  const { prompt, isPromptOpen } = saving;
  if (!prompt) return null;
  const input = toQcInput(prompt.values, pressureUnit);
  const increaseWarning = describeIncreases(input, prompt.increases);

  return prompt.conflict ? (
    <ConflictSheet
      isOpen={isPromptOpen}
      input={input}
      savedFilter={filter}
      isNewRound={prompt.conflict.isNewRound}
      warning={prompt.increases.length > 0 ? increaseWarning : undefined}
      onKeepMine={saving.confirmPrompt}
      onKeepSaved={saving.adoptSavedValues}
      onClose={saving.dismissPrompt}
    />
  ) : (
    <ConfirmDialog
      isOpen={isPromptOpen}
      title={t('increase.title')}
      message={increaseWarning}
      confirmLabel={t('increase.confirm')}
      cancelLabel={t('increase.cancel')}
      onConfirm={saving.confirmPrompt}
      onCancel={saving.dismissPrompt}
    />
  );
}
