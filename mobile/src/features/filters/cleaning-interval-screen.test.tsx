import { screen } from '@testing-library/react-native';

import { createInMemoryApi } from '@/dev/in-memory-api';
import { fillFields, pressButton } from '@/dev/testing/interactions';
import { renderApp } from '@/dev/testing/render-app';

async function saveInterval(textByLabel) {
  const api = createInMemoryApi();
  api.stubResponse('GET /cleaning-interval', () => ({ interval_km: 50_000, interval_hours: 4500 }));
  api.stubResponse('PATCH /cleaning-interval', ({ body }) => body);
  await renderApp({ api, credentials: api.addUser(), url: '/cleaning-interval' });
  await screen.findByLabelText('Distance');
  fillFields(textByLabel);
  pressButton('Save');
  return api;
}

it.each([
  [
    'saves a grouped number',
    { Distance: '1,20,000' },
    { interval_km: 120_000, interval_hours: 4500 },
  ],
  [
    'clears an emptied field',
    { 'Engine hours': ' ' },
    { interval_km: 50_000, interval_hours: null },
  ],
])('%s', async (_, textByLabel, expectedBody) => {
  const api = await saveInterval(textByLabel);

  await screen.findByText('Cleaning interval saved');
  expect(api.listRequests('PATCH /cleaning-interval')[0].body).toEqual(expectedBody);
});

it('names the limits when the interval is zero', async () => {
  await saveInterval({ Distance: '0' });

  expect(await screen.findByText('Enter a whole number from 1 to 10,00,000.')).toBeOnTheScreen();
});
