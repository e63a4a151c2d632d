import type { JobDetail } from '@sootline/api-client';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createNoteSchema } from '@/lib/note-schema';
import { deleteLocalPhotos, type LocalPhoto } from '@/services/local-photos';
import { useServices } from '@/services/services-context';
import { useSubmissionStores } from '@/stores/submission-queue-context';
import { toQueuedPhotos } from '@/stores/submission-queue/queue-item';

interface CommentDraft {
  text: string;
  photos: LocalPhoto[];
  hasContent: boolean;
  canSend: boolean;
  errorMessage: string | undefined;
  setText: (text: string) => void;
  addPhoto: (photo: LocalPhoto) => void;
  removePhoto: (photoId: string) => void;
  /** Queue the comment, and clear the draft once the queue has stored it. */
  sendComment: () => void;
}

export function useCommentDraft(job: JobDetail): CommentDraft {
  const { t } = useTranslation('comments');
  const { createId, haptics, localFiles } = useServices();
  const { queue } = useSubmissionStores();
  // Made before sending, so that a double tap queues one comment.
  const [commentId, setCommentId] = useState(() => createId());
  const [text, setText] = useState('');
  const [photos, setPhotos] = useState<LocalPhoto[]>([]);
  const textError = createNoteSchema().safeParse(text).error?.issues[0]?.message;
  const hasContent = text.trim() !== '' || photos.length > 0;

  const send = useMutation({
    mutationFn: () =>
      queue.enqueueItem({
        id: commentId,
        kind: 'comment',
        jobId: job.id,
        payload: { text: text.trim(), ticketNumber: job.ticket_number },
        photos: toQueuedPhotos(photos),
      }),
    onSuccess: () => {
      haptics.notifySelection();
      setCommentId(createId());
      setText('');
      setPhotos([]);
    },
  });

  // The files of a comment that is being queued belong to the queue.
  const deleteUnsentPhotos = useEffectEvent(() => {
    if (!send.isPending) void deleteLocalPhotos(localFiles, photos);
  });
  useEffect(() => () => deleteUnsentPhotos(), []);

  function removePhoto(photoId: string) {
    const removedPhotos = photos.filter(({ id }) => id === photoId);
    void deleteLocalPhotos(localFiles, removedPhotos);
    setPhotos(photos.filter(({ id }) => id !== photoId));
  }

  return {
    text,
    photos,
    hasContent,
    canSend: hasContent && !textError && !send.isPending,
    errorMessage: textError ?? (send.isError ? t('composer.notSaved') : undefined),
    setText,
    addPhoto: (photo) => setPhotos((current) => [...current, photo]),
    removePhoto,
    sendComment: () => send.mutate(),
  };
}
