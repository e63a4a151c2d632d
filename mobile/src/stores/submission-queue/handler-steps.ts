import { hasErrorCode, hasErrorStatus } from '@sootline/api-client';
import type { ImageKind } from '@sootline/api-client';

import type { SendContext } from './item-handler';
import type { QueueItem } from './queue-item';

export function ignoreNotFound(error: unknown): null {
  if (!hasErrorStatus(error, 404)) throw error;
  return null;
}

/** A captive portal answers 200 to any request, and the local copy is deleted after a success. */
export function requireResponseId(response: { id: string }, expectedId: string): void {
  if (response.id !== expectedId) throw new Error(`The response does not have id ${expectedId}.`);
}

/** Upload the item's photos, then call `attachImages`, the request that names them in `image_ids`. */
export async function sendWithPhotos<Result>(
  { photos }: QueueItem,
  context: SendContext,
  kind: ImageKind,
  attachImages: (imageIds: string[]) => Promise<Result>,
): Promise<Result> {
  const imageIds = photos.map(({ id }) => id);

  async function uploadAndAttach(): Promise<Result> {
    await context.uploadPhotos({ kind });
    await context.markMayHaveArrived();
    return attachImages(imageIds);
  }

  try {
    return await uploadAndAttach();
  } catch (error) {
    if (!hasErrorCode(error, 'missing_image')) throw error;
    // The server deletes images that nothing has attached after 30 days.
    await context.markPhotosUnsent(
      imageIds.filter((_, index) => error.errors.some(({ attr }) => attr === `image_ids.${index}`)),
    );
    return uploadAndAttach();
  }
}
