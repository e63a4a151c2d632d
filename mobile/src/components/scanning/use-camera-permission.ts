import { useEffect, useState } from 'react';

import { subscribeToResume } from '@/lib/app-resume';
import { useServices } from '@/services/services-context';

/** Request the camera permission on mount. Return whether it is granted, or undefined until then. */
export function useCameraPermission(): boolean | undefined {
  const { scanner } = useServices();
  const [isGranted, setIsGranted] = useState<boolean>();

  useEffect(() => {
    scanner.requestCameraPermission().then(setIsGranted, () => setIsGranted(false));
    // For a return from Settings. A request here would loop: Android's prompt pauses the app.
    return subscribeToResume(() => void scanner.hasCameraPermission().then(setIsGranted));
  }, [scanner]);

  return isGranted;
}
