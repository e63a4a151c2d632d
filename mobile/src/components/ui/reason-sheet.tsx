import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createNoteSchema } from '@/lib/note-schema';

import { Button } from './button';
import { Notice } from './notice';
import { Sheet, type SheetProps } from './sheet';
import { TextField } from './text-field';

type ReasonSheetProps = Omit<SheetProps, 'header' | 'footer'> & {
  fieldLabel: string;
  placeholder?: string;
  submitLabel: string;
  isOptional?: boolean;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** Why the last submission failed. */
  error?: string;
  onSubmit: (text: string) => void;
};

/** The typed text survives closing the sheet. Unmount it, or change its key, to clear the text. */
export function ReasonSheet({
  fieldLabel,
  placeholder,
  submitLabel,
  isOptional = false,
  isDestructive = false,
  isBusy = false,
  error,
  onSubmit,
  onClose,
  children,
  ...sheetProps
}: ReasonSheetProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [isValidated, setIsValidated] = useState(false);
  const reason = text.trim();

  function getValidationError(): string | undefined {
    if (reason === '' && !isOptional) return t('field.reasonRequired');
    return createNoteSchema().safeParse(reason).error?.issues[0]?.message;
  }

  function submitReason() {
    setIsValidated(true);
    if (getValidationError() === undefined) {
      onSubmit(reason);
    }
  }

  function closeUnlessBusy() {
    if (!isBusy) {
      setIsValidated(false);
      onClose();
    }
  }

  return (
    <Sheet
      {...sheetProps}
      onClose={closeUnlessBusy}
      footer={
        <>
          {error !== undefined && <Notice tone="danger" message={error} />}
          <Button
            label={submitLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isBusy={isBusy}
            onPress={submitReason}
          />
        </>
      }
    >
      {children}
      <TextField
        label={fieldLabel}
        placeholder={placeholder}
        value={text}
        onChangeText={setText}
        error={isValidated ? getValidationError() : undefined}
        multiline
      />
    </Sheet>
  );
}
