import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createInMemoryApi } from '@/dev/in-memory-api';
import { enterText, findAndPressButton } from '@/dev/testing/interactions';
import { fillJob, fillSerials, fillVehicle } from '@/dev/testing/new-job-actions';
import { takePhotos } from '@/dev/testing/photo-actions';
import { renderApp } from '@/dev/testing/render-app';

async function openNewJob() {
  const api = createInMemoryApi();
  const app = await renderApp({ api, credentials: api.addUser(), url: '/jobs/new' });
  await screen.findByLabelText('Registration');

  async function submitAndGetBody() {
    await findAndPressButton('Submit');
    await waitFor(() => expect(api.jobs).toHaveLength(1));
    return api.listRequests('POST /jobs')[0]?.body;
  }

  return { ...app, api, submitAndGetBody };
}

afterEach(() => jest.restoreAllMocks());

describe('submitting', () => {
  it('sends the parsed values', async () => {
    const { submitAndGetBody } = await openNewJob();
    await fillJob({ registration: ' Excavator EX-07 ', serials: [' ab–1234 '] });
    await enterText('Notes (optional)', 'Lamp stays on ');

    expect(await submitAndGetBody()).toMatchObject({
      vehicle_registration: 'Excavator EX-07',
      year: 2023,
      odometer_km: 184_200,
      engine_hours: null,
      notes: 'Lamp stays on',
      filters: [{ serial: 'AB-1234', type: 'DPF' }],
    });
  });

  it('sends the Vehicle off road switch', async () => {
    const { submitAndGetBody } = await openNewJob();
    await fillJob();

    fireEvent(screen.getByLabelText('Vehicle off road'), 'valueChange', true);

    expect(await submitAndGetBody()).toMatchObject({ is_vehicle_off_road: true });
  });

  it('shows an error for each missing value', async () => {
    await openNewJob();

    await findAndPressButton('Submit');

    const alerts = await screen.findAllByRole('alert');
    expect(alerts.map((alert) => alert.props.children)).toEqual([
      'Enter the registration or machine number.',
      'Enter the make.',
      'Enter the model.',
      `Enter a year from 1950 to ${new Date().getFullYear() + 1}.`,
      'Enter the odometer reading.',
      'Enter the serial number.',
      'Add at least one photo.',
    ]);
  });

  it('stays on the form when the phone cannot store the job', async () => {
    const { api, services } = await openNewJob();
    await fillJob();
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('Disk full'));

    await findAndPressButton('Submit');

    expect(await screen.findByText(/could not be saved on this phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Make')).toHaveDisplayValue('Tata');
    expect(api.jobs).toEqual([]);
  });
});

describe('vehicle', () => {
  it('collapses to a summary', async () => {
    await openNewJob();
    await fillVehicle();

    await findAndPressButton('Done');

    expect(await screen.findByText('Tata Signa 4825 · 2023 · 1,84,200 km')).toBeOnTheScreen();
  });

  it('stays open while a value is invalid', async () => {
    await openNewJob();
    await fillVehicle();
    await enterText('Odometer', '12,5');

    await findAndPressButton('Done');

    expect(await screen.findByText('Enter a whole number, without decimals.')).toBeOnTheScreen();
  });

  it('requires engine hours for a machine without an odometer', async () => {
    await openNewJob();
    fireEvent(screen.getByLabelText('No odometer'), 'valueChange', true);

    await findAndPressButton('Submit');

    expect(await screen.findByText('Enter the engine hours.')).toBeOnTheScreen();
  });

  it('sends 0 km for a machine without an odometer', async () => {
    const { submitAndGetBody } = await openNewJob();
    await fillJob();
    fireEvent(screen.getByLabelText('No odometer'), 'valueChange', true);
    await enterText('Engine hours', '6,400');

    expect(await submitAndGetBody()).toMatchObject({ odometer_km: 0, engine_hours: 6400 });
  });
});

describe('filters', () => {
  it('sends the chosen type', async () => {
    const { submitAndGetBody } = await openNewJob();
    await fillJob();
    fireEvent.press(screen.getByRole('combobox', { name: 'Filter 1 type' }));
    fireEvent.press(screen.getByRole('radio', { name: 'DOC + DPF' }));

    expect(await submitAndGetBody()).toMatchObject({ filters: [{ type: 'DOC_DPF' }] });
  });

  it('offers no eleventh filter', async () => {
    await openNewJob();

    await fillSerials(Array.from({ length: 10 }, (_, index) => `AB-100${index}`));

    expect(screen.queryByRole('button', { name: 'Add a filter' })).toBeNull();
  });

  it('keeps the other serials when a filter is removed', async () => {
    const { submitAndGetBody } = await openNewJob();
    await fillJob({ serials: ['AB-1001', 'AB-1002', 'AB-1003'] });

    await findAndPressButton('Remove filter 2');

    expect(await submitAndGetBody()).toMatchObject({
      filters: [{ serial: 'AB-1001' }, { serial: 'AB-1003' }],
    });
  });

  it('allows Submit again when the duplicate is removed', async () => {
    await openNewJob();
    await fillSerials(['AB-1234', 'AB-1234']);
    await screen.findByText('Same serial as filter 1.');

    await findAndPressButton('Remove filter 2');

    await waitFor(() => expect(screen.getByRole('button', { name: 'Submit' })).toBeEnabled());
  });
});

describe('draft', () => {
  it('is restored after a restart', async () => {
    const { restartApp, submitAndGetBody } = await openNewJob();
    await fillJob({ serials: ['AB-1001', 'AB-1002'], photoCount: 2 });

    await restartApp('/jobs/new');

    expect(await submitAndGetBody()).toMatchObject({
      vehicle_registration: 'MH 12 RT 2204',
      filters: [{ serial: 'AB-1001' }, { serial: 'AB-1002' }],
      image_ids: [expect.any(String), expect.any(String)],
    });
  });

  it('opens from its card on Jobs', async () => {
    await openNewJob();
    await enterText('Registration', 'KA 51');
    await findAndPressButton('Back');

    await findAndPressButton(/Continue this draft/);

    expect(await screen.findByLabelText('Registration')).toHaveDisplayValue('KA 51');
  });

  it('is removed when everything typed is deleted again', async () => {
    await openNewJob();
    await enterText('Make', 'T');
    await screen.findByText('Draft saved');

    await enterText('Make', '');
    await findAndPressButton('Back');

    expect(await screen.findByText('No jobs yet')).toBeOnTheScreen();
  });

  it('is discarded with its photo files', async () => {
    const { services } = await openNewJob();
    await takePhotos(1);

    await findAndPressButton('Discard draft');
    await findAndPressButton('Discard');

    expect(await screen.findByText('No jobs yet')).toBeOnTheScreen();
    expect(services.localFiles.listSavedPaths()).toEqual([]);
  });

  it('reports a failed save', async () => {
    const { services } = await openNewJob();
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('Disk full'));

    await enterText('Make', 'Tata');

    expect(await screen.findByText(/^Draft not saved/)).toBeOnTheScreen();
  });
});
