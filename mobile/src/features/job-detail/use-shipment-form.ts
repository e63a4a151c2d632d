import { zodResolver } from '@hookform/resolvers/zod';
import type { JobDetail, ShipmentInputRequest, StageEvent } from '@sootline/api-client';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { getEventImages } from '@/lib/job-images';

import { shipmentSchema, type ShipmentValues } from './shipment';
import { useAttachedPhotos, type AttachedPhotos } from './use-attached-photos';

export interface ShipmentForm {
  form: UseFormReturn<ShipmentValues>;
  pickerProps: AttachedPhotos['pickerProps'];
  /** Upload a new receipt photo, and return the request's shipment. */
  prepareShipment: (values: ShipmentValues) => Promise<ShipmentInputRequest>;
}

/** The form of a stage change's shipment details. With `event`, it starts from the recorded ones. */
export function useShipmentForm(job: JobDetail, event?: StageEvent): ShipmentForm {
  const shipment = event?.shipment;
  const form = useForm({
    resolver: zodResolver(shipmentSchema),
    defaultValues: {
      carrier: shipment?.carrier ?? '',
      docket_number: shipment?.docket_number ?? '',
      challan_number: shipment?.challan_number ?? '',
      eway_bill_number: shipment?.eway_bill_number ?? '',
      receiver_name: shipment?.receiver_name ?? '',
    },
  });
  const { pickerProps, uploadPhotos } = useAttachedPhotos(job.id, 'receipt');
  const [keptImage, setKeptImage] = useState(event && getEventImages(job, event)[0]);

  async function prepareShipment(values: ShipmentValues) {
    const [newImageId] = await uploadPhotos();
    return { ...values, receiver_image_id: keptImage?.id ?? newImageId ?? null };
  }

  return {
    form,
    pickerProps: keptImage
      ? {
          ...pickerProps,
          photos: [{ id: keptImage.id, uri: keptImage.url }],
          onRemove: () => setKeptImage(undefined),
        }
      : pickerProps,
    prepareShipment,
  };
}
