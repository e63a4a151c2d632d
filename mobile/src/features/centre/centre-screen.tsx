import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PeriodTabs } from '@/components/period-tabs';
import { QueryPlaceholder, RefetchWarning } from '@/components/query-placeholder';
import { Screen, useGoBack } from '@/components/ui';
import { useCurrentUser } from '@/hooks/use-current-user';
import type { Period } from '@/lib/period';

import { CentreFigures } from './centre-figures';
import { useCentre, useCentreFigures } from './centre-queries';
import { IntakeCard } from './intake-card';

export function CentreScreen(): ReactElement {
  const { t } = useTranslation('centre');
  const goBack = useGoBack();
  const { centre, role } = useCurrentUser();
  if (!centre) throw new Error(`A user with role ${role} has no centre.`);
  const [period, setPeriod] = useState<Period>('month');
  const centreQuery = useCentre(centre.id);
  const figuresQuery = useCentreFigures(period);

  return (
    <Screen
      title={t('link')}
      subtitle={centre.name}
      onBack={goBack}
      onRefresh={() => Promise.all([centreQuery.refetch(), figuresQuery.refetch()])}
    >
      {centreQuery.data ? (
        <>
          <RefetchWarning query={centreQuery.isRefetchError ? centreQuery : figuresQuery} />
          <IntakeCard centre={centreQuery.data} />
          <PeriodTabs value={period} onChange={setPeriod} />
          {figuresQuery.data ? (
            <CentreFigures analytics={figuresQuery.data} />
          ) : (
            <QueryPlaceholder query={figuresQuery} />
          )}
        </>
      ) : (
        <QueryPlaceholder query={centreQuery} />
      )}
    </Screen>
  );
}
