import type { LiveSocketConstructor } from '@sootline/api-client';
import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';

import type { SupportContact } from '@/config/support-contact';
import type { PushAdapter } from '@/notifications/push-adapter';

import type { DocumentService } from './documents';
import type { HapticsService } from './haptics';
import type { LinkingService } from './linking';
import type { LocalFileService } from './local-files';
import type { NetworkService } from './network';
import type { PdfViewProps } from './pdf-view';
import type { PhotoService } from './photos';
import type { ScannerService } from './scanner';
import type { SharingService } from './sharing';
import type { DeviceStorage } from './storage';

/** Everything that the app takes from the device. An entry point passes one set to AppRoot. */
export interface Services {
  /** The server's origin, without `/api`. */
  apiUrl: string;
  supportContact: SupportContact;
  httpAdapter: AxiosAdapter;
  WebSocket: LiveSocketConstructor;
  push: PushAdapter;
  storage: DeviceStorage;
  network: NetworkService;
  /** Return a random UUID. */
  createId(): string;
  /** Return the ISO 639 codes of the user's languages, most preferred first. */
  getLanguageCodes(): (string | null)[];
  haptics: HapticsService;
  linking: LinkingService;
  localFiles: LocalFileService;
  photos: PhotoService;
  scanner: ScannerService;
  documents: DocumentService;
  sharing: SharingService;
  PdfView: ComponentType<PdfViewProps>;
}
