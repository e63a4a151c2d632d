import { randomUUID } from 'node:crypto';

import type { FakeLocalFiles } from '@/dev/fakes/local-files';
import { createJpegBytes } from '@/dev/fakes/photos';
import type { SubmissionStores } from '@/stores/submission-stores';

/** Save `photoCount` photos, and return the arguments of `submitDraft` for a job with them. */
export async function createSampleDraft(
  localFiles: FakeLocalFiles,
  photoCount = 1,
): Promise<Parameters<SubmissionStores['submitDraft']>> {
  const photoIds = Array.from({ length: photoCount }, () => randomUUID());
  const photos = photoIds.map((id) => ({ id, path: `photos/${id}.jpg` }));
  for (const { path } of photos) {
    await localFiles.saveFile(localFiles.writeTemporaryFile(createJpegBytes()), path);
  }
  const filterId = randomUUID();
  const filter = { serial: 'AB-1234', type: 'DPF' } as const;
  const vehicle = { make: 'Tata', model: 'Signa 4825' };
  return [
    randomUUID(),
    {
      ...vehicle,
      vehicleRegistration: 'MH 12 RT 2204',
      year: '2023',
      hasNoOdometer: false,
      odometerKm: '184200',
      engineHours: '',
      filters: [{ ...filter, filterId }],
      photos,
      notes: '',
    },
    {
      ...vehicle,
      vehicle_registration: 'MH 12 RT 2204',
      year: 2023,
      odometer_km: 184_200,
      filters: [{ ...filter, id: filterId }],
    },
  ];
}
