import { randomUUID } from 'node:crypto';

import type { FakeLocalFiles } from '@/dev/fakes/local-files';
import type { SubmissionStores } from '@/stores/submission-queue/submission-stores';

import { saveSamplePhotos } from './sample-photos';

/** Save `photoCount` photos, and return the arguments of `submitDraft` for a job with them. */
export async function createSampleDraft(
  localFiles: FakeLocalFiles,
  photoCount = 1,
): Promise<Parameters<SubmissionStores['submitDraft']>> {
  const photos = await saveSamplePhotos(localFiles, photoCount);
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
      isVehicleOffRoad: false,
      uploadedImageIds: [],
      photos,
      filterIdsByPhotoId: {},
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
