import type { JobImage } from '@sootline/api-client';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton, Row, Text } from '@/components/ui';
import { spacing } from '@/theme';

import { PhotoPage } from './photo-page';
import { ZoomableView } from './zoomable-view';

interface PhotoPagerProps {
  images: JobImage[];
  index: number;
  onImageChange: (image: JobImage) => void;
}

export function PhotoPager({ images, index, onImageChange }: PhotoPagerProps): ReactNode {
  const { t } = useTranslation(['photo-viewer', 'job']);
  const { width } = useWindowDimensions();
  const listRef = useRef<FlatList<JobImage>>(null);
  const [initialIndex] = useState(index);
  const [height, setHeight] = useState<number>();
  const [isZoomed, setIsZoomed] = useState(false);
  const count = images.length;

  function selectPage(pageIndex: number) {
    const image = images[pageIndex];
    if (image && pageIndex !== index) onImageChange(image);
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
          data={images}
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
          renderItem={({ item, index: itemIndex }) => (
            <ZoomableView
              width={width}
              height={height ?? width}
              isZoomed={isZoomed}
              onZoomChange={setIsZoomed}
            >
              <PhotoPage
                image={item}
                label={t(`job:photo.${item.kind}`, { position: itemIndex + 1, count })}
              />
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
        <Text variant="label" color="onInverse" isTabular aria-live="polite">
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
  controls: { padding: spacing.sm },
});
