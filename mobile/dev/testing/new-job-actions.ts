import { screen } from '@testing-library/react-native';

import { enterText, findAndPressButton } from './interactions';
import { takePhotos } from './photo-actions';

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
