import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildMe, buildStaffMe, createInMemoryApi } from '@/dev/in-memory-api';
import { pressButton } from '@/dev/testing/interactions';
import { renderApp } from '@/dev/testing/render-app';
import { buildFilterRecord, buildNextCleaning } from '@/dev/testing/sample-filters';

const OVERDUE_FILTER = buildFilterRecord({
  serial: 'CD-5678',
  next_cleaning: buildNextCleaning({ due_date: '2020-01-01', is_due_soon: true }),
});

async function openFilters(user = buildMe()) {
  const api = createInMemoryApi();
  api.stubResponse('GET /filters', ({ query }) => {
    const rows = query.is_due_soon ? [OVERDUE_FILTER] : [buildFilterRecord(), OVERDUE_FILTER];
    return {
      results: rows.filter(({ serial }) => serial.includes(query.search ?? '')),
      next: null,
    };
  });
  const app = await renderApp({ api, credentials: api.addUser(user), url: '/filters' });
  await screen.findByText('AB-1234');
  return app;
}

it('lists only the due filters under Due soon', async () => {
  await openFilters();

  fireEvent.press(screen.getByRole('tab', { name: 'Due soon' }));

  expect(await screen.findByText('Overdue')).toBeOnTheScreen();
  expect(screen.queryByText('AB-1234')).toBeNull();
});

it('finds a scanned serial that is not under the selected tab', async () => {
  await openFilters();
  fireEvent.press(screen.getByRole('tab', { name: 'Due soon' }));

  pressButton('Scan a barcode');
  fireEvent(await screen.findByTestId('barcode-camera'), 'scan', 'AB-1234');

  expect(await screen.findByText('AB-1234')).toBeOnTheScreen();
});

describe('an offline search', () => {
  async function searchOffline(text: string) {
    const { services } = await openFilters();
    await act(async () => services.network.setOnline(false));
    fireEvent.changeText(screen.getByRole('searchbox'), text);
    await screen.findByText(/saved on this phone/);
  }

  it('finds a cached filter by its serial', async () => {
    await searchOffline('cd56');

    expect(screen.getByText('CD-5678')).toBeOnTheScreen();
    expect(screen.queryByText('AB-1234')).toBeNull();
  });

  it('says that it covered cached filters only when nothing matches', async () => {
    await searchOffline('ZZ 99');

    expect(screen.getByText(/Connect to search all filters/)).toBeOnTheScreen();
  });
});

it('offers staff neither the export nor the interval', async () => {
  await openFilters(buildStaffMe());

  expect(screen.queryByRole('button', { name: /Export history|Cleaning interval/ })).toBeNull();
});
