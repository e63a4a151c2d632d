import type { ApiClient } from '../../client';
import type {
  Comment,
  CommentInputRequest,
  ListCommentsData,
  PaginatedCommentList,
} from '../../generated';

/** List the job's comments, newest first. */
export async function listComments(
  client: ApiClient,
  jobId: string,
  query?: ListCommentsData['query'],
): Promise<PaginatedCommentList> {
  const { data } = await client.get<PaginatedCommentList>(`/jobs/${jobId}/comments`, {
    params: query,
  });
  return data;
}

/** Add a comment and attach its uploaded images. Repeating the call returns the same comment. */
export async function createComment(
  client: ApiClient,
  jobId: string,
  body: CommentInputRequest,
): Promise<Comment> {
  const { data } = await client.post<Comment>(`/jobs/${jobId}/comments`, body);
  return data;
}
