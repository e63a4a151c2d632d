import { MAX_NOTE_LENGTH } from '@sootline/api-client';
import { z } from 'zod';

import { i18n } from '@/localization';

import { formatNumber } from './format';

/** Free text for a note or a reason: trimmed, possibly empty, and within the server's limit. */
export function createNoteSchema(): z.ZodString {
  const message = i18n.t('field.tooLong', { maxLength: formatNumber(MAX_NOTE_LENGTH) });
  return z.string().trim().max(MAX_NOTE_LENGTH, message);
}
