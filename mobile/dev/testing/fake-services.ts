import { getAdapter } from 'axios';
import type { AxiosAdapter } from 'axios';
import { randomUUID } from 'node:crypto';

import type { Services } from '@/services/services';

import { createFakeDocuments } from '../fakes/documents';
import { createFakeLocalFiles } from '../fakes/local-files';
import { createFakeNetwork } from '../fakes/network';
import { FakePdfView } from '../fakes/pdf-view';
import { createFakePhotos } from '../fakes/photos';
import { createFakeScanner } from '../fakes/scanner';
import { createFakeSharing } from '../fakes/sharing';
import { createFakeStorage } from '../fakes/storage';

/** Create one phone's fakes. Without `api`, requests go to the acceptance tests' real server. */
export function createFakeServices(api?: { adapter: AxiosAdapter }) {
  const network = createFakeNetwork();
  const localFiles = createFakeLocalFiles();
  const photos = createFakePhotos(localFiles);
  return {
    apiUrl: api ? '' : process.env.TEST_SERVER_URL!,
    httpAdapter: network.wrapAdapter(api?.adapter ?? getAdapter('http')),
    storage: createFakeStorage(),
    network,
    createId: randomUUID,
    haptics: { notifySuccess: jest.fn(), notifyError: jest.fn(), notifySelection: jest.fn() },
    linking: { openUrl: jest.fn(async () => {}), openSettings: jest.fn(async () => {}) },
    localFiles,
    photos,
    scanner: createFakeScanner(photos),
    documents: createFakeDocuments(localFiles),
    sharing: createFakeSharing(),
    PdfView: FakePdfView,
  } satisfies Services;
}
