import type { LoginRequest } from '@sootline/api-client';
import { createApprovedOem, createJobScenario, createUniqueSerial } from '@sootline/test-support';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fillFields, findAndPressButton, pressButton } from '@/dev/testing/interactions';
import { renderApp } from '@/dev/testing/render-app';

const repeatSerial = createUniqueSerial();
const newSerial = createUniqueSerial();
let credentials: LoginRequest;

beforeAll(async () => {
  const { oem, centre, technician } = await createJobScenario('Closed', {
    serials: [repeatSerial],
    submission: { odometer_km: 120_000 },
  });
  await createJobScenario('Delivered', {
    oem,
    staffedCentre: { centre, technician },
    serials: [repeatSerial, newSerial],
    submission: { odometer_km: 180_000 },
  });
  credentials = oem.credentials;
});

test('a filter with two cleanings is due after its own interval', async () => {
  await renderApp({ credentials, url: '/filters' });

  fireEvent.press(await screen.findByText(repeatSerial));

  expect(await screen.findByText('Next cleaning due near 2,40,000 km')).toBeOnTheScreen();
});

test("the organisation's interval gives a new filter its first estimate", async () => {
  await renderApp({ credentials, url: `/filters/${newSerial}` });
  await findAndPressButton('Set a cleaning interval');
  await screen.findByLabelText('Distance');

  fillFields({ Distance: '80,000' });
  pressButton('Save');

  expect(await screen.findByText('Next cleaning due near 2,60,000 km')).toBeOnTheScreen();
});

test('another organisation sees no history of the serial', async () => {
  const otherOem = await createApprovedOem();

  await renderApp({ credentials: otherOem.credentials, url: `/filters/${repeatSerial}` });

  expect(await screen.findByText('No history yet')).toBeOnTheScreen();
});

test('an OEM shares its history as CSV', async () => {
  const { services } = await renderApp({ credentials, url: '/export-history' });

  fireEvent.press(screen.getByRole('radio', { name: 'CSV' }));
  pressButton('Export');
  await screen.findByText(/^3 rows/);
  pressButton('Share');

  await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
  const [{ name, uri }] = services.sharing.sharedFiles;
  expect(name).toMatch(/^[\w-]+\.csv$/);
  expect(Buffer.from(services.documents.contentByUri.get(uri)).toString()).toContain(newSerial);
});
