import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PhotoSource } from '@/services/photos';

import { Button } from './ui';

const PHOTO_SOURCES: PhotoSource[] = ['camera', 'gallery'];

interface PhotoSourceButtonsProps {
  /** The source whose picker is open, or whose photo is being read. */
  activeSource: PhotoSource | null;
  onSelect: (source: PhotoSource) => void;
}

export function PhotoSourceButtons({
  activeSource,
  onSelect,
}: PhotoSourceButtonsProps): ReactElement[] {
  const { t } = useTranslation();

  return PHOTO_SOURCES.map((source) => (
    <Button
      key={source}
      variant="secondary"
      icon={source}
      label={t(`photoSource.${source}`)}
      isBusy={activeSource === source}
      isDisabled={activeSource !== null}
      onPress={() => onSelect(source)}
    />
  ));
}
