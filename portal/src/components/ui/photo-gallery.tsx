import { ActionIcon, Anchor, Group, Image, Modal, SimpleGrid, UnstyledButton } from '@mantine/core';
import type { ImageProps } from '@mantine/core';
import { useState, type KeyboardEvent, type ReactNode } from 'react';

import { colors } from '@/theme/tokens';

import { Icon } from './icon';

interface Photo {
  id: string;
  url: string;
  thumbnail_url: string;
}

interface PhotoGalleryProps {
  photos: Photo[];
  columnCount?: number;
}

/** Thumbnails that open in a large viewer, which the arrow keys page through. */
export function PhotoGallery({
  photos,
  columnCount = photos.length > 6 ? 5 : 3,
}: PhotoGalleryProps): ReactNode {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const openPhoto = openIndex === null ? undefined : photos[openIndex];
  const formatPosition = (index: number) => `Photo ${index + 1} of ${photos.length}`;

  function moveBy(offset: number) {
    setOpenIndex((index) => ((index ?? 0) + offset + photos.length) % photos.length);
  }

  function handleKeyDown(event: KeyboardEvent) {
    if (event.key === 'ArrowLeft') moveBy(-1);
    if (event.key === 'ArrowRight') moveBy(1);
  }

  return (
    <>
      <SimpleGrid cols={columnCount} spacing="xs">
        {photos.map((photo, index) => (
          <UnstyledButton key={photo.id} bdrs="md" onClick={() => setOpenIndex(index)}>
            <SignedImage
              src={photo.thumbnail_url}
              alt={formatPosition(index)}
              radius="md"
              bg={colors.background}
              style={{ aspectRatio: 1 }}
            />
          </UnstyledButton>
        ))}
      </SimpleGrid>
      <Modal
        opened={openPhoto !== undefined}
        onClose={() => setOpenIndex(null)}
        onKeyDown={handleKeyDown}
        title={formatPosition(openIndex ?? 0)}
        size={1200}
        transitionProps={{ exitDuration: 0 }}
      >
        <SignedImage
          key={openPhoto?.id}
          src={openPhoto?.url}
          alt={formatPosition(openIndex ?? 0)}
          fit="contain"
          h="calc(90dvh - 170px)"
          radius="md"
          bg={colors.text}
        />
        <Group justify="space-between" mt="md">
          <Anchor href={openPhoto?.url} target="_blank" size="sm" fw={500} underline="always">
            Open at full size
          </Anchor>
          {photos.length > 1 && (
            <Group gap="sm">
              <ActionIcon
                variant="default"
                size={44}
                aria-label="Previous photo"
                onClick={() => moveBy(-1)}
              >
                <Icon name="chevronLeft" size={24} />
              </ActionIcon>
              <ActionIcon
                variant="default"
                size={44}
                aria-label="Next photo"
                onClick={() => moveBy(1)}
              >
                <Icon name="chevronRight" size={24} />
              </ActionIcon>
            </Group>
          )}
        </Group>
      </Modal>
    </>
  );
}

/** Keeps its first URL: each refetch signs a new one, which the browser would download again. */
function SignedImage({ src, ...imageProps }: ImageProps & { alt: string }) {
  const [url, setUrl] = useState(src);
  return <Image {...imageProps} src={url} onError={() => setUrl(src)} />;
}
