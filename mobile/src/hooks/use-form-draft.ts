import { useEffect, useEffectEvent, useState, type ComponentProps } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { PhotoPicker } from '@/components/photo-picker';
import type { LocalPhoto } from '@/services/local-photos';
import { useServices } from '@/services/services-context';
import { useSubmissionStores } from '@/stores/submission-queue-context';

export interface FormDraftControls {
  photos: LocalPhoto[];
  pickerProps: Omit<ComponentProps<typeof PhotoPicker>, 'maxCount'>;
  /** True when the form opened with content from an earlier visit. */
  isRestored: boolean;
  /** Reset the form, and delete the draft with its photo files. */
  discardDraft: () => void;
  /** Delete the draft and its photo files once the server has them. The form keeps its values. */
  deleteDraft: () => void;
  /** Reset the form and delete the draft, once a queue item owns its photo files. */
  releaseDraft: () => Promise<void>;
}

/**
 * Store the form's values and photos under `key` on each change, and restore them on mount.
 * Android can end the app while the camera is open, so every form with photos needs a draft.
 */
export function useFormDraft<Values extends FieldValues, Output>(
  key: string,
  form: UseFormReturn<Values, unknown, Output>,
): FormDraftControls {
  const { t } = useTranslation('job');
  const { localFiles } = useServices();
  const { formDrafts } = useSubmissionStores();
  const draft = useStore(formDrafts.state, ({ value }) => value.find((item) => item.key === key));
  const photos = draft?.photos ?? [];
  const [isRestored, setIsRestored] = useState(false);
  const [hasStorageFailed, setHasStorageFailed] = useState(false);

  function trackWrite(write: Promise<void>): Promise<void> {
    return write.then(
      () => setHasStorageFailed(false),
      () => setHasStorageFailed(true),
    );
  }

  useEffect(() => {
    void formDrafts.findDraft(key).then((storedDraft) => {
      if (!storedDraft) return;
      form.reset((values) => ({ ...values, ...storedDraft.values }), { keepDefaultValues: true });
      setIsRestored(true);
    });
  }, [formDrafts, key, form]);

  const storeValues = useEffectEvent((values: Values) => {
    const isInitial = JSON.stringify(values) === JSON.stringify(form.formState.defaultValues);
    void trackWrite(formDrafts.saveValues(key, isInitial ? null : { ...values }));
  });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        // Only the user's input has this type: a reset stores nothing.
        callback: ({ type, values }) => {
          if (type === 'change') storeValues(values);
        },
      }),
    [form],
  );

  function deletePhoto(photoId: string) {
    const photo = photos.find(({ id }) => id === photoId);
    if (photo) void trackWrite(formDrafts.deletePhoto(key, photo));
  }

  function deleteDraft() {
    void trackWrite(formDrafts.deleteDraft(key));
  }

  return {
    photos,
    pickerProps: {
      targetKey: key,
      photos: photos.map(({ id, path }) => ({ id, uri: localFiles.getFileUri(path) })),
      onAdd: (photo) => void trackWrite(formDrafts.addPhoto(key, photo)),
      onRemove: deletePhoto,
      error: hasStorageFailed ? t('draft.notStored') : undefined,
    },
    isRestored,
    deleteDraft,
    discardDraft() {
      form.reset();
      setIsRestored(false);
      deleteDraft();
    },
    releaseDraft() {
      form.reset();
      return trackWrite(formDrafts.releaseDraft(key));
    },
  };
}
