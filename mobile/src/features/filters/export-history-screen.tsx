import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FileButtons } from '@/components/file-buttons';
import { PeriodTabs } from '@/components/period-tabs';
import {
  Button,
  Card,
  ChoiceButtons,
  Column,
  Notice,
  Screen,
  Text,
  useGoBack,
} from '@/components/ui';
import { useIsOnline } from '@/hooks/use-is-online';
import { getErrorMessage } from '@/localization';

import { ExportedFileCard, ExportProgressCard } from './export-status';
import { useHistoryExport } from './use-history-export';
import type { ExportOptions } from './use-history-export';

const FORMATS = ['xlsx', 'csv'] as const;

export function ExportHistoryScreen(): ReactElement {
  const { t } = useTranslation(['filters', 'common']);
  const goBack = useGoBack();
  const isOnline = useIsOnline();
  const [options, setOptions] = useState<ExportOptions>({ format: 'xlsx', period: 'all' });
  const { startExport, resetExport, isRunning, progress, result, error } = useHistoryExport();
  const hasRows = result !== undefined && result.rowCount > 0;

  function changeOptions(changes: Partial<ExportOptions>): void {
    resetExport();
    setOptions({ ...options, ...changes });
  }

  function renderFooter() {
    if (hasRows) return <FileButtons file={result.file} mainAction="share" />;
    if (isRunning) {
      return (
        <Button label={t('common:actions.cancel')} variant="secondary" onPress={resetExport} />
      );
    }
    return (
      <>
        {error && isOnline && <Notice tone="danger" message={getErrorMessage(error)} />}
        {result && <Notice tone="warning" message={t('export.noRows')} />}
        <Button
          label={t('export.action')}
          isDisabled={!isOnline}
          onPress={() => startExport(options)}
        />
      </>
    );
  }

  return (
    <Screen
      title={t('export.title')}
      onBack={goBack}
      footerHint={isOnline || hasRows || isRunning ? undefined : t('export.offline')}
      footer={renderFooter()}
    >
      <Card>
        <Text color="textSecondary">{t('export.message')}</Text>
        <Column gap="sm">
          <Text variant="label">{t('export.period')}</Text>
          <PeriodTabs value={options.period} onChange={(period) => changeOptions({ period })} />
        </Column>
        <Column gap="sm">
          <Text variant="label">{t('export.format')}</Text>
          <ChoiceButtons
            label={t('export.format')}
            options={FORMATS.map((value) => ({ value, label: t(`export.formats.${value}`) }))}
            value={options.format}
            onChange={(format) => changeOptions({ format })}
          />
        </Column>
      </Card>
      {isRunning && <ExportProgressCard progress={progress} />}
      {hasRows && <ExportedFileCard {...result} />}
    </Screen>
  );
}
