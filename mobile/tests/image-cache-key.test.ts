import { getJob } from '@sootline/api-client';
import { createApprovedOem, createSubmittedJob } from '@sootline/test-support';
import { setTimeout } from 'node:timers/promises';

import { getImageCacheKey } from '@/lib/image-cache-key';

const SIGNATURE_RESOLUTION_MS = 1_000;

it('keeps the key of an image that the server signs again', async () => {
  const oem = await createApprovedOem();
  const job = await createSubmittedJob(oem);
  await setTimeout(SIGNATURE_RESOLUTION_MS);

  const { images } = await getJob(oem.client, job.id);

  expect(getImageCacheKey(images[0].url)).toBe(getImageCacheKey(job.images[0].url));
});

it('gives each image and each thumbnail a key of its own', async () => {
  const { images } = await createSubmittedJob(await createApprovedOem());

  const keys = images.flatMap((image) => [image.url, image.thumbnail_url]).map(getImageCacheKey);

  expect(new Set(keys).size).toBe(images.length * 2);
});
