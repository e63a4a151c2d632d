import { addDays } from 'date-fns/addDays';

import { createInMemoryApi } from '@/dev/in-memory-api';
import { createFakeServices } from '@/dev/testing/fake-services';

import { createPhotoImports } from './photo-imports';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  [29, 1],
  [30, 0],
])('a launch %d days after an unclaimed import leaves %d photos', async (dayCount, photoCount) => {
  const services = createFakeServices(createInMemoryApi());
  const photoImports = createPhotoImports({ ...services, accountId: 'account' });
  await photoImports.importPhotos('new-job', 'camera', 1);
  jest.setSystemTime(addDays(new Date(), dayCount));

  await photoImports.recoverPhotos();

  expect(photoImports.unclaimedPhotos.getState().value).toHaveLength(photoCount);
  expect(services.localFiles.listSavedPaths()).toHaveLength(photoCount);
});
