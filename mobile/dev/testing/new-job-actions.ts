import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { renderApp } from './render-app';

export async function findAndPressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function fillVehicle(registration = 'MH 12 RT 2204') {
  await enterText('Registration', registration);
  await enterText('Make', 'Tata');
  await enterText('Model', 'Signa 4825');
  await enterText('Year', '2023');
  await enterText('Odometer', '1,84,200');
}

export async function fillSerials(serials: string[]) {
  for (const [index, serial] of serials.entries()) {
    if (index > 0) await findAndPressButton('Add a filter');
    await enterText(`Filter ${index + 1} serial`, serial);
  }
}

export async function selectPhotoSource(name: 'Take photo' | 'Choose from gallery') {
  await findAndPressButton('Add a photo');
  await findAndPressButton(name);
}

export async function takePhotos(photoCount: number) {
  const initialCount = screen.queryAllByLabelText(/^View or remove photo/).length;
  for (let number = initialCount + 1; number <= initialCount + photoCount; number += 1) {
    await selectPhotoSource('Take photo');
    await screen.findByLabelText(`View or remove photo ${number}`);
  }
}

/** Open the camera, and restart the app before the photo is returned, as Android can. */
export async function endAppInCamera(app: Awaited<ReturnType<typeof renderApp>>) {
  const selectSpy = jest.spyOn(app.services.photos, 'selectPhotos');
  app.services.photos.interruptNextSelection();
  await selectPhotoSource('Take photo');
  await waitFor(() => expect(selectSpy).toHaveBeenCalled());
  await app.restartApp();
}

interface JobInput {
  registration?: string;
  serials?: string[];
  photoCount?: number;
}

export async function fillJob({
  registration,
  serials = ['AB-1234'],
  photoCount = 1,
}: JobInput = {}) {
  await fillVehicle(registration);
  await fillSerials(serials);
  await takePhotos(photoCount);
}

/** From the Jobs list: fill in New Job, submit it, and wait for the list again. */
export async function submitNewJob(input?: JobInput) {
  await findAndPressButton('New Job');
  await fillJob(input);
  await findAndPressButton('Submit');
  await screen.findByText(/^Job saved/);
}
