import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAdapter } from 'axios';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';

import { AppRoot } from '@/app-root';
import { getApiUrl } from '@/config/api-url';
import { getSupportContact } from '@/config/support-contact';
import { expoPushAdapter } from '@/notifications/expo-push-adapter';
import { deviceDocuments } from '@/services/device/documents';
import { deviceHaptics } from '@/services/device/haptics';
import { getDeviceLanguageCodes } from '@/services/device/language';
import { deviceLinking } from '@/services/device/linking';
import { deviceLocalFiles } from '@/services/device/local-files';
import { createDeviceNetwork } from '@/services/device/network';
import { DevicePdfView } from '@/services/device/pdf-view';
import { devicePhotos } from '@/services/device/photos';
import { deviceScanner } from '@/services/device/scanner';
import { deviceSharing } from '@/services/device/sharing';
import type { Services } from '@/services/services';

const apiUrl = getApiUrl();

const services: Services = {
  apiUrl,
  supportContact: getSupportContact(),
  // Expo's `fetch` rejects the `{ uri }` parts of a multipart upload.
  httpAdapter: getAdapter('xhr'),
  WebSocket,
  push: expoPushAdapter,
  storage: AsyncStorage,
  network: createDeviceNetwork(apiUrl),
  createId: randomUUID,
  getLanguageCodes: getDeviceLanguageCodes,
  haptics: deviceHaptics,
  linking: deviceLinking,
  localFiles: deviceLocalFiles,
  photos: devicePhotos,
  scanner: deviceScanner,
  documents: deviceDocuments,
  sharing: deviceSharing,
  PdfView: DevicePdfView,
};

registerRootComponent(() => <AppRoot services={services} />);
