import {
  advanceJob,
  type AdvanceRequest,
  type JobDetail,
  type JobStatus,
} from '@sootline/api-client';
import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { JobLoader } from '@/components/job-loader';
import { Card, FormTextField } from '@/components/ui';
import { useGoBackWhen } from '@/hooks/use-go-back-when';

import { JobActionScreen } from './job-action-screen';
import { getShipmentKind, type ShipmentKind } from './shipment';
import { ShipmentFields } from './shipment-fields';
import { useAdvanceRequirement } from './use-blocked-reason';
import { useShipmentForm, type ShipmentFormValues } from './use-shipment-form';
import { useStageAction } from './use-stage-action';

/** Advance Stage for the stages that record shipment details. */
export function AdvanceScreen(): ReactNode {
  const { t } = useTranslation('job-detail');
  return <JobLoader title={t('advance.submit')}>{(job) => <NextStage job={job} />}</JobLoader>;
}

function NextStage({ job }: { job: JobDetail }) {
  // The stage is fixed on opening, so that the form never confirms a later one.
  const [stage] = useState(job.next_status);
  const kind = stage && getShipmentKind(stage);
  if (!stage || !kind) return <Redirect href={`/jobs/${job.id}`} />;
  return <AdvanceForm job={job} stage={stage} kind={kind} />;
}

interface AdvanceFormProps {
  job: JobDetail;
  stage: JobStatus;
  kind: ShipmentKind;
}

function AdvanceForm({ job, stage, kind }: AdvanceFormProps) {
  const { t } = useTranslation(['job-detail', 'common']);
  const shipmentForm = useShipmentForm(job, stage);
  const { form, draft, prepareShipment } = shipmentForm;
  const write = useStageAction<AdvanceRequest & ShipmentFormValues>(
    job,
    async (client, jobId, body) =>
      advanceJob(client, jobId, { ...body, shipment: await prepareShipment(body.shipment) }),
  );
  const requirement = useAdvanceRequirement(job);
  const stageName = t(`common:status.${stage}`);
  // A colleague's change ends the form too.
  useGoBackWhen(job.next_status !== stage);

  async function sendAdvance(values: ShipmentFormValues) {
    const successMessage = t('advance.done', { stage: stageName });
    if (await write.sendAction({ ...values, to_status: stage }, successMessage)) {
      draft.deleteDraft();
    }
  }

  return (
    <JobActionScreen
      job={job}
      title={t('advance.action', { stage: stageName })}
      introduction={t(
        stage === 'Delivery' ? 'advance.deliveryDescription' : 'advance.shipmentDescription',
      )}
      submitLabel={t('advance.submit')}
      write={write}
      refusalReason={requirement}
      draft={draft}
      onSubmit={form.handleSubmit(sendAdvance)}
    >
      <Card>
        <ShipmentFields kind={kind} shipmentForm={shipmentForm} />
        <FormTextField form={form} name="note" label={t('advance.note')} multiline />
      </Card>
    </JobActionScreen>
  );
}
