import { rankSerialCandidates } from '@/lib/serial-candidates';
import type { PhotoSource } from '@/services/photos';
import type { Services } from '@/services/services';

import type { ScanError } from './scan-error-notice';

/** Both fields are absent when the user cancels. */
interface ScanResult {
  photo?: { uri: string; candidates: string[] };
  error?: ScanError;
}

/** Let the user take or choose a photo, and return the serials that it may show. */
export async function readSerialsFromPhoto(
  { photos, scanner }: Pick<Services, 'photos' | 'scanner'>,
  source: PhotoSource,
): Promise<ScanResult> {
  const selection = await photos.selectPhotos(source, 1).catch(() => null);
  if (!selection) return { error: `${source}_unavailable` };
  if (selection.status === 'denied') return { error: `${source}_denied` };
  const [selectedUri] = selection.uris;
  if (!selectedUri) return {};

  // Resizing also turns the image upright: both iOS readers ignore its EXIF orientation.
  const uri = (await photos.resizePhoto(selectedUri).catch(() => null))?.uri;
  if (!uri) return { error: 'unreadable' };

  // The text is read even beside a barcode, which often holds the part number. Either reader can
  // fail alone: on Android, text recognition fails until Play services has downloaded its model.
  const results = await Promise.allSettled([scanner.readBarcodes(uri), scanner.readText(uri)]);
  const candidates = rankSerialCandidates(
    results.flatMap((result) => (result.status === 'fulfilled' ? result.value : [])),
  );
  if (candidates.length > 0) return { photo: { uri, candidates } };
  return { error: results[1].status === 'rejected' ? 'unreadable' : 'no_serial' };
}
