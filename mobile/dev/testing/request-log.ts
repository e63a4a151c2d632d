import { waitFor } from '@testing-library/react-native';
import type { AxiosAdapter } from 'axios';

/** Record the requests that `services` completes with success. Call it before the app starts. */
export function recordRequests(services: { httpAdapter: AxiosAdapter }) {
  const adapter = services.httpAdapter;
  const requests: string[] = [];
  services.httpAdapter = async (config) => {
    const response = await adapter(config);
    requests.push(`${config.method?.toUpperCase()} ${config.url}`);
    return response;
  };

  const countRequests = (prefix: string) => requests.filter((row) => row.startsWith(prefix)).length;
  return {
    countRequests,
    waitForRequests: (prefix: string, count = 1) =>
      waitFor(() => expect(countRequests(prefix)).toBeGreaterThanOrEqual(count)),
  };
}
