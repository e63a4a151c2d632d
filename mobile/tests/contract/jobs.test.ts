import {
  acceptJob,
  advanceJob,
  closeJob,
  downloadReport,
  getJob,
  listCentres,
  listJobs,
  selectJobCentre,
  transferJob,
  uploadReport,
} from '@sootline/api-client';
import { readFixture } from '@sootline/test-support';

import { BACKENDS, SERIAL } from './backends';

describe.each(BACKENDS)('%s', (_, backend) => {
  it("answers another organisation's job with 404", async () => {
    const { job } = await backend.createJob('Approved');
    const { client } = await backend.createOem();

    await expect(getJob(client, job.id)).rejects.toMatchObject({ status: 404, code: 'not_found' });
  });

  it.each([
    [{ tab: 'incoming' }, 1],
    [{ tab: 'in_progress' }, 0],
    [{ search: 'ab1234' }, 1],
    [{ search: 'zz9999' }, 0],
  ] as const)('lists a CentreSelected job for %j %d times', async (query, expectedCount) => {
    const { technician } = await backend.createJob('CentreSelected');

    expect((await listJobs(technician.client, query)).results).toHaveLength(expectedCount);
  });

  it('lists a centre that accepts jobs', async () => {
    const { oem, centre } = await backend.createJob('Approved');

    expect((await listCentres(oem.client)).results.map(({ id }) => id)).toContain(centre.id);
  });

  it('returns the uploaded report', async () => {
    const { job, technician } = await backend.createJob('QualityCheck');
    const report = readFixture('report.pdf');
    await uploadReport(technician.client, job.id, report);

    expect((await downloadReport(technician.client, job.id)).byteLength).toBe(report.size);
  });

  it('answers the download of a missing report with 404', async () => {
    const { job, technician } = await backend.createJob('Accepted');

    await expect(downloadReport(technician.client, job.id)).rejects.toMatchObject({
      status: 404,
      code: 'not_found',
    });
  });

  it('selects a centre', async () => {
    const { job, oem, centre } = await backend.createJob('Approved');

    const result = await selectJobCentre(oem.client, job.id, {
      from_status: 'Approved',
      centre_id: centre.id,
    });

    expect(result).toMatchObject({ status: 'CentreSelected', centre: { id: centre.id } });
  });

  it('accepts a job and names the next stage', async () => {
    const { job, technician } = await backend.createJob('CentreSelected');

    const result = await acceptJob(technician.client, job.id, { from_status: 'CentreSelected' });

    expect(result).toMatchObject({ status: 'Accepted', next_status: 'Logistics' });
  });

  it('moves a transferred job to the scope of the new centre', async () => {
    const { job, technician } = await backend.createJob('CentreSelected');
    const target = await backend.createCentre();

    await transferJob(technician.client, job.id, {
      from_status: 'CentreSelected',
      centre_id: target.centre.id,
      reason: 'The kiln is down.',
    });

    expect(await getJob(target.technician.client, job.id)).toMatchObject({
      status: 'CentreSelected',
    });
    await expect(getJob(technician.client, job.id)).rejects.toMatchObject({ status: 404 });
  });

  it('advances one stage', async () => {
    const { job, technician } = await backend.createJob('Accepted');

    const result = await advanceJob(technician.client, job.id, {
      from_status: 'Accepted',
      to_status: 'Logistics',
    });

    expect(result.events.at(-1)).toMatchObject({ from_status: 'Accepted', to_status: 'Logistics' });
  });

  it('answers a skipped stage with 409', async () => {
    const { job, technician } = await backend.createJob('Accepted');

    const request = advanceJob(technician.client, job.id, {
      from_status: 'Accepted',
      to_status: 'Processing',
    });

    await expect(request).rejects.toMatchObject({ status: 409, code: 'invalid_transition' });
  });

  it('answers missing QC with 422 and names the filter', async () => {
    const { job, technician } = await backend.createJob('QualityCheck');

    const request = advanceJob(technician.client, job.id, {
      from_status: 'QualityCheck',
      to_status: 'Delivery',
    });

    await expect(request).rejects.toMatchObject({
      status: 422,
      errors: expect.arrayContaining([
        expect.objectContaining({ code: 'missing_qc_values', attr: `filters.${SERIAL}` }),
      ]),
    });
  });

  it("answers an OEM's attempt to accept with 403", async () => {
    const { job, oem } = await backend.createJob('CentreSelected');

    await expect(
      acceptJob(oem.client, job.id, { from_status: 'CentreSelected' }),
    ).rejects.toMatchObject({ status: 403 });
  });

  it('closes a Delivered job', async () => {
    const { job, oem } = await backend.createJob('Delivered');

    expect(await closeJob(oem.client, job.id, { from_status: 'Delivered' })).toMatchObject({
      status: 'Closed',
      allowed_actions: [],
    });
  });
});
