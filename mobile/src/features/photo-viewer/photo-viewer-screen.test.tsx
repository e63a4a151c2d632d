import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { pressButton } from '@/dev/testing/interactions';
import { buildDeliveredJob, renderJob } from '@/dev/testing/job-screens';

async function openFirstAfterImage() {
  const job = buildDeliveredJob();
  const afterImages = job.images.filter(({ kind }) => kind === 'after');
  const { services } = await renderJob('oem', job, {
    path: `/photos?imageId=${afterImages[0]!.id}`,
  });
  await screen.findByText('1 of 2');
  return { job, afterImages, services };
}

function failFirstPhoto() {
  fireEvent(screen.getByLabelText('After photo 1 of 2'), 'error', {
    nativeEvent: { error: 'Timeout' },
  });
}

it('names the filter of the photo that a swipe brings in', async () => {
  const { job } = await openFirstAfterImage();
  const size = Dimensions.get('window');

  fireEvent.scroll(screen.getByTestId('photo-pager'), {
    nativeEvent: {
      contentOffset: { x: size.width, y: 0 },
      contentSize: { width: size.width * 2, height: size.height },
      layoutMeasurement: size,
    },
  });

  expect(screen.getByText(job.filters[1]!.serial)).toBeVisible();
});

it('saves the photo that is on screen', async () => {
  const { afterImages, services } = await openFirstAfterImage();
  pressButton('Next photo');

  pressButton('Save to device');

  await screen.findByText(/^Saved DPF-.*-after-2\.jpg$/);
  const [file] = services.sharing.savedFiles;
  expect(services.documents.contentByUri.get(file!.uri)).toBe(afterImages[1]!.url);
});

it('shares the photo as a JPEG', async () => {
  const { services } = await openFirstAfterImage();

  pressButton('Share');

  await waitFor(() =>
    expect(services.sharing.sharedFiles).toMatchObject([{ mimeType: 'image/jpeg' }]),
  );
});

it('offers Retry when the photo does not load', async () => {
  await openFirstAfterImage();

  failFirstPhoto();

  expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
});

it('shows the offline banner', async () => {
  const { services } = await openFirstAfterImage();

  act(() => services.network.setOnline(false));

  expect(screen.getByText('You are offline')).toBeVisible();
});

it('loads a photo that failed offline when the connection returns', async () => {
  const { services } = await openFirstAfterImage();
  act(() => services.network.setOnline(false));
  failFirstPhoto();
  await screen.findByText(/not on your phone yet/);

  act(() => services.network.setOnline(true));

  expect(screen.getByLabelText('After photo 1 of 2')).toBeVisible();
});

it('says so when the photo is not in the job', async () => {
  await renderJob('oem', buildDeliveredJob(), { path: '/photos?imageId=unknown' });

  expect(await screen.findByText('This photo is not available')).toBeVisible();
});
