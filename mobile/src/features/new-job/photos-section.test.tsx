import { MAX_PHOTO_BYTES } from '@sootline/api-client';
import { screen, waitFor } from '@testing-library/react-native';

import { buildJobDetail, createInMemoryApi } from '@/dev/in-memory-api';
import { enterText, findAndPressButton } from '@/dev/testing/interactions';
import { fillVehicle } from '@/dev/testing/new-job-actions';
import { endAppInCamera, selectPhotoSource, takePhotos } from '@/dev/testing/photo-actions';
import { renderApp } from '@/dev/testing/render-app';

function openNewJob() {
  const api = createInMemoryApi();
  return renderApp({ api, credentials: api.addUser(), url: '/jobs/new' });
}

const countPhotos = () => screen.queryAllByLabelText(/^View or remove photo/).length;

it('adds ten gallery photos and says that the rest were left out', async () => {
  const { services } = await openNewJob();
  services.photos.galleryPhotoCount = 12;

  await selectPhotoSource('Choose from gallery');

  expect(await screen.findByText(/The limit is 10 photos/)).toBeOnTheScreen();
  expect(countPhotos()).toBe(10);
  expect(screen.queryByRole('button', { name: 'Add a photo' })).toBeNull();
});

it('keeps the other photos when one is unreadable', async () => {
  const { services } = await openNewJob();
  services.photos.galleryPhotoCount = 3;
  jest.spyOn(services.photos, 'resizePhoto').mockRejectedValueOnce(new Error('Not an image'));

  await selectPhotoSource('Choose from gallery');

  expect(await screen.findByText(/could not be read/)).toBeOnTheScreen();
  expect(countPhotos()).toBe(2);
});

it('leaves out a photo that is over 10 MB after resizing', async () => {
  const { services } = await openNewJob();
  jest
    .spyOn(services.photos, 'resizePhoto')
    .mockImplementation(async (uri) => ({ uri, byteCount: MAX_PHOTO_BYTES + 1 }));

  await selectPhotoSource('Take photo');

  expect(await screen.findByText(/over 10 MB/)).toBeOnTheScreen();
  expect(countPhotos()).toBe(0);
});

it('blocks Submit while a photo is being resized', async () => {
  const { services } = await openNewJob();
  jest.spyOn(services.photos, 'resizePhoto').mockReturnValue(new Promise(() => {}));

  await selectPhotoSource('Take photo');

  expect(await screen.findByText('Adding photos…')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
});

it('deletes the file of a removed photo', async () => {
  const { services } = await openNewJob();
  await takePhotos(2);
  const [, secondPath] = services.localFiles.listSavedPaths();

  await findAndPressButton('View or remove photo 1');
  await findAndPressButton('Remove photo');

  await waitFor(() => expect(countPhotos()).toBe(1));
  expect(services.localFiles.listSavedPaths()).toEqual([secondPath]);
});

it.each([
  ['camera', 'Take photo'],
  ['gallery', 'Choose from gallery'],
] as const)('links to settings when the %s permission is denied', async (source, buttonName) => {
  const { services } = await openNewJob();
  services.photos.deniedSources = [source];

  await selectPhotoSource(buttonName);
  await findAndPressButton('Open Settings');

  expect(screen.getByText(/Sootline is not allowed to/)).toBeOnTheScreen();
  expect(services.linking.openSettings).toHaveBeenCalledTimes(1);
});

describe('when Android ends the app while the camera is open', () => {
  async function interruptCamera() {
    const app = await openNewJob();
    await fillVehicle();
    await takePhotos(1);
    await endAppInCamera(app);
    return app;
  }

  it('adds the photo to the restored draft', async () => {
    await interruptCamera();

    await findAndPressButton(/Continue this draft/);

    await waitFor(() => expect(countPhotos()).toBe(2));
    expect(screen.getByText('Tata Signa 4825 · 2023 · 1,84,200 km')).toBeOnTheScreen();
  });

  it('saves the recovered photo in the draft without a further edit', async () => {
    const { restartApp } = await interruptCamera();
    await findAndPressButton(/Continue this draft/);
    await waitFor(() => expect(countPhotos()).toBe(2));

    await restartApp('/jobs/new');

    await screen.findByRole('button', { name: 'Submit' });
    expect(countPhotos()).toBe(2);
  });

  it("does not add the photo to another vehicle's draft", async () => {
    const api = createInMemoryApi();
    const job = buildJobDetail({ status: 'Closed' });
    api.jobs.push(job);
    const app = await renderApp({ api, credentials: api.addUser(), url: '/jobs/new' });
    await enterText('Registration', 'KA 51 AF 7710');
    await app.restartApp(`/jobs/new?jobId=${job.id}`);
    await enterText('Odometer', '1,90,000');
    await screen.findByText('Draft saved');
    await endAppInCamera(app);

    await findAndPressButton(/KA 51 AF 7710/);
    await findAndPressButton('Back');
    await findAndPressButton(job.vehicle_registration);

    await waitFor(() => expect(countPhotos()).toBe(1));
  });

  it('adds the photo to the next blank form when nothing was typed', async () => {
    await endAppInCamera(await openNewJob());

    await findAndPressButton('New Job');

    await waitFor(() => expect(countPhotos()).toBe(1));
  });

  it('keeps the photo through another restart before the form is opened', async () => {
    const { services, restartApp } = await interruptCamera();
    await screen.findByText('Continue this draft');
    services.localFiles.clearCacheDirectory();

    await restartApp('/jobs/new');

    await waitFor(() => expect(countPhotos()).toBe(2));
    expect(services.localFiles.listSavedPaths()).toHaveLength(2);
  });
});
