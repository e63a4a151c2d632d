import type { JobDetail } from '@sootline/api-client';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildJobFilter, buildJobReport, buildStageEvent } from '@/dev/in-memory-api';
import { fillFields, pressButton } from '@/dev/testing/interactions';
import { buildCentreJob, buildPassedFilter, renderJob } from '@/dev/testing/job-screens';
import { openCameraWithoutResult } from '@/dev/testing/photo-actions';
import { openFilter } from '@/dev/testing/qc-actions';

async function openJob(overrides: Partial<JobDetail>) {
  const job = buildCentreJob(overrides);
  const app = await renderJob('staff', job);
  await screen.findByText('Timeline');
  return { ...app, job };
}

describe('an incoming job', () => {
  const incoming: Partial<JobDetail> = {
    status: 'CentreSelected',
    allowed_actions: ['accept', 'transfer', 'reject'],
  };

  it('offers the first stage after Accept', async () => {
    await openJob(incoming);

    pressButton('Accept');

    expect(await screen.findByRole('button', { name: 'Advance to Logistics' })).toBeEnabled();
  });

  it('is accepted with the suggested date', async () => {
    const { api } = await openJob({ ...incoming, suggested_promised_date: '2027-01-14' });

    pressButton('Accept');

    await screen.findByText('Job accepted');
    expect(api.listRequests('POST /jobs/:id/accept')[0]?.body).toMatchObject({
      promised_date: '2027-01-14',
    });
  });

  it('is rejected with a reason, and the screen closes', async () => {
    const { api, job } = await openJob(incoming);
    api.stubResponse('POST /jobs/:id/reject', () => ({
      ...job,
      status: 'Approved',
      allowed_actions: [],
    }));
    pressButton('Reject');
    fillFields({ Reason: 'We do not clean SCRs.' });

    pressButton('Reject Job');

    await waitFor(() => expect(screen.queryByText('Timeline')).toBeNull());
    expect(api.listRequests('POST /jobs/:id/reject')[0]?.body).toEqual({
      from_status: 'CentreSelected',
      reason: 'We do not clean SCRs.',
    });
  });

  it('is evicted when a colleague has transferred it', async () => {
    const { api } = await openJob(incoming);
    api.jobs.length = 0;

    pressButton('Accept');

    expect(await screen.findByText('This job is not available')).toBeVisible();
  });

  it('leads back to the Queue once it is unavailable', async () => {
    const { api } = await openJob(incoming);
    api.jobs.length = 0;
    pressButton('Accept');

    fireEvent.press(await screen.findByRole('button', { name: 'Back to jobs' }));

    expect(await screen.findByRole('tab', { name: /^Incoming/ })).toBeVisible();
  });

  it('has no transfer target when only its own centre takes jobs', async () => {
    await openJob(incoming);

    pressButton('Transfer');

    expect(await screen.findByText('No other centre is taking jobs')).toBeVisible();
  });
});

describe('advancing', () => {
  const accepted: Partial<JobDetail> = {
    status: 'Accepted',
    allowed_actions: ['advance'],
    next_status: 'Logistics',
  };

  it('sends both statuses and the note', async () => {
    const { api } = await openJob(accepted);
    pressButton('Advance to Logistics');
    fillFields({ 'Note (optional)': 'Docket 88410273' });

    pressButton('Advance Stage');

    await screen.findByRole('button', { name: 'Advance to Processing' });
    expect(api.listRequests('POST /jobs/:id/advance').map(({ body }) => body)).toMatchObject([
      { from_status: 'Accepted', to_status: 'Logistics', note: 'Docket 88410273' },
    ]);
  });

  it('refuses an e-way bill number that does not have 12 digits', async () => {
    const { api } = await openJob(accepted);
    pressButton('Advance to Logistics');
    fillFields({ 'E-way bill number': '1234 5678' });

    pressButton('Advance Stage');

    expect(await screen.findByText('An e-way bill number has 12 digits.')).toBeVisible();
    expect(api.listRequests('POST /jobs/:id/advance')).toEqual([]);
  });

  it('closes the form and shows the new stage when a colleague advanced first', async () => {
    const { job } = await openJob(accepted);
    pressButton('Advance to Logistics');
    Object.assign(job, { status: 'Logistics', next_status: 'Processing' });

    pressButton('Advance Stage');

    expect(await screen.findByText(/This job has just been updated/)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Advance to Processing' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Advance Stage' })).toBeNull();
  });

  it('keeps the receipt when Android ends the app while the camera is open', async () => {
    const app = await openJob({ ...accepted, status: 'Delivery', next_status: 'Delivered' });
    pressButton('Advance to Delivered');
    fillFields({ 'Received by': 'Sanjay More' });
    await openCameraWithoutResult(app.services);

    await app.restartApp(`/jobs/${app.job.id}/advance`);

    await screen.findByRole('button', { name: 'View or remove photo 1' });
    expect(screen.getByLabelText('Received by')).toHaveDisplayValue('Sanjay More');
  });

  it('offers to resume a disputed job', async () => {
    const events = [buildStageEvent({ action: 'dispute', to_status: 'Disputed' })];

    await openJob({ ...accepted, status: 'Disputed', next_status: 'Processing', events });

    expect(screen.getByRole('button', { name: 'Resume Processing' })).toBeEnabled();
  });
});

describe('quality check', () => {
  const qualityCheck: Partial<JobDetail> = {
    status: 'QualityCheck',
    allowed_actions: ['advance', 'rework'],
    next_status: 'Delivery',
    can_edit_qc: true,
    missing_requirements: [{ code: 'missing_report', filter_id: null, serial: null }],
  };

  it('enables Delivery once the report is uploaded', async () => {
    const { services } = await openJob(qualityCheck);
    services.documents.pickedBytes = new TextEncoder().encode('%PDF-1.7');

    pressButton(/Upload the PDF/);

    await screen.findByText('2 of 2 done');
    expect(screen.getByRole('button', { name: 'Advance to Delivery' })).toBeEnabled();
  });

  it('says so when the checklist is done', async () => {
    await openJob({ ...qualityCheck, missing_requirements: [] });

    expect(screen.getByText('The checklist is done. Start the delivery.')).toBeVisible();
  });

  it('offers Create report only once every filter has its QC', async () => {
    const filter = buildJobFilter();
    await openJob({
      ...qualityCheck,
      filters: [filter],
      missing_requirements: [
        { code: 'missing_qc_values', filter_id: filter.id, serial: filter.serial },
      ],
    });

    expect(screen.getByText('Create it once every filter has its QC')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Create report' })).toBeNull();
  });

  it('refuses a report over 20 MB without uploading it', async () => {
    const { api, services } = await openJob(qualityCheck);
    services.documents.pickedBytes = new Uint8Array(21 * 1024 * 1024);

    pressButton(/Upload the PDF/);

    expect(
      await screen.findByText('This PDF is 21 MB. Choose one of at most 20 MB.'),
    ).toBeVisible();
    expect(api.listRequests('POST /jobs/:id/report')).toEqual([]);
  });

  it('blocks Delivery while the report is out of date', async () => {
    await openJob({
      ...qualityCheck,
      report: buildJobReport({ is_outdated: true }),
      missing_requirements: [{ code: 'outdated_report', filter_id: null, serial: null }],
    });

    expect(
      screen.getByText('The report is out of date. Create or upload a new one.'),
    ).toBeVisible();
    expect(screen.getByRole('button', { name: 'Advance to Delivery' })).toBeDisabled();
  });

  it('blocks Delivery while typed QC values are not saved', async () => {
    const filter = buildPassedFilter({ is_editable: true });
    await openJob({ ...qualityCheck, filters: [filter], missing_requirements: [] });
    await openFilter(filter);
    fillFields({ 'Weight after': '14.5' });

    pressButton('Back');

    await screen.findByText(`Save or discard your changes to filter ${filter.serial} first.`);
    expect(screen.getByRole('button', { name: 'Advance to Delivery' })).toBeDisabled();
  });

  it('sends only the selected filters back for rework', async () => {
    const filters = [buildJobFilter(), buildJobFilter()];
    const { api, job } = await openJob({ ...qualityCheck, filters });
    api.stubResponse('POST /jobs/:id/rework', () => Object.assign(job, { status: 'Processing' }));
    pressButton(/Send back for rework/);
    fireEvent.press(screen.getAllByRole('checkbox')[1]!);
    fillFields({ Reason: 'Still restricted.' });

    pressButton('Start Rework');

    await screen.findByText('Sent back to Processing');
    expect(api.listRequests('POST /jobs/:id/rework')[0]?.body).toEqual({
      from_status: 'QualityCheck',
      reason: 'Still restricted.',
      filter_ids: [filters[0]!.id],
    });
  });
});
