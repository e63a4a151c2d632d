import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildJobDetail, createInMemoryApi } from '@/dev/in-memory-api';
import { findAndPressButton } from '@/dev/testing/interactions';
import { renderApp } from '@/dev/testing/render-app';

async function openApp(url: string) {
  const api = createInMemoryApi();
  api.jobs.push(buildJobDetail());
  return renderApp({ api, credentials: api.addUser(), url });
}

describe('scanning a photo', () => {
  async function scanPhoto(sourceName = 'Take photo') {
    await findAndPressButton('Scan serial of filter 1');
    await findAndPressButton(sourceName);
  }

  it('fills the field with the candidate that the user picks', async () => {
    const { services } = await openApp('/jobs/new');
    services.scanner.textLines = ['P/N 5295604', 'S/N: AB12345'];
    await scanPhoto('Choose from gallery');

    await findAndPressButton('5295604');

    expect(await screen.findByDisplayValue('5295604')).toBeOnTheScreen();
  });

  it('ranks a barcode above unlabelled text', async () => {
    const { services } = await openApp('/jobs/new');
    services.scanner.barcodes = ['DPF-48213'];
    services.scanner.textLines = ['5295604'];

    await scanPhoto();

    expect(await screen.findByRole('button', { name: /Best match/ })).toHaveTextContent(/48213/);
  });

  it('reads the text when the barcode reader fails', async () => {
    const { services } = await openApp('/jobs/new');
    services.scanner.readBarcodes = () => Promise.reject(new Error('ML Kit is unavailable.'));
    services.scanner.textLines = ['S/N: AB12345'];

    await scanPhoto();

    expect(await screen.findByText('AB12345')).toBeOnTheScreen();
  });

  it('says so when the photo shows no serial', async () => {
    const { services } = await openApp('/jobs/new');
    services.scanner.textLines = ['CAUTION HOT'];

    await scanPhoto();

    expect(await screen.findByText('No serial found')).toBeOnTheScreen();
  });

  it('explains a denied gallery permission', async () => {
    const { services } = await openApp('/jobs/new');
    services.photos.deniedSources = ['gallery'];

    await scanPhoto('Choose from gallery');

    expect(await screen.findByText('Photo access is off')).toBeOnTheScreen();
  });

  it('does not recover an interrupted scan as a job photo', async () => {
    const { services, restartApp } = await openApp('/jobs/new');
    await findAndPressButton('Add a photo');
    await findAndPressButton('Take photo');
    await screen.findByLabelText('View or remove photo 1');
    services.photos.interruptNextSelection();
    await scanPhoto();
    await screen.findByRole('button', { name: 'Take photo', busy: true });

    await restartApp('/jobs/new');

    expect(await screen.findAllByLabelText(/^View or remove photo/)).toHaveLength(1);
  });
});

describe('scanning live', () => {
  async function openCamera() {
    await openApp('/');
    await findAndPressButton('Scan a barcode');
    return screen.findByTestId('barcode-camera');
  }

  it('searches for the serial in the barcode', async () => {
    fireEvent(await openCamera(), 'scan', '[)>\u001e06\u001dP5295604\u001dSAB12345\u001e\u0004');

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('AB12345');
    expect(screen.queryByTestId('barcode-camera')).toBeNull();
  });

  it('stays open for a barcode without a serial', async () => {
    fireEvent(await openCamera(), 'scan', 'CAUTION HOT');

    expect(screen.getByText(/holds no serial/)).toBeOnTheScreen();
  });

  it('switches the torch on', async () => {
    await openCamera();

    await findAndPressButton('Turn torch on');

    expect(screen.getByLabelText('Torch is on')).toBeOnTheScreen();
  });

  it('reports a camera that does not start', async () => {
    fireEvent(await openCamera(), 'error');

    expect(screen.getByText('The camera did not open')).toBeOnTheScreen();
  });

  it('restarts a failed camera on Retry', async () => {
    fireEvent(await openCamera(), 'error');

    await findAndPressButton('Retry');

    expect(screen.getByTestId('barcode-camera')).toBeOnTheScreen();
  });

  it('links to the settings when the permission is denied', async () => {
    const { services } = await openApp('/');
    services.photos.deniedSources = ['camera'];
    await findAndPressButton('Scan a barcode');

    await findAndPressButton('Open Settings');

    expect(services.linking.openSettings).toHaveBeenCalled();
  });

  it('starts the camera on return from the settings with the permission granted', async () => {
    const { services } = await openApp('/');
    services.photos.deniedSources = ['camera'];
    await findAndPressButton('Scan a barcode');
    await findAndPressButton('Open Settings');
    act(() => focusManager.setFocused(false));

    services.photos.deniedSources = [];
    act(() => focusManager.setFocused(true));

    expect(await screen.findByTestId('barcode-camera')).toBeOnTheScreen();
  });
});
