import { screen } from '@testing-library/react-native';

import { createInMemoryApi } from '@/dev/in-memory-api';
import { pressButton } from '@/dev/testing/interactions';
import { takePhotos } from '@/dev/testing/photo-actions';
import { renderApp } from '@/dev/testing/render-app';

async function openSecondOfTwoPhotos() {
  const api = createInMemoryApi();
  await renderApp({ api, credentials: api.addUser(), url: '/jobs/new' });
  await takePhotos(2);
  pressButton('View or remove photo 2');
}

it('opens at the photo that was tapped', async () => {
  await openSecondOfTwoPhotos();

  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
});

it('pages through the form’s photos', async () => {
  await openSecondOfTwoPhotos();

  pressButton('Previous photo');

  expect(screen.getByRole('heading', { name: 'Photo 1' })).toBeOnTheScreen();
});

it('closes when its photo is removed', async () => {
  await openSecondOfTwoPhotos();

  pressButton('Remove photo');

  expect(screen.queryByTestId('photo-pager')).toBeNull();
});
