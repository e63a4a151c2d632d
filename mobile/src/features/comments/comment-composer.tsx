import { MAX_COMMENT_PHOTO_COUNT, type JobDetail } from '@sootline/api-client';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { PhotoPicker } from '@/components/photo-picker';
import {
  getInputFrameStyle,
  getInputTextStyle,
  Icon,
  IconButton,
  Row,
  Touchable,
} from '@/components/ui';
import { useIsImportingPhotos } from '@/stores/submission-queue-context';
import { colors, MAX_FONT_SCALE, radii, sizes } from '@/theme';

import { useCommentDraft } from './use-comment-draft';

export function CommentComposer({ job }: { job: JobDetail }): ReactNode {
  const { t } = useTranslation('comments', { keyPrefix: 'composer' });
  const draft = useCommentDraft(job);
  const isImportingPhotos = useIsImportingPhotos();
  const [isFocused, setIsFocused] = useState(false);
  const canSend = draft.canSend && !isImportingPhotos;
  const frameStyle = getInputFrameStyle({ isFocused, hasError: draft.errorMessage !== undefined });

  function renderInputRow(addPhoto: () => void, canAdd: boolean) {
    return (
      <Row style={styles.row}>
        <IconButton
          icon="addPhoto"
          label={t('addPhoto')}
          size={sizes.control}
          isDisabled={!canAdd}
          onPress={addPhoto}
        />
        <View style={[frameStyle, styles.frame]}>
          <TextInput
            aria-label={t('label')}
            placeholder={t('placeholder')}
            placeholderTextColor={colors.textSecondary}
            cursorColor={colors.primary}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            multiline
            value={draft.text}
            onChangeText={draft.setText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[getInputTextStyle(draft.text, t('placeholder')), styles.input]}
          />
        </View>
        <Touchable
          aria-label={t('send')}
          disabled={!canSend}
          onPress={draft.sendComment}
          style={[styles.sendButton, !canSend && styles.disabledButton]}
        >
          <Icon name="send" size={22} color={canSend ? 'onPrimary' : 'textSecondary'} />
        </Touchable>
      </Row>
    );
  }

  return (
    <PhotoPicker
      {...draft.pickerProps}
      maxCount={MAX_COMMENT_PHOTO_COUNT}
      error={draft.errorMessage}
      renderAddControl={renderInputRow}
    />
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  frame: { flex: 1 },
  input: { alignSelf: 'center', maxHeight: 124 },
  sendButton: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.primary,
  },
  disabledButton: { backgroundColor: colors.disabled },
});
