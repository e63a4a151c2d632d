import type { AxiosAdapter } from 'axios';

import { createDeferred } from './deferred';

/** Let a test delay the requests of `services`. Call it before the app starts. */
export function createRequestGate(services: { httpAdapter: AxiosAdapter }) {
  const adapter = services.httpAdapter;
  const release = createDeferred();
  let isHolding = false;
  services.httpAdapter = async (config) => {
    if (isHolding) await release.promise;
    return adapter(config);
  };
  return { holdRequests: () => void (isHolding = true), releaseRequests: release.resolve };
}
