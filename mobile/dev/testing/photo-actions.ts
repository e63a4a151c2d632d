import { screen, waitFor } from '@testing-library/react-native';

import type { FakePhotos } from '../fakes/photos';
import { findAndPressButton } from './interactions';
import type { renderApp } from './render-app';

export async function selectPhotoSource(name: 'Take photo' | 'Choose from gallery') {
  await findAndPressButton('Add a photo');
  await findAndPressButton(name);
}

/** Add `photoCount` photos to the open form, and resolve when the form can be sent. */
export async function takePhotos(photoCount: number) {
  const initialCount = screen.queryAllByLabelText(/^View or remove photo/).length;
  for (let number = initialCount + 1; number <= initialCount + photoCount; number += 1) {
    await selectPhotoSource('Take photo');
    await screen.findByLabelText(`View or remove photo ${number}`);
  }
  await waitFor(() => expect(screen.queryByRole('button', { busy: true })).toBeNull());
}

/** Open the camera as when Android then ends the app: the photo arrives only after a restart. */
export async function openCameraWithoutResult({ photos }: { photos: FakePhotos }) {
  const selectSpy = jest.spyOn(photos, 'selectPhotos');
  photos.interruptNextSelection();
  await selectPhotoSource('Take photo');
  await waitFor(() => expect(selectSpy).toHaveBeenCalled());
}

export async function endAppInCamera(app: Awaited<ReturnType<typeof renderApp>>) {
  await openCameraWithoutResult(app.services);
  await app.restartApp();
}
