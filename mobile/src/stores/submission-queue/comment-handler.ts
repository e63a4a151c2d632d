import { createComment, listComments } from '@sootline/api-client';
import type { QueryClient } from '@tanstack/react-query';

import type { LocalFileService } from '@/services/local-files';
import { deleteLocalPhotos } from '@/services/local-photos';

import { jobKeys } from '../query-cache/job-keys';
import { prependCachedRow } from './cached-pages';
import { ignoreNotFound, requireResponseId, sendWithPhotos } from './handler-steps';
import type { ItemHandler } from './item-handler';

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
      prependCachedRow(queryClient, jobKeys.getComments(jobId), comment);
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
