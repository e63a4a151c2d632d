import { useEffect, useState } from 'react';

import { useServices } from '@/services/services-context';

/** Request the camera permission on mount. Return whether it is granted, or undefined until then. */
export function useCameraPermission(): boolean | undefined {
  const { scanner } = useServices();
  const [isGranted, setIsGranted] = useState<boolean>();

  useEffect(() => {
    scanner.requestCameraPermission().then(setIsGranted, () => setIsGranted(false));
  }, [scanner]);

  return isGranted;
}
