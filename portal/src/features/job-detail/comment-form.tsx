import { Button, CloseButton, FileButton, Group, Stack, Text, Textarea } from '@mantine/core';
import { useSessionStorage } from '@mantine/hooks';
import { createComment, hasErrorCode, uploadJobImage } from '@sootline/api-client';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ReactNode, type SubmitEvent } from 'react';

import { Icon } from '@/components/ui/icon';
import { getErrorMessage } from '@/lib/error-messages';
import { useApiClient } from '@/stores/api-context';
import { colors } from '@/theme/tokens';

import { getDraftError, PHOTO_TYPES } from './comment-draft';

const EDITED_RETRY_MESSAGE = 'Your first attempt did arrive. Send again to add this as well.';

function createPhoto(file: File) {
  return { id: crypto.randomUUID(), file };
}

export function CommentForm({ jobId, userId }: { jobId: string; userId: string }): ReactNode {
  const client = useApiClient();
  const [text, setText, clearText] = useSessionStorage({
    key: `sootline.comment.${userId}.${jobId}`,
    defaultValue: '',
    getInitialValueInEffect: false,
  });
  // The ids outlive a failure, so that a retry after a lost response adds nothing twice.
  const [commentId, setCommentId] = useState(() => crypto.randomUUID());
  const [photos, setPhotos] = useState<ReturnType<typeof createPhoto>[]>([]);
  const [errorMessage, setErrorMessage] = useState<string>();
  const resetFileInput = useRef<() => void>(null);

  function startDraft(files: File[]) {
    setCommentId(crypto.randomUUID());
    setPhotos(files.map(createPhoto));
  }

  const submission = useMutation({
    mutationFn: async () => {
      for (const photo of photos)
        await uploadJobImage(client, jobId, { ...photo, kind: 'comment' });
      const body = { id: commentId, text: text.trim(), image_ids: photos.map(({ id }) => id) };
      await createComment(client, jobId, body);
    },
    onSuccess: () => {
      clearText();
      startDraft([]);
    },
    onError: (error) => {
      const isEditedRetry = hasErrorCode(error, 'id_conflict');
      if (isEditedRetry) startDraft(photos.map(({ file }) => file));
      setErrorMessage(isEditedRetry ? EDITED_RETRY_MESSAGE : getErrorMessage(error));
    },
  });

  function handleSubmit(event: SubmitEvent) {
    event.preventDefault();
    const draftError = getDraftError(
      text,
      photos.map(({ file }) => file),
    );
    setErrorMessage(draftError);
    if (!draftError) submission.mutate();
  }

  function addPhotos(files: File[]) {
    setPhotos([...photos, ...files.map(createPhoto)]);
    // Otherwise the input ignores a file that is removed and chosen again.
    resetFileInput.current?.();
  }

  function removePhoto(photoId: string) {
    setPhotos(photos.filter(({ id }) => id !== photoId));
    setErrorMessage(undefined);
  }

  return (
    <form onSubmit={handleSubmit}>
      <Stack gap="xs">
        <Textarea
          label="Add a comment"
          description="The customer and the centre both see it."
          rows={3}
          resize="vertical"
          readOnly={submission.isPending}
          error={errorMessage}
          errorProps={{ role: 'alert' }}
          value={text}
          onChange={(event) => setText(event.currentTarget.value)}
        />
        {photos.map((photo) => (
          <Group key={photo.id} wrap="nowrap" gap="xs" pl="sm" bdrs="sm" bg={colors.background}>
            <Text size="sm" flex={1} truncate>
              {photo.file.name}
            </Text>
            <CloseButton
              size="lg"
              aria-label={`Remove ${photo.file.name}`}
              disabled={submission.isPending}
              onClick={() => removePhoto(photo.id)}
            />
          </Group>
        ))}
        <Group grow gap="xs">
          <FileButton
            multiple
            accept={PHOTO_TYPES.join()}
            resetRef={resetFileInput}
            onChange={addPhotos}
          >
            {(buttonProps) => (
              <Button
                {...buttonProps}
                variant="default"
                px="xs"
                disabled={submission.isPending}
                leftSection={<Icon name="addPhotoAlternate" />}
              >
                Add photos
              </Button>
            )}
          </FileButton>
          <Button type="submit" loading={submission.isPending}>
            Send
          </Button>
        </Group>
      </Stack>
    </form>
  );
}
