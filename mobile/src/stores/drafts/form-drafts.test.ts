import { addDays } from 'date-fns/addDays';

import { createJpegBytes } from '@/dev/fakes/photos';
import { createFakeLocalFiles } from '@/dev/fakes/local-files';
import { createFakeStorage } from '@/dev/fakes/storage';

import { createFormDrafts } from './form-drafts';

const KEY = 'dispute:job-1';
const PHOTO = { id: 'photo-1', path: 'photos/photo-1.jpg' };

async function createDraftWithPhoto() {
  const localFiles = createFakeLocalFiles();
  const drafts = createFormDrafts(createFakeStorage(), localFiles);
  await localFiles.saveFile(localFiles.writeTemporaryFile(createJpegBytes()), PHOTO.path);
  await drafts.addPhoto(KEY, PHOTO);
  return { drafts, localFiles };
}

it('lists a photo once when it is added twice', async () => {
  const { drafts } = await createDraftWithPhoto();

  await drafts.addPhoto(KEY, PHOTO);

  expect((await drafts.findDraft(KEY))?.photos).toEqual([PHOTO]);
});

it('removes a draft that has no values and no photos', async () => {
  const { drafts } = await createDraftWithPhoto();

  await drafts.deletePhoto(KEY, PHOTO);

  expect(await drafts.findDraft(KEY)).toBeUndefined();
});

it('keeps the files of a released draft', async () => {
  const { drafts, localFiles } = await createDraftWithPhoto();

  await drafts.releaseDraft(KEY);

  expect(localFiles.listSavedPaths()).toEqual([PHOTO.path]);
});

it.each([
  [29, [PHOTO.path]],
  [30, []],
])('leaves, %i days after the last change, the files %j', async (dayCount, expectedPaths) => {
  const { drafts, localFiles } = await createDraftWithPhoto();

  await drafts.deleteExpiredDrafts(addDays(new Date(), dayCount));

  expect(localFiles.listSavedPaths()).toEqual(expectedPaths);
});
