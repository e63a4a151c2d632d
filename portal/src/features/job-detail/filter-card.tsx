import { Group, SimpleGrid, Stack, Text, Title } from '@mantine/core';
import type { JobFilter, JobImage, QcRound } from '@sootline/api-client';
import type { ReactNode } from 'react';

import { VerdictChip } from '@/components/job-chips';
import { OpenJobWarning } from '@/components/job-intake';
import { TextLink } from '@/components/ui/details';
import { Figure } from '@/components/ui/figure';
import { Notice } from '@/components/ui/notice';
import { PhotoGallery } from '@/components/ui/photo-gallery';
import { SectionCard } from '@/components/ui/section-card';
import {
  formatChange,
  formatMeasurement,
  formatPercent,
  formatTimestamp,
  joinDetails,
} from '@/lib/format';
import { CLEANING_METHOD_LABELS, FAILURE_REASON_LABELS, FILTER_TYPE_LABELS } from '@/lib/labels';
import { buildFilterPath } from '@/lib/paths';

/** A filter with each of its QC rounds, the latest first. */
export function FilterCard({
  filter,
  images,
}: {
  filter: JobFilter;
  images: JobImage[];
}): ReactNode {
  const filterImages = images.filter((image) => image.filter_id === filter.id);
  const intakeImages = filterImages.filter((image) => image.kind === 'intake');
  const rounds = [filter, ...filter.earlier_rounds].sort((a, b) => b.round_number - a.round_number);

  return (
    <SectionCard
      title={`${filter.serial} · ${FILTER_TYPE_LABELS[filter.type]}`}
      aside={
        <Group gap="sm" fz="sm" fw={500}>
          <TextLink to={buildFilterPath(filter.serial)}>History</TextLink>
          {rounds.length === 1 && <VerdictChip verdict={filter} />}
        </Group>
      }
    >
      <OpenJobWarning filter={filter} />
      {rounds.map((round) => (
        <Stack key={round.round_number} gap="xs">
          {rounds.length > 1 && (
            <Group gap="xs">
              <Title order={3} fz="sm">
                Round {round.round_number}
              </Title>
              <VerdictChip verdict={round} />
            </Group>
          )}
          <RoundResult round={round} />
          <LabelledPhotos
            label={round.is_not_cleaned ? 'At inspection' : 'After cleaning'}
            photos={filterImages.filter(
              (image) => image.kind === 'after' && image.round_number === round.round_number,
            )}
          />
        </Stack>
      ))}
      <LabelledPhotos label="Before cleaning" photos={intakeImages} />
    </SectionCard>
  );
}

function RoundResult({ round }: { round: QcRound }) {
  const pressures = [round.back_pressure_before_kpa, round.back_pressure_after_kpa] as const;
  const weights = [round.weight_before_kg, round.weight_after_kg] as const;
  const footnote = joinDetails(
    round.cleaning_method && `${CLEANING_METHOD_LABELS[round.cleaning_method]} cleaning`,
    round.checked_at && `Checked by ${round.checked_by_name}, ${formatTimestamp(round.checked_at)}`,
  );

  return (
    <>
      {[...pressures, ...weights].some((value) => value !== null) ? (
        <SimpleGrid cols={2} spacing="xs">
          <Figure
            value={formatPercent(round.back_pressure_reduction_percent)}
            label={`less back-pressure · ${formatChange(...pressures, 'kPa')}`}
          />
          <Figure
            value={formatMeasurement(round.mass_removed_grams, 'g')}
            label={`removed · ${formatChange(...weights, 'kg')}`}
          />
        </SimpleGrid>
      ) : (
        <Text size="sm" c="dimmed">
          No measurements have been recorded.
        </Text>
      )}
      {round.failure_reason && (
        <Notice tone="warning" title={`Reason: ${FAILURE_REASON_LABELS[round.failure_reason]}`}>
          {round.failure_note}
        </Notice>
      )}
      {footnote && (
        <Text size="xs" fw={500} c="dimmed">
          {footnote}
        </Text>
      )}
    </>
  );
}

function LabelledPhotos({ label, photos }: { label: string; photos: JobImage[] }) {
  if (photos.length === 0) return null;
  return (
    <Stack role="group" aria-label={label} gap={4}>
      <Text size="xs" fw={600}>
        {label}
      </Text>
      <PhotoGallery photos={photos} columnCount={7} />
    </Stack>
  );
}
