import '@expo/metro-runtime';
import './browser/text-input.css';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAdapter } from 'axios';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';

import { AppRoot } from '@/app-root';
import { getApiUrl } from '@/config/api-url';
import { getSupportContact } from '@/config/support-contact';
import { getDeviceLanguageCodes } from '@/services/device/language';
import type { Services } from '@/services/services';

import { browserDocuments } from './browser/documents';
import { browserLinking } from './browser/linking';
import { browserLocalFiles, restoreBrowserLocalFiles } from './browser/local-files';
import { browserNetwork } from './browser/network';
import { BrowserPdfView } from './browser/pdf-view';
import { browserPhotos } from './browser/photos';
import { browserScanner } from './browser/scanner';
import { browserSharing } from './browser/sharing';
import { createFakePush } from './fakes/push';

const push = createFakePush('android', randomUUID);
// Set `localStorage.isPushDenied = true` to preview a refused permission.
push.isPermitted = localStorage.getItem('isPushDenied') === null;

const services: Services = {
  apiUrl: getApiUrl(),
  supportContact: getSupportContact(),
  httpAdapter: getAdapter('xhr'),
  WebSocket,
  push,
  storage: AsyncStorage,
  network: browserNetwork,
  createId: randomUUID,
  getLanguageCodes: getDeviceLanguageCodes,
  haptics: { notifySuccess() {}, notifyError() {}, notifySelection() {} },
  linking: browserLinking,
  localFiles: browserLocalFiles,
  photos: browserPhotos,
  scanner: browserScanner,
  documents: browserDocuments,
  sharing: browserSharing,
  PdfView: BrowserPdfView,
};

void restoreBrowserLocalFiles().then(() =>
  registerRootComponent(() => <AppRoot services={services} />),
);
