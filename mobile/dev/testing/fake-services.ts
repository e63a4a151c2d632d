import { getAdapter } from 'axios';
import type { AxiosAdapter } from 'axios';
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';

import type { Services } from '@/services/services';

import { createFakeDocuments } from '../fakes/documents';
import { createFakeLocalFiles } from '../fakes/local-files';
import { createFakeNetwork } from '../fakes/network';
import { FakePdfView } from '../fakes/pdf-view';
import { createFakePhotos } from '../fakes/photos';
import { createFakePush } from '../fakes/push';
import { createFakeScanner } from '../fakes/scanner';
import { createFakeSharing } from '../fakes/sharing';
import { createFakeSocketServer } from '../fakes/socket';
import { createFakeStorage } from '../fakes/storage';
import { createFakeLinking } from './fake-linking';
import { createNodeSocketClass } from './node-socket';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** Create one phone's fakes. Without `api`, requests go to the acceptance tests' real server. */
export function createFakeServices(api?: { adapter: AxiosAdapter }) {
  const network = createFakeNetwork();
  const localFiles = createFakeLocalFiles();
  const photos = createFakePhotos(localFiles);
  const socketServer = createFakeSocketServer();
  const services = {
    apiUrl: api ? '' : process.env.TEST_SERVER_URL!,
    supportContact: {},
    httpAdapter: network.wrapAdapter(api?.adapter ?? getAdapter('http')),
    WebSocket: api ? socketServer.WebSocket : createNodeSocketClass(network),
    push: createFakePush(Platform.OS === 'ios' ? 'ios' : 'android', randomUUID),
    storage: createFakeStorage(),
    network,
    createId: randomUUID,
    getLanguageCodes: jest.fn(() => ['en']),
    haptics: { notifySuccess: jest.fn(), notifyError: jest.fn(), notifySelection: jest.fn() },
    linking: createFakeLinking(),
    localFiles,
    photos,
    scanner: createFakeScanner(photos),
    documents: createFakeDocuments(),
    sharing: createFakeSharing(),
    PdfView: FakePdfView,
  } satisfies Services;
  return { ...services, socketServer };
}

/** For the real server, with a socket that never connects, so that no event updates the screen. */
export function createServicesWithoutLiveUpdates(): FakeServices {
  const services = createFakeServices();
  return { ...services, WebSocket: services.socketServer.WebSocket };
}
