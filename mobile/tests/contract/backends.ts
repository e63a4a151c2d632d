import { createApiClient, obtainTokens } from '@sootline/api-client';
import type { ApiClient, Centre, JobDetail, JobStatus, Me } from '@sootline/api-client';
import {
  createAnonymousClient,
  createApprovedOem,
  createJobScenario,
  createStaffedCentre,
} from '@sootline/test-support';

import {
  buildCentre,
  buildJobDetail,
  buildJobFilter,
  buildMe,
  buildOrganisation,
  buildStaffMe,
  createInMemoryApi,
  createSampleId,
} from '@/dev/in-memory-api';

interface User {
  client: ApiClient;
}

/** How the contract suite gets its data into one implementation of the API. */
interface Backend {
  anonymousClient: ApiClient;
  createOem(): Promise<User>;
  createCentre(): Promise<{ centre: Centre; technician: User }>;
  /** Create a job in `status`, whose one filter has the serial `SERIAL` and no QC before Delivery. */
  createJob(
    status: JobStatus,
  ): Promise<{ job: JobDetail; oem: User; centre: Centre; technician: User }>;
}

export const SERIAL = 'AB-1234';

function createServerBackend(): Backend {
  return {
    anonymousClient: createAnonymousClient(),
    createOem: () => createApprovedOem(),
    createCentre: () => createStaffedCentre(),
    createJob: (status) => createJobScenario(status, { serials: [SERIAL] }),
  };
}

function createInMemoryBackend(): Backend {
  const api = createInMemoryApi();
  const clientOptions = { baseUrl: '', adapter: api.adapter };
  const anonymousClient = createApiClient(clientOptions);

  async function signIn(user: Me) {
    const tokens = await obtainTokens(anonymousClient, api.addUser(user));
    const session = { getTokens: () => tokens, setAccessToken() {}, onExpired() {} };
    return { client: createApiClient({ ...clientOptions, session }) };
  }

  async function createOem() {
    const organisation = buildOrganisation({ id: createSampleId() });
    return { organisation, ...(await signIn(buildMe({ organisation }))) };
  }

  async function createCentre() {
    const centre = buildCentre({ id: createSampleId() });
    api.centres.push(centre);
    return { centre, technician: await signIn(buildStaffMe({ centre })) };
  }

  async function createJob(status: JobStatus) {
    const oem = await createOem();
    const { centre, technician } = await createCentre();
    const filter = buildJobFilter({ serial: SERIAL });
    const job = buildJobDetail({
      status,
      organisation: oem.organisation,
      centre: status === 'Approved' ? null : centre,
      filters: [filter],
      missing_requirements:
        status === 'QualityCheck'
          ? [{ code: 'missing_qc_values', filter_id: filter.id, serial: SERIAL }]
          : [],
    });
    api.jobs.push(job);
    return { job, oem, centre, technician };
  }

  return { anonymousClient, createOem, createCentre, createJob };
}

/** Each contract test runs against both, which keeps the screen tests' API true to the server. */
export const BACKENDS: [string, Backend][] = [
  ['in-memory API', createInMemoryBackend()],
  ['real server', createServerBackend()],
];
