import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { createInMemoryApi } from '@/dev/in-memory-api';
import { createFakeServices } from '@/dev/testing/fake-services';
import { enterText, findAndPressButton } from '@/dev/testing/interactions';
import {
  createNetworkFaults,
  isSubmission,
  isUpload,
  matchUploadOfPhoto,
} from '@/dev/testing/network-faults';
import { submitNewJob } from '@/dev/testing/new-job-actions';
import { takePhotos } from '@/dev/testing/photo-actions';
import { renderApp } from '@/dev/testing/render-app';

async function openJobs() {
  const api = createInMemoryApi();
  const faults = createNetworkFaults(api.adapter);
  const services = createFakeServices(faults);
  return { api, faults, ...(await renderApp({ services, credentials: api.addUser() })) };
}

const findTicketNumber = () => screen.findByText(/^DPF-\d{4}-\d{6}$/);

it('shows the progress of the photo that is being sent', async () => {
  const api = createInMemoryApi();
  const services = createFakeServices({
    adapter: (config) => {
      if (!isUpload(config)) return api.adapter(config);
      config.onUploadProgress?.({
        loaded: 45,
        total: 100,
        progress: 0.45,
        bytes: 45,
        lengthComputable: true,
      });
      return new Promise(() => {});
    },
  });
  await renderApp({ services, credentials: api.addUser() });

  await submitNewJob();

  expect(await screen.findByText('45%')).toBeOnTheScreen();
});

it('retries the one photo of three that failed, and uploads no other again', async () => {
  const { api, faults } = await openJobs();
  faults.droppedRequests = matchUploadOfPhoto(2);
  await submitNewJob({ photoCount: 3 });
  const retryLabel = 'Retry photo 2';
  await screen.findByLabelText(retryLabel);

  await findAndPressButton(retryLabel);
  faults.droppedRequests = null;

  await findTicketNumber();
  expect(api.listRequests('POST /jobs/:id/images')).toHaveLength(3);
  expect(api.jobs.map((job) => job.images.length)).toEqual([3]);
});

it('sends again when the app returns to the foreground', async () => {
  const { api, faults } = await openJobs();
  faults.droppedRequests = isSubmission;
  await submitNewJob();
  await screen.findByText(/Sending stopped/);
  faults.droppedRequests = null;

  await act(async () => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });

  expect(api.jobs).toHaveLength(1);
});

it('sends queued photos at launch after the system cleared the cache directory', async () => {
  const { api, services, restartApp } = await openJobs();
  act(() => services.network.setOnline(false));
  await submitNewJob({ photoCount: 2 });
  services.localFiles.clearCacheDirectory();

  await restartApp();
  act(() => services.network.setOnline(true));

  await findTicketNumber();
  expect(api.jobs.map((job) => job.images.length)).toEqual([2]);
});

it('lists a job that arrived just before the signal was lost', async () => {
  const { api, faults } = await openJobs();
  await screen.findByText('No jobs yet');
  faults.droppedRequests = () => api.jobs.length > 0;

  await submitNewJob();

  expect(await findTicketNumber()).toBeOnTheScreen();
});

describe('a refused job', () => {
  async function editRefusedJob(
    route: 'POST /jobs' | 'POST /jobs/:id/images',
    code: string,
    attr: string,
  ) {
    const app = await openJobs();
    const removeStub = app.api.stubError(route, 400, code, attr);
    await submitNewJob();
    await screen.findByText('This job could not be sent');
    removeStub();
    await findAndPressButton('Edit job MH 12 RT 2204');
    await screen.findByRole('button', { name: 'Submit' });
    return app;
  }

  it('returns to the form with the reason under its field', async () => {
    await editRefusedJob('POST /jobs', 'max_length', 'make');

    expect(screen.getByLabelText('Make')).toHaveDisplayValue('Tata');
    expect(screen.getByLabelText('Make')).toHaveProp(
      'accessibilityHint',
      'This is too long. Shorten it and try again.',
    );
  });

  it('arrives once after it is corrected', async () => {
    const { api } = await editRefusedJob('POST /jobs', 'max_length', 'make');

    await enterText('Make', 'Eicher');
    await findAndPressButton('Submit');

    await findTicketNumber();
    expect(api.jobs.map((job) => job.make)).toEqual(['Eicher']);
  });

  it('marks the photo that the server refused, and no other', async () => {
    await editRefusedJob('POST /jobs/:id/images', 'invalid_image', 'file');

    await takePhotos(1);

    expect(screen.getByLabelText('View or remove photo 1')).toHaveAccessibilityValue({
      text: 'Not sent',
    });
    expect(screen.getAllByText('Not sent')).toHaveLength(1);
  });
});

describe('editing a job whose response was lost', () => {
  async function loseResponse() {
    const app = await openJobs();
    app.faults.droppedResponses = isSubmission;
    await submitNewJob();
    await screen.findByText(/Sending stopped/);
    return app;
  }

  it('shows the submitted job instead of the form', async () => {
    const { api } = await loseResponse();

    await findAndPressButton('Edit job MH 12 RT 2204');

    await screen.findByText(/has already arrived/);
    await findTicketNumber();
    expect(api.jobs).toHaveLength(1);
  });

  it('is declined offline, and the job stays queued', async () => {
    const { services } = await loseResponse();
    act(() => services.network.setOnline(false));

    await findAndPressButton('Edit job MH 12 RT 2204');

    await screen.findByText(/may already have arrived/);
    expect(screen.getByText('Queued')).toBeOnTheScreen();
  });
});

it('leaves an unfinished draft alone when a queued job is edited', async () => {
  const { services } = await openJobs();
  act(() => services.network.setOnline(false));
  await submitNewJob();
  await findAndPressButton('New Job');
  await enterText('Registration', 'KA 51');
  await findAndPressButton('Back');
  await findAndPressButton('Edit job MH 12 RT 2204');
  await findAndPressButton('Back');

  await findAndPressButton('New Job');

  await waitFor(() => expect(screen.getByLabelText('Registration')).toHaveDisplayValue('KA 51'));
});
