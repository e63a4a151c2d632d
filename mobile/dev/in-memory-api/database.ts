import type { Centre, JobDetail, JobImage, Me } from '@sootline/api-client';

import { HttpError } from './http';
import type { ApiRequest } from './http';

export interface Database {
  accounts: { user: Me; password: string }[];
  /** Valid access and refresh tokens. Clear it to expire every session. */
  usersByToken: Map<string, Me>;
  centres: Centre[];
  /** Newest first. */
  jobs: JobDetail[];
  imagesById: Map<string, JobImage>;
  reportsByJobId: Map<string, ArrayBuffer>;
}

export function createDatabase(): Database {
  return {
    accounts: [],
    usersByToken: new Map(),
    centres: [],
    jobs: [],
    imagesById: new Map(),
    reportsByJobId: new Map(),
  };
}

export function getActor(database: Database, { accessToken = '' }: ApiRequest): Me {
  const user = database.usersByToken.get(accessToken);
  if (!user) throw new HttpError(401, accessToken ? 'token_not_valid' : 'not_authenticated');
  return user;
}

export function listVisibleJobs(database: Database, request: ApiRequest): JobDetail[] {
  const { organisation, centre } = getActor(database, request);
  return database.jobs.filter((job) =>
    centre ? job.centre?.id === centre.id : job.organisation.id === organisation?.id,
  );
}

export function getVisibleJob(database: Database, request: ApiRequest, jobId: string): JobDetail {
  const job = listVisibleJobs(database, request).find(({ id }) => id === jobId);
  if (!job) throw new HttpError(404, 'not_found');
  return job;
}
