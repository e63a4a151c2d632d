import type { JobFilter } from '@sootline/api-client';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { takePhoto } from './job-screens';

/** Open QC Entry from the checklist of Staff Job Detail. */
export async function openFilter({ serial }: Pick<JobFilter, 'serial'>) {
  fireEvent.press(await screen.findByRole('button', { name: new RegExp(`^${serial}`) }));
  await screen.findByLabelText('Weight before');
}

/** Take the filter's first after photo. */
export async function addAfterPhoto() {
  await takePhoto();
  await waitFor(() => expect(screen.getByRole('button', { name: 'Save QC' })).toBeEnabled());
}

/** Wait until the checklist shows again, with no queued write. */
export async function waitUntilSent() {
  await screen.findByText('Before delivery');
  await waitFor(() => expect(screen.queryByText(/^Waiting to send/)).not.toBeOnTheScreen());
}
