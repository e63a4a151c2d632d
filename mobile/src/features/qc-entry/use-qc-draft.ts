import { zodResolver } from '@hookform/resolvers/zod';
import type { JobDetail, JobFilter } from '@sootline/api-client';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';

import { usePendingQc, type PendingQc } from '@/hooks/use-pending-qc';
import type { PressureUnit } from '@/lib/pressure-units';
import { areQcValuesEqual, type QcInput, type QcValues } from '@/lib/qc-values';
import { listKeptPhotos, type QcDraft } from '@/stores/drafts/qc-drafts';
import { useSubmissionStores } from '@/stores/submission-queue-context';

import { createQcSchema, toQcInput, type QcForm } from './qc-form';

export interface QcDraftForm {
  form: QcForm;
  pendingQc: PendingQc | undefined;
  /** The server's filter without changes, from which the first change starts. */
  initialDraft: QcDraft;
  /** The stored draft, or `initialDraft` while there is none. */
  draft: QcDraft;
  editDraft: (change: (draft: QcDraft) => Partial<QcDraft>) => void;
  /** True when the latest change could not be written to the phone's storage. */
  hasStorageFailed: boolean;
}

function isUnchanged(draft: QcDraft): boolean {
  const values = createQcSchema(draft.input.pressureUnit).safeParse(draft.input).data;
  const addedIds = draft.addedPhotos.map(({ id }) => id);
  return (
    values !== undefined &&
    areQcValuesEqual(values, draft.baseFilter) &&
    listKeptPhotos(draft).length === 0 &&
    draft.removedImageIds.every((id) => addedIds.includes(id))
  );
}

/** Bind a form to the filter's draft, which is stored on each change. Drafts must have loaded. */
export function useQcDraft(
  job: JobDetail,
  filter: JobFilter,
  pressureUnit: PressureUnit,
): QcDraftForm {
  const { qcDrafts } = useSubmissionStores();
  const pendingQc = usePendingQc(filter.id);
  const [hasStorageFailed, setHasStorageFailed] = useState(false);
  const initialDraft: QcDraft = {
    jobId: job.id,
    ticketNumber: job.ticket_number,
    vehicleRegistration: job.vehicle_registration,
    baseFilter: filter,
    input: toQcInput(filter, pressureUnit),
    addedPhotos: [],
    removedImageIds: [],
    savedItemId: null,
  };
  const draft = pendingQc?.draft ?? initialDraft;
  const form = useForm<QcInput, unknown, QcValues>({
    defaultValues: draft.input,
    resolver: (input, ...rest) => zodResolver(createQcSchema(input.pressureUnit))(input, ...rest),
  });

  function editDraft(change: (draft: QcDraft) => Partial<QcDraft>) {
    qcDrafts.editDraft(initialDraft, change).then(
      () => setHasStorageFailed(false),
      () => setHasStorageFailed(true),
    );
  }

  const storeInput = useEffectEvent((input: QcInput) => editDraft(() => ({ input })));
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        // Only the user's input has this type: a reset or a change of unit starts no draft.
        callback: ({ type, values }) => {
          if (type === 'change') storeInput({ ...values });
        },
      }),
    [form],
  );

  // Without a draft, the form follows the server.
  const hasDraft = pendingQc !== undefined;
  const showSavedValues = useEffectEvent(() => form.reset(initialDraft.input));
  useEffect(() => {
    if (!hasDraft) showSavedValues();
  }, [hasDraft, filter.version]);

  const deleteUnchangedDraft = useEffectEvent(() => {
    if (pendingQc?.status === 'draft' && isUnchanged(draft)) void qcDrafts.deleteDraft(filter.id);
  });
  useEffect(() => () => deleteUnchangedDraft(), []);

  return { form, pendingQc, initialDraft, draft, editDraft, hasStorageFailed };
}
