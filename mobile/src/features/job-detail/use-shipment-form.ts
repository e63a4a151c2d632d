import { zodResolver } from '@hookform/resolvers/zod';
import type { JobDetail, JobStatus, ShipmentInputRequest, StageEvent } from '@sootline/api-client';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { useFormDraft, type FormDraftControls } from '@/hooks/use-form-draft';
import { getEventImages } from '@/lib/job-images';
import { createNoteSchema } from '@/lib/note-schema';

import { shipmentSchema, type ShipmentValues } from './shipment';
import { usePhotoUpload } from './use-photo-upload';

/** `note` belongs to the stage change, so only the advance form shows it. */
export interface ShipmentFormValues {
  shipment: ShipmentValues;
  note: string;
}

export interface ShipmentForm {
  form: UseFormReturn<ShipmentFormValues>;
  draft: FormDraftControls;
  pickerProps: FormDraftControls['pickerProps'];
  /** Upload a new receipt photo, and return the request's shipment. */
  prepareShipment: (values: ShipmentValues) => Promise<ShipmentInputRequest>;
}

/**
 * The shipment details of the move to `stage`. With `event`, the form starts from the recorded
 * ones. Both cases share a draft, so details typed as a colleague advanced can still be added.
 */
export function useShipmentForm(
  job: JobDetail,
  stage: JobStatus,
  event?: StageEvent,
): ShipmentForm {
  const shipment = event?.shipment;
  const form = useForm({
    resolver: zodResolver(z.object({ shipment: shipmentSchema, note: createNoteSchema() })),
    defaultValues: {
      shipment: {
        carrier: shipment?.carrier ?? '',
        docket_number: shipment?.docket_number ?? '',
        challan_number: shipment?.challan_number ?? '',
        eway_bill_number: shipment?.eway_bill_number ?? '',
        receiver_name: shipment?.receiver_name ?? '',
      },
      note: '',
    },
  });
  const draft = useFormDraft(`shipment:${job.id}:${stage}`, form);
  const uploadPhotos = usePhotoUpload(job.id, 'receipt');
  const [isImageRemoved, setIsImageRemoved] = useState(false);
  const isImageReplaced = isImageRemoved || draft.photos.length > 0;
  const keptImage = event && !isImageReplaced ? getEventImages(job, event)[0] : undefined;

  async function prepareShipment(values: ShipmentValues) {
    const [newImageId] = await uploadPhotos(draft.photos);
    return { ...values, receiver_image_id: newImageId ?? keptImage?.id ?? null };
  }

  return {
    form,
    draft,
    pickerProps: keptImage
      ? {
          ...draft.pickerProps,
          photos: [{ id: keptImage.id, uri: keptImage.url }],
          onRemove: () => setIsImageRemoved(true),
        }
      : draft.pickerProps,
    prepareShipment,
  };
}
