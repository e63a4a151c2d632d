import { createJobScenario, readFixture } from '@sootline/test-support';
import { screen, waitFor } from '@testing-library/react-native';

import { findAndPressButton } from '@/dev/testing/interactions';
import { renderApp } from '@/dev/testing/render-app';

async function openDeliveredJob() {
  const { oem, job } = await createJobScenario('Delivered');
  const { services } = await renderApp({ credentials: oem.credentials, url: `/jobs/${job.id}` });
  return { job, services };
}

describe('acceptance check 9: a Delivered job', () => {
  it('saves the PDF and opens the share sheet on Download Report', async () => {
    const { services } = await openDeliveredJob();

    await findAndPressButton(/Download Report/);

    await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
    const savedBytes = services.documents.contentByUri.get(services.sharing.sharedFiles[0]!.uri);
    expect(savedBytes).toEqual(new Uint8Array(await readFixture('report.pdf').arrayBuffer()));
  });

  it('shows the after images on View After Images', async () => {
    const { job } = await openDeliveredJob();

    await findAndPressButton(/View After Images/);

    expect(await screen.findByLabelText('After photo 1 of 2')).toBeVisible();
    expect(screen.getByRole('heading', { name: job.filters[0]!.serial })).toBeVisible();
  });
});
