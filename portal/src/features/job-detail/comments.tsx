import { Skeleton, Stack, Text } from '@mantine/core';
import { listComments, type Comment } from '@sootline/api-client';
import type { ReactNode } from 'react';

import { Caption } from '@/components/ui/caption';
import { EmptyText } from '@/components/ui/empty-text';
import { NextPageButton } from '@/components/ui/next-page-button';
import { PhotoGallery } from '@/components/ui/photo-gallery';
import { RetryNotice } from '@/components/ui/retry-notice';
import { SectionCard } from '@/components/ui/section-card';
import { useCurrentUser } from '@/hooks/use-current-user';
import { usePagedRows } from '@/hooks/use-paged-rows';
import { formatTimestamp } from '@/lib/format';
import { formatActor } from '@/lib/labels';
import { useApiClient } from '@/stores/api-context';
import { colors } from '@/theme/tokens';

import { CommentForm } from './comment-form';

export function Comments({ jobId }: { jobId: string }): ReactNode {
  const client = useApiClient();
  const user = useCurrentUser();
  const pagedRows = usePagedRows(['jobs', 'comments', jobId], (cursor) =>
    listComments(client, jobId, { cursor }),
  );
  const { rows, error, retry, hasNextPage } = pagedRows;

  return (
    <SectionCard title="Comments">
      {!rows && !error && <Skeleton aria-busy h={64} radius="md" />}
      {!rows && error && (
        <RetryNotice title="Could not load the comments" error={error} onRetry={retry} />
      )}
      {rows?.length === 0 && <EmptyText>No comments yet.</EmptyText>}
      {hasNextPage && <NextPageButton label="Show earlier comments" pagedRows={pagedRows} />}
      {rows?.toReversed().map((comment) => (
        <CommentBubble key={comment.id} comment={comment} isOwn={comment.author_id === user.id} />
      ))}
      <CommentForm jobId={jobId} userId={user.id} />
    </SectionCard>
  );
}

function CommentBubble({ comment, isOwn }: { comment: Comment; isOwn: boolean }) {
  const author = isOwn ? 'You' : formatActor(comment.author_name, comment.author_role);
  return (
    <Stack
      component="article"
      gap={4}
      p="sm"
      w="92%"
      ml={isOwn ? 'auto' : 0}
      bdrs="md"
      bg={isOwn ? colors.selectedRow : colors.background}
      style={{ overflowWrap: 'anywhere' }}
    >
      <Caption>
        {author} · {formatTimestamp(comment.created_at)}
      </Caption>
      {comment.text && (
        <Text size="sm" style={{ whiteSpace: 'pre-line' }}>
          {comment.text}
        </Text>
      )}
      {comment.images.length > 0 && <PhotoGallery photos={comment.images} columnCount={4} />}
    </Stack>
  );
}
