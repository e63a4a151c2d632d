import { AxiosError } from 'axios';
import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';

type RequestMatcher = (config: InternalAxiosRequestConfig) => boolean;

export const isSubmission: RequestMatcher = ({ method, url }) =>
  method === 'post' && url === '/jobs';
export const isUpload: RequestMatcher = ({ url }) => Boolean(url?.endsWith('/images'));

/** Match every attempt to upload the photo that is the `number`th to be sent. */
export function matchUploadOfPhoto(number: number): RequestMatcher {
  const photoIds = new Set<string>();
  return (config) => {
    if (!isUpload(config)) return false;
    photoIds.add(config.data.get('id'));
    return [...photoIds][number - 1] === config.data.get('id');
  };
}

/** Wrap `adapter` in one that loses the requests, or only the responses, that a test selects. */
export function createNetworkFaults(adapter: AxiosAdapter) {
  const faults = {
    /** The server does not see these. */
    droppedRequests: null as RequestMatcher | null,
    /** The server handles these, and the client does not learn of it. */
    droppedResponses: null as RequestMatcher | null,
    async adapter(config: InternalAxiosRequestConfig) {
      const error = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      if (faults.droppedRequests?.(config)) throw error;
      const response = await adapter(config);
      if (faults.droppedResponses?.(config)) throw error;
      return response;
    },
  };
  return faults;
}
