import type { Centre } from '@sootline/api-client';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BarRow } from '@/components/bar-row';
import { Card, Chip, Divider, showToast, SwitchField } from '@/components/ui';
import { getErrorMessage } from '@/localization';

import { useIntakeUpdate } from './centre-queries';

const STATUS_TONES = { open: 'success', paused: 'warning', inactive: 'danger' } as const;

function getIntakeStatus({ is_active, is_accepting_jobs }: Centre): keyof typeof STATUS_TONES {
  if (!is_active) return 'inactive';
  return is_accepting_jobs ? 'open' : 'paused';
}

export function IntakeCard({ centre }: { centre: Centre }): ReactElement {
  const { t } = useTranslation('centre', { keyPrefix: 'intake' });
  const update = useIntakeUpdate(centre.id);
  const status = getIntakeStatus(centre);
  const { open_job_count: openCount, capacity } = centre;

  function setIntake(isAccepting: boolean): void {
    update.mutateAsync(isAccepting).then(
      () => showToast(t(isAccepting ? 'wasResumed' : 'wasPaused')),
      (error: unknown) => showToast(getErrorMessage(error), 'error'),
    );
  }

  return (
    <Card title={t('title')} accessory={<Chip tone={STATUS_TONES[status]} label={t(status)} />}>
      <SwitchField
        label={t('label')}
        description={t(`${status}Detail`)}
        value={update.isPending ? update.variables : status === 'open'}
        isDisabled={update.isPending || status === 'inactive'}
        onChange={setIntake}
      />
      {openCount !== null && (
        <>
          <Divider />
          <BarRow
            label={t('load')}
            value={t('loadValue', { openCount, capacity })}
            fraction={openCount / capacity}
            color={centre.capacity_status === 'busy' ? 'accent' : 'primary'}
          />
        </>
      )}
    </Card>
  );
}
