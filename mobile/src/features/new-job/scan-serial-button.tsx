import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoScanSheet } from '@/components/scanning/photo-scan-sheet';
import { IconButton } from '@/components/ui';
import { useServices } from '@/services/services-context';
import { sizes } from '@/theme';

import type { JobForm } from './job-form';

export function ScanSerialButton({ form, index }: { form: JobForm; index: number }): ReactElement {
  const { t } = useTranslation('new-job');
  const { haptics } = useServices();
  const [isScanning, setIsScanning] = useState(false);

  function fillSerial(serial: string): void {
    setIsScanning(false);
    haptics.notifySelection();
    form.setValue(`filters.${index}.serial`, serial, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <IconButton
        icon="scan"
        size={sizes.control}
        label={t('filters.scan', { number: index + 1 })}
        onPress={() => setIsScanning(true)}
      />
      <PhotoScanSheet
        isOpen={isScanning}
        onSelect={fillSerial}
        onClose={() => setIsScanning(false)}
      />
    </>
  );
}
