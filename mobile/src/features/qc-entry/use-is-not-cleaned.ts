import { useWatch } from 'react-hook-form';

import type { QcForm } from './qc-form';

/** The Not cleaned switch keeps its value after a change to Pass, but applies only to a failure. */
export function useIsNotCleaned({ control }: QcForm): boolean {
  const [qcPass, isNotCleaned] = useWatch({ control, name: ['qc_pass', 'is_not_cleaned'] });
  return qcPass === false && isNotCleaned;
}
