import type { JobDetail } from '@sootline/api-client';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormDraft, type FormDraftControls } from '@/hooks/use-form-draft';
import { createNoteSchema } from '@/lib/note-schema';
import { useServices } from '@/services/services-context';
import { useSubmissionStores } from '@/stores/submission-queue-context';
import { toQueuedPhotos } from '@/stores/submission-queue/queue-item';

interface CommentDraft {
  text: string;
  pickerProps: FormDraftControls['pickerProps'];
  canSend: boolean;
  errorMessage: string | undefined;
  setText: (text: string) => void;
  /** Queue the comment, and clear the draft once the queue has stored it. */
  sendComment: () => void;
}

export function useCommentDraft(job: JobDetail): CommentDraft {
  const { t } = useTranslation('job');
  const { createId, haptics } = useServices();
  const { queue } = useSubmissionStores();
  // Made before sending, so that a double tap queues one comment.
  const [commentId, setCommentId] = useState(() => createId());
  const form = useForm({ defaultValues: { text: '' } });
  const { field } = useController({ control: form.control, name: 'text' });
  const { photos, pickerProps, releaseDraft } = useFormDraft(`comment:${job.id}`, form);
  const text = field.value.trim();
  const textError = createNoteSchema().safeParse(text).error?.issues[0]?.message;

  const send = useMutation({
    mutationFn: () =>
      queue.enqueueItem({
        id: commentId,
        kind: 'comment',
        jobId: job.id,
        payload: { text, ticketNumber: job.ticket_number },
        photos: toQueuedPhotos(photos),
      }),
    onSuccess: async () => {
      haptics.notifySelection();
      await releaseDraft();
      setCommentId(createId());
    },
  });

  return {
    text: field.value,
    pickerProps,
    canSend: (text !== '' || photos.length > 0) && !textError && !send.isPending,
    errorMessage: textError ?? (send.isError ? t('draft.notStored') : pickerProps.error),
    setText: field.onChange,
    sendComment: () => send.mutate(),
  };
}
