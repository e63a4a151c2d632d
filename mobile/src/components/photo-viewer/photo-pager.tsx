import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton, Row, Text } from '@/components/ui';
import { MAX_FIXED_FONT_SCALE, sizes, spacing } from '@/theme';

import { PhotoPage, type ViewerPhoto } from './photo-page';
import { ZoomableView } from './zoomable-view';

export const PAGER_CONTROLS_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

export interface PhotoPagerProps {
  photos: ViewerPhoto[];
  index: number;
  onPhotoChange: (photoId: string) => void;
}

export function PhotoPager({ photos, index, onPhotoChange }: PhotoPagerProps): ReactElement {
  const { t } = useTranslation('photo-viewer');
  const { width } = useWindowDimensions();
  const listRef = useRef<FlatList<ViewerPhoto>>(null);
  const [initialIndex] = useState(index);
  const [height, setHeight] = useState<number>();
  const [isZoomed, setIsZoomed] = useState(false);
  const count = photos.length;

  function selectPage(pageIndex: number) {
    const photo = photos[pageIndex];
    if (photo && pageIndex !== index) onPhotoChange(photo.id);
  }

  // The buttons serve screen readers and gloved hands, for which swiping does not work.
  function jumpToPage(pageIndex: number) {
    listRef.current?.scrollToIndex({ index: pageIndex, animated: false });
    selectPage(pageIndex);
  }

  return (
    <>
      <View style={styles.pages} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
        <FlatList
          ref={listRef}
          testID="photo-pager"
          data={photos}
          horizontal
          pagingEnabled
          scrollEnabled={!isZoomed}
          showsHorizontalScrollIndicator={false}
          initialScrollIndex={initialIndex}
          // A decoded 2000 px photo takes 12 MB, so only the neighbouring pages are mounted.
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_, itemIndex) => ({
            index: itemIndex,
            length: width,
            offset: width * itemIndex,
          })}
          onScroll={(event) => selectPage(Math.round(event.nativeEvent.contentOffset.x / width))}
          renderItem={({ item }) => (
            <ZoomableView
              width={width}
              height={height ?? width}
              isZoomed={isZoomed}
              onZoomChange={setIsZoomed}
            >
              <PhotoPage photo={item} />
            </ZoomableView>
          )}
        />
      </View>
      <Row justify="center" gap="lg" style={styles.controls}>
        <IconButton
          variant="plain"
          color="onInverse"
          icon="back"
          label={t('previous')}
          isDisabled={isZoomed || index === 0}
          onPress={() => jumpToPage(index - 1)}
        />
        <Text
          variant="label"
          color="onInverse"
          isTabular
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          aria-live="polite"
        >
          {t('position', { position: index + 1, count })}
        </Text>
        <IconButton
          variant="plain"
          color="onInverse"
          icon="chevronRight"
          label={t('next')}
          isDisabled={isZoomed || index === count - 1}
          onPress={() => jumpToPage(index + 1)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1 },
  controls: { height: PAGER_CONTROLS_HEIGHT },
});
