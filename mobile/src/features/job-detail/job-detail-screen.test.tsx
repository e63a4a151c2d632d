import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildJobDetail,
  buildJobFilter,
  buildJobImage,
  buildStageEvent,
  createInMemoryApi,
} from '@/dev/in-memory-api';
import { pressButton } from '@/dev/testing/interactions';
import {
  buildCentreJob,
  buildDeliveredJob,
  buildPassedFilter,
  renderJob,
} from '@/dev/testing/job-screens';

describe('in progress', () => {
  it('says who acts next on a submitted job', async () => {
    await renderJob('oem', buildJobDetail());

    expect(await screen.findByText(/A Sootline admin reviews the job next/)).toBeVisible();
  });

  it('shows the actor and the note of each timeline step', async () => {
    const event = buildStageEvent({
      action: 'advance',
      to_status: 'Logistics',
      actor_name: 'Imran Shaikh',
      note: 'Docket 88410273',
    });
    await renderJob('oem', buildCentreJob({ status: 'Logistics', events: [event] }));

    expect(
      await screen.findByLabelText(
        /^Logistics, Current stage, .+ · Imran Shaikh, Docket 88410273$/,
      ),
    ).toBeVisible();
  });

  it('calls the centre', async () => {
    const { services } = await renderJob('oem', buildCentreJob({ status: 'Accepted' }));

    fireEvent.press(await screen.findByRole('button', { name: 'Call Chakan Service Centre' }));

    expect(services.linking.openUrl).toHaveBeenCalledWith('tel:+912026123456');
  });

  it('opens the comments from the button that counts them', async () => {
    await renderJob('oem', buildCentreJob({ status: 'Accepted', comment_count: 3 }));

    fireEvent.press(await screen.findByRole('button', { name: 'Comments, 3' }));

    expect(await screen.findByRole('heading', { name: 'Comments' })).toBeVisible();
  });

  it('counts only the unread comments while there are some', async () => {
    const api = createInMemoryApi();
    const job = buildCentreJob({ status: 'Accepted', comment_count: 3 });
    api.stubResponse('GET /notifications/comment-counts', () => ({
      unread_by_job_id: { [job.id]: 2 },
    }));

    await renderJob('oem', job, { api });

    expect(await screen.findByRole('button', { name: 'Comments, 2 unread' })).toBeVisible();
  });

  it('says when the promised date has passed', async () => {
    await renderJob(
      'oem',
      buildCentreJob({ status: 'Processing', promised_date: '2024-03-07', is_overdue: true }),
    );

    expect(await screen.findByText(/^Expected by Thu, 7 Mar · \d+ days overdue$/)).toBeVisible();
  });

  it.each([
    ['Submitted', 'Edit job'],
    ['Rejected', 'Edit and resubmit'],
  ] as const)('opens the form of a %s job on "%s"', async (status, label) => {
    await renderJob('oem', buildJobDetail({ status, can_edit: true }));

    fireEvent.press(await screen.findByRole('button', { name: label }));

    expect(await screen.findByLabelText('Filter 1 serial')).toBeVisible();
  });

  it('shows no odometer for a machine that has only engine hours', async () => {
    await renderJob('oem', buildJobDetail({ odometer_km: 0, engine_hours: 12_480 }));

    expect(await screen.findByText('12,480')).toBeVisible();
    expect(screen.queryByText('Odometer')).toBeNull();
  });

  it('warns about a serial that is in another open job', async () => {
    const filter = buildJobFilter({ other_open_job: { ticket_number: null, centre_name: null } });
    await renderJob('oem', buildJobDetail({ filters: [filter] }));

    expect(await screen.findByText(/Also in another open job/)).toBeVisible();
  });
});

describe('loading', () => {
  it('loads the job on Retry after a failure', async () => {
    const api = createInMemoryApi();
    const removeStub = api.stubError('GET /jobs/:id', 500, 'error');
    await renderJob('oem', buildJobDetail(), { api });
    await screen.findByText('Could not load this job');

    removeStub();
    pressButton('Retry');

    expect(await screen.findByText('Waiting for approval')).toBeVisible();
  });

  it('keeps the job when a refresh fails', async () => {
    const { api, services } = await renderJob('oem', buildJobDetail());
    await screen.findByText('Waiting for approval');

    api.stubError('GET /jobs/:id', 500, 'error');
    services.network.setOnline(false);
    services.network.setOnline(true);

    expect(await screen.findByText('Could not refresh this job')).toBeVisible();
    expect(screen.getByText('Waiting for approval')).toBeVisible();
  });
});

describe('delivered', () => {
  it('shows the reduction and the removed mass of a filter', async () => {
    await renderJob('oem', buildDeliveredJob({ filters: [buildPassedFilter()] }));

    expect(await screen.findByText('−77%')).toBeVisible();
    expect(screen.getByText('18.4 to 4.2 kPa')).toBeVisible();
    expect(screen.getByText('310 g')).toBeVisible();
  });

  it('counts the failed filters in the headline', async () => {
    const failedFilter = buildPassedFilter({ qc_pass: false, failure_reason: 'cracked' });
    await renderJob('oem', buildDeliveredJob({ filters: [buildPassedFilter(), failedFilter] }));

    expect(await screen.findByText('1 of 2 filters failed')).toBeVisible();
  });

  it('lists a failed filter before a passed one', async () => {
    const failedFilter = buildPassedFilter({ qc_pass: false, failure_reason: 'cracked' });
    await renderJob('oem', buildDeliveredJob({ filters: [buildPassedFilter(), failedFilter] }));

    const verdicts = await screen.findAllByText(/^(Passed|Failed)$/);

    expect(verdicts[0]).toHaveTextContent('Failed');
  });

  it('shows no reduction for a filter that was not cleaned', async () => {
    const filter = buildPassedFilter({
      qc_pass: false,
      is_not_cleaned: true,
      failure_reason: 'melted',
    });
    await renderJob('oem', buildDeliveredJob({ filters: [filter] }));

    expect(await screen.findByText('Not cleaned')).toBeVisible();
    expect(screen.queryByText(/%/)).toBeNull();
  });

  it('labels no intake photo as the before photo of one of several filters', async () => {
    await renderJob('oem', buildDeliveredJob());

    await screen.findByText('Both filters passed');
    expect(screen.queryByText('Before')).toBeNull();
  });

  it('shows the intake photo that is tied to a filter as its before photo', async () => {
    const [tiedFilter, otherFilter] = [buildPassedFilter(), buildPassedFilter()];
    const images = [buildJobImage({ filter_id: tiedFilter.id })];
    await renderJob('oem', buildDeliveredJob({ filters: [tiedFilter, otherFilter], images }));

    expect(await screen.findByLabelText(/^Before photo of/)).toHaveAccessibleName(
      `Before photo of ${tiedFilter.serial}`,
    );
  });

  it('shows the cleaning method and the earlier rounds of a filter', async () => {
    const firstRound = buildPassedFilter({ qc_pass: false, failure_reason: 'still_restricted' });
    const filter = buildPassedFilter({
      round_number: 2,
      cleaning_method: 'thermal',
      earlier_rounds: [firstRound],
    });
    await renderJob('oem', buildDeliveredJob({ filters: [filter] }));

    expect(await screen.findByText('Round 2 · Thermal cleaning')).toBeVisible();
    expect(screen.getByText('Round 1 · Failed')).toBeVisible();
  });

  it('shows the reduction after a rework from the pressure on arrival', async () => {
    const filter = buildPassedFilter({ round_number: 2, back_pressure_before_kpa: '9.100' });

    await renderJob('oem', buildDeliveredJob({ filters: [filter] }));

    expect(await screen.findByText('18.4 to 4.2 kPa')).toBeVisible();
  });

  it.each(['Closed', 'Cancelled'] as const)('starts a new job from a %s one', async (status) => {
    const job = buildDeliveredJob({ status, allowed_actions: [] });
    await renderJob('oem', job);

    fireEvent.press(await screen.findByRole('button', { name: 'Send again' }));

    expect(await screen.findByLabelText('Filter 1 serial')).toHaveDisplayValue(
      job.filters[0]!.serial,
    );
  });

  it('sends nothing when closing is not confirmed', async () => {
    const { api } = await renderJob('oem', buildDeliveredJob());
    fireEvent.press(await screen.findByRole('button', { name: 'Close Ticket' }));

    pressButton('Cancel');

    await waitFor(() => expect(screen.queryByText('Close this ticket?')).toBeNull());
    expect(api.listRequests('POST /jobs/:id/close')).toEqual([]);
  });

  it('reports a failed report download', async () => {
    const { services } = await renderJob('oem', buildDeliveredJob());
    const downloadButton = await screen.findByRole('button', { name: /Download Report/ });
    services.network.setOnline(false);

    fireEvent.press(downloadButton);

    await waitFor(() => expect(services.haptics.notifyError).toHaveBeenCalled());
    expect(services.sharing.sharedFiles).toEqual([]);
  });
});
