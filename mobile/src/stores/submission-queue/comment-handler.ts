import { createComment, listComments } from '@sootline/api-client';
import type { Comment, PaginatedCommentList } from '@sootline/api-client';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { LocalFileService } from '@/services/local-files';
import { deleteLocalPhotos } from '@/services/local-photos';

import { jobKeys } from '../job-keys';
import { ignoreNotFound, requireResponseId, sendWithPhotos } from './handler-steps';
import type { ItemHandler } from './item-handler';

type CommentPages = InfiniteData<PaginatedCommentList>;

function prependComment(data: CommentPages, comment: Comment): CommentPages {
  if (data.pages.some(({ results }) => results.some(({ id }) => id === comment.id))) return data;
  const pages = data.pages.map((page, index) =>
    index === 0 ? { ...page, results: [comment, ...page.results] } : page,
  );
  return { ...data, pages };
}

export function createCommentHandler(
  localFiles: LocalFileService,
  queryClient: QueryClient,
): ItemHandler<'comment'> {
  return {
    async send(item, context) {
      const { id, jobId, payload } = item;
      const comment = await sendWithPhotos(item, context, 'comment', (imageIds) =>
        createComment(context.client, jobId, { id, text: payload.text, image_ids: imageIds }),
      );
      requireResponseId(comment, id);
      // The comment then stays on screen when its queue item leaves, even if the refetch fails.
      queryClient.setQueryData<CommentPages>(
        jobKeys.getComments(jobId),
        (data) => data && prependComment(data, comment),
      );
    },

    async hasArrived({ id, jobId }, client) {
      let cursor: string | undefined;
      do {
        const page = await listComments(client, jobId, { cursor }).catch(ignoreNotFound);
        if (page?.results.some((comment) => comment.id === id)) return true;
        cursor = page?.next ?? undefined;
      } while (cursor);
      return false;
    },

    async complete({ jobId, photos }) {
      void queryClient.invalidateQueries({ queryKey: jobKeys.getDetail(jobId) });
      await deleteLocalPhotos(localFiles, photos);
    },
  };
}
