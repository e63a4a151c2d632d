import { findFreePort, startServer, startTestServer } from '@sootline/test-support';
import type { RunningServer } from '@sootline/test-support';
import { execFileSync } from 'node:child_process';

async function startPortal(apiUrl: string): Promise<RunningServer> {
  execFileSync('npm', ['run', 'build', '--workspace', '@sootline/portal'], {
    cwd: `${__dirname}/../..`,
  });
  return startServer({
    command: ['vite', 'preview', '--port', String(await findFreePort())],
    directory: 'portal',
    environment: { API_URL: apiUrl },
    readyPattern: /Local:\s+(\S+)\/\n/,
  });
}

async function startAppPreview(apiUrl: string): Promise<RunningServer> {
  const preview = await startServer({
    command: ['expo', 'start', '--localhost', '--port', String(await findFreePort())],
    directory: 'mobile/dev',
    environment: {
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_PUBLIC_SUPPORT_PHONE: '+91 20 2612 3456',
      EXPO_PUBLIC_SUPPORT_EMAIL: 'support@sootline.example',
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
    readyPattern: /Waiting on (\S+)\n/,
  });
  // Metro builds on the first request, which would otherwise count against the first test's timeout.
  const html = await (await fetch(preview.url)).text();
  const [, bundlePath] = /<script src="([^"]+)"/.exec(html)!;
  await (await fetch(preview.url + bundlePath.replaceAll('&amp;', '&'))).arrayBuffer();
  return preview;
}

/**
 * Start the API with demo data, the built portal and the app's browser preview, on free ports.
 * When TEST_SERVER_URL is set, use the running servers at it, PORTAL_URL and APP_PREVIEW_URL.
 */
export default async function startServers(): Promise<() => Promise<void>> {
  const servers: RunningServer[] = [];
  const stopServers = async (): Promise<void> => {
    await Promise.all(servers.map((server) => server.stop()));
  };
  if (process.env.TEST_SERVER_URL) return stopServers;

  function registerServer(variableName: string, server: RunningServer): string {
    servers.push(server);
    process.env[variableName] = server.url;
    return server.url;
  }

  try {
    const apiUrl = registerServer('TEST_SERVER_URL', await startTestServer({ hasDemoData: true }));
    registerServer('PORTAL_URL', await startPortal(apiUrl));
    registerServer('APP_PREVIEW_URL', await startAppPreview(apiUrl));
  } catch (error) {
    await stopServers();
    throw error;
  }
  return stopServers;
}
