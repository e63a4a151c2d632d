import { createApiClient } from '@sootline/api-client';
import type { Account } from '@sootline/test-support';
import { QueryClient } from '@tanstack/react-query';

import { createSubmissionStores } from '@/stores/submission-queue/submission-stores';
import type { SubmissionStores } from '@/stores/submission-queue/submission-stores';

import type { FakeServices } from './fake-services';
import { isUpload } from './network-faults';

const startedStores: SubmissionStores[] = [];

/** Start the account's stores without a screen, as a launch of the app does. */
export function startStores(account: Account, services: FakeServices) {
  const session = { getTokens: () => account.tokens, setAccessToken() {}, onExpired() {} };
  const client = createApiClient({
    baseUrl: services.apiUrl,
    adapter: services.httpAdapter,
    session,
  });
  const stores = createSubmissionStores({
    ...services,
    accountId: account.user.id,
    client,
    queryClient: new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } }),
  });
  startedStores.push(stores);
  stores.queue.resume();
  return stores;
}

export function pauseStartedStores() {
  for (const { queue } of startedStores.splice(0)) queue.pause();
}

/** Record each effect. Step `lastStepIndex` takes effect but never returns, and no later one runs. */
export function endProcessAfterStep(services: FakeServices, lastStepIndex: number) {
  const steps: string[] = [];
  const appProcess = { steps, hasEnded: false };
  const createPendingPromise = () => new Promise<never>(() => {});

  async function runStep<Result>(name: string, effect: () => Promise<Result>) {
    const stepIndex = steps.push(name) - 1;
    if (stepIndex > lastStepIndex) return createPendingPromise();
    const result = await effect();
    if (stepIndex < lastStepIndex) return result;
    appProcess.hasEnded = true;
    return createPendingPromise();
  }

  const { storage, localFiles, httpAdapter } = services;
  const processServices: FakeServices = {
    ...services,
    storage: {
      ...storage,
      setItem: (key, value) => runStep(`write ${key}`, () => storage.setItem(key, value)),
    },
    localFiles: {
      ...localFiles,
      deleteFile: (path) => runStep('delete file', () => localFiles.deleteFile(path)),
    },
    httpAdapter: (config) =>
      runStep(isUpload(config) ? 'upload photo' : `${config.method} request`, () =>
        httpAdapter(config),
      ),
  };
  return { appProcess, processServices };
}
