import { normalizeInput, type JobStatus, type Shipment } from '@sootline/api-client';
import { z } from 'zod';

import { i18n } from '@/localization';

export type ShipmentKind = 'transport' | 'receipt';

/** Return the details that a move to `stage` can record, or undefined when it records none. */
export function getShipmentKind(stage: JobStatus): ShipmentKind | undefined {
  if (stage === 'Logistics' || stage === 'Delivery') return 'transport';
  return stage === 'Delivered' ? 'receipt' : undefined;
}

function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, { error: () => i18n.t('field.tooLong', { maxLength }) });
}

export const shipmentSchema = z.object({
  carrier: createTextSchema(100),
  docket_number: createTextSchema(40),
  challan_number: createTextSchema(40),
  eway_bill_number: z
    .string()
    .transform((text) => normalizeInput(text).replace(/[\s-]/g, ''))
    .refine((digits) => /^(\d{12})?$/.test(digits), {
      error: () => i18n.t('job-detail:shipment.invalidEwayBill'),
    }),
  receiver_name: createTextSchema(120),
});

export type ShipmentValues = z.output<typeof shipmentSchema>;

/** Return one line for each recorded detail. The text is empty when there are none. */
export function describeShipment(shipment: Shipment): string {
  return shipmentSchema
    .keyof()
    .options.filter((field) => shipment[field] !== '')
    .map((field) => i18n.t(`job-detail:shipment.summary.${field}`, { value: shipment[field] }))
    .join('\n');
}
