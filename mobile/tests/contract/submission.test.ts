import {
  getJobCounts,
  registerOrganisation,
  submitJob,
  uploadJobImage,
} from '@sootline/api-client';
import type { ApiClient, JobSubmissionRequest } from '@sootline/api-client';
import { readFixture } from '@sootline/test-support';
import { randomUUID } from 'node:crypto';

import { BACKENDS, SERIAL } from './backends';
import { buildRegistration, buildTokenConfig } from './requests';

async function prepareSubmission(client: ApiClient): Promise<JobSubmissionRequest> {
  const id = randomUUID();
  const image = await uploadJobImage(client, id, {
    id: randomUUID(),
    kind: 'intake',
    file: readFixture('filter-before.jpg'),
  });
  return {
    id,
    vehicle_registration: 'MH 12 RT 2204',
    make: 'Tata',
    model: 'Signa 4825',
    year: 2023,
    odometer_km: 184_200,
    filters: [{ id: randomUUID(), serial: SERIAL, type: 'DPF' }],
    image_ids: [image.id],
  };
}

describe.each(BACKENDS)('%s', (_, backend) => {
  const { anonymousClient } = backend;

  it('creates a Submitted job with its filters and images', async () => {
    const { client } = await backend.createOem();
    const submission = await prepareSubmission(client);

    expect(await submitJob(client, submission)).toMatchObject({
      id: submission.id,
      status: 'Submitted',
      ticket_number: expect.stringMatching(/^DPF-\d{4}-\d{6}$/),
      filters: submission.filters,
      images: [{ id: submission.image_ids[0], kind: 'intake' }],
    });
  });

  it('answers 201, and 200 to a repeat', async () => {
    const { client } = await backend.createOem();
    const submission = await prepareSubmission(client);

    const responses = [
      await client.post('/jobs', submission),
      await client.post('/jobs', submission),
    ];

    expect(responses.map(({ status }) => status)).toEqual([201, 200]);
    expect(await getJobCounts(client)).toMatchObject({ active: 1 });
  });

  it('answers the same id with other content with 409', async () => {
    const { client } = await backend.createOem();
    const submission = await prepareSubmission(client);
    await submitJob(client, submission);

    await expect(submitJob(client, { ...submission, make: 'Eicher' })).rejects.toMatchObject({
      status: 409,
      code: 'id_conflict',
    });
  });

  it('names a missing image by its index', async () => {
    const { client } = await backend.createOem();
    const submission = await prepareSubmission(client);
    submission.image_ids.push(randomUUID());

    await expect(submitJob(client, submission)).rejects.toMatchObject({
      status: 400,
      errors: [{ code: 'missing_image', attr: 'image_ids.1' }],
    });
  });

  it('answers an unapproved organisation with 403', async () => {
    const submission = await prepareSubmission((await backend.createOem()).client);
    const { access } = await registerOrganisation(anonymousClient, buildRegistration());

    await expect(
      anonymousClient.post('/jobs', submission, buildTokenConfig(access)),
    ).rejects.toMatchObject({ status: 403, code: 'organisation_not_approved' });
  });
});
