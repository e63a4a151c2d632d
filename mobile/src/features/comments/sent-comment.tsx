import type { Comment, Role } from '@sootline/api-client';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, RemoteImage, Row, Text, Touchable } from '@/components/ui';
import { useCurrentUser } from '@/hooks/use-current-user';
import { formatTimeOfDay } from '@/lib/format';
import { getPhotoViewerHref } from '@/lib/job-images';
import { radii, spacing, type Tone } from '@/theme';

import { CommentBubble } from './comment-bubble';

const PARTIES: Record<Role, { name: 'oem' | 'centre' | 'admin'; tone: Tone }> = {
  oem: { name: 'oem', tone: 'info' },
  technician: { name: 'centre', tone: 'success' },
  centre_manager: { name: 'centre', tone: 'success' },
  admin: { name: 'admin', tone: 'warning' },
};

// Two tiles and their gap fit in a bubble on a 320 pt screen.
const TILE_SIZE = 102;
const GRID_WIDTH = 2 * TILE_SIZE + spacing.xs;

interface SentCommentProps {
  jobId: string;
  comment: Comment;
  /** False when the comment above is by the same author. */
  hasAuthorLine: boolean;
}

export function SentComment({ jobId, comment, hasAuthorLine }: SentCommentProps): ReactNode {
  const { t } = useTranslation(['comments', 'job']);
  const router = useRouter();
  const isOwn = useCurrentUser().id === comment.author_id;
  const party = PARTIES[comment.author_role];
  const { images } = comment;
  const time = formatTimeOfDay(comment.created_at);

  const header = (
    <>
      {hasAuthorLine && !isOwn && (
        <Row wrap accessible>
          <Text variant="label">{comment.author_name}</Text>
          <Chip label={t(`party.${party.name}`)} tone={party.tone} />
        </Row>
      )}
      {images.length > 0 && (
        <Row gap="xs" wrap style={styles.grid}>
          {images.map((image, index) => (
            <Touchable
              key={image.id}
              aria-label={t('job:photo.comment', { position: index + 1, count: images.length })}
              onPress={() => router.push(getPhotoViewerHref(jobId, image))}
            >
              <RemoteImage
                imageId={image.id}
                url={image.thumbnail_url}
                style={[styles.tile, images.length === 1 && styles.singleTile]}
              />
            </Touchable>
          ))}
        </Row>
      )}
    </>
  );

  return (
    <CommentBubble variant={isOwn ? 'own' : 'other'} header={header} text={comment.text}>
      <Text
        variant="caption"
        color="textSecondary"
        // Only its side and colour show that a comment is the user's own.
        aria-label={isOwn ? t('ownTime', { time }) : undefined}
        style={styles.time}
      >
        {time}
      </Text>
    </CommentBubble>
  );
}

const styles = StyleSheet.create({
  grid: { width: GRID_WIDTH, marginVertical: spacing.xs },
  tile: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radii.sm },
  singleTile: { width: GRID_WIDTH, height: GRID_WIDTH },
  time: { alignSelf: 'flex-end' },
});
