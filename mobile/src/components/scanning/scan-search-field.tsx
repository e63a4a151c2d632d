import { useState } from 'react';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, SearchField } from '@/components/ui';
import { useServices } from '@/services/services-context';

import { LiveScanSheet } from './live-scan-sheet';

type ScanSearchFieldProps = Omit<ComponentProps<typeof SearchField>, 'accessory'>;

/** A search field that can also be filled by pointing the camera at a filter's barcode. */
export function ScanSearchField(props: ScanSearchFieldProps): ReactElement {
  const { t } = useTranslation('scan');
  const { haptics } = useServices();
  const [isScanning, setIsScanning] = useState(false);

  function searchForSerial(serial: string): void {
    setIsScanning(false);
    haptics.notifySuccess();
    props.onChangeText(serial);
  }

  return (
    <>
      <SearchField
        {...props}
        accessory={
          <IconButton
            variant="plain"
            icon="scan"
            label={t('live.title')}
            onPress={() => setIsScanning(true)}
          />
        }
      />
      <LiveScanSheet
        isOpen={isScanning}
        onScan={searchForSerial}
        onClose={() => setIsScanning(false)}
      />
    </>
  );
}
