import { Divider, Group, SimpleGrid, Stack, Text, Title } from '@mantine/core';
import { joinDetails, type JobFilter, type JobImage, type QcRound } from '@sootline/api-client';
import { Fragment, type ReactNode } from 'react';

import { VerdictChip } from '@/components/job-chips';
import { OpenJobWarning } from '@/components/job-intake';
import { Caption } from '@/components/ui/caption';
import { TextLink } from '@/components/ui/details';
import { EmptyText } from '@/components/ui/empty-text';
import { Figure, FigureRow } from '@/components/ui/figure';
import { Notice } from '@/components/ui/notice';
import { PhotoGallery } from '@/components/ui/photo-gallery';
import { SectionCard } from '@/components/ui/section-card';
import { formatChange, formatMeasurement, formatPercent, formatTimestamp } from '@/lib/format';
import { CLEANING_METHOD_LABELS, FAILURE_REASON_LABELS, FILTER_TYPE_LABELS } from '@/lib/labels';
import { buildFilterPath } from '@/lib/paths';

interface FilterCardProps {
  filter: JobFilter;
  images: JobImage[];
}

/** A filter's overall result, then each of its QC rounds, the latest first. */
export function FilterCard({ filter, images }: FilterCardProps): ReactNode {
  const filterImages = images.filter((image) => image.filter_id === filter.id);
  const intakeImages = filterImages.filter((image) => image.kind === 'intake');
  const rounds = [filter, ...filter.earlier_rounds].sort((a, b) => b.round_number - a.round_number);

  return (
    <SectionCard
      title={`${filter.serial} · ${FILTER_TYPE_LABELS[filter.type]}`}
      aside={
        <Group gap="sm" fz="sm" fw={500}>
          <TextLink to={buildFilterPath(filter.serial)}>History</TextLink>
          <VerdictChip verdict={filter} />
        </Group>
      }
    >
      <OpenJobWarning filter={filter} />
      <OverallFigures filter={filter} />
      {rounds.map((round) => (
        <Fragment key={round.round_number}>
          {rounds.length > 1 && <RoundHeading round={round} />}
          <RoundNotes round={round} />
          <RoundPhotos
            photosByLabel={{
              'Before cleaning': round === rounds.at(-1) ? intakeImages : [],
              [round.is_not_cleaned ? 'At inspection' : 'After cleaning']: filterImages.filter(
                (image) => image.kind === 'after' && image.round_number === round.round_number,
              ),
            }}
          />
        </Fragment>
      ))}
    </SectionCard>
  );
}

/** From the first before values of any round to the latest after values. */
function OverallFigures({ filter }: { filter: JobFilter }) {
  const pressures = [filter.initial_back_pressure_kpa, filter.back_pressure_after_kpa] as const;
  const weights = [filter.initial_weight_kg, filter.weight_after_kg] as const;

  if ([...pressures, ...weights].every((value) => value === null)) {
    return <EmptyText>No measurements have been recorded.</EmptyText>;
  }
  const hasAfterValues = filter.back_pressure_after_kpa !== null || filter.weight_after_kg !== null;
  if (filter.is_not_cleaned || !hasAfterValues) {
    return (
      <FigureRow>
        <Figure
          value={formatMeasurement(filter.initial_back_pressure_kpa, 'kPa')}
          label="back-pressure on arrival"
        />
        <Figure
          value={formatMeasurement(filter.initial_weight_kg, 'kg')}
          label="weight on arrival"
        />
      </FigureRow>
    );
  }
  return (
    <FigureRow>
      <Figure
        value={formatPercent(filter.back_pressure_reduction_percent)}
        label={`less back-pressure · ${formatChange(...pressures, 'kPa')}`}
      />
      <Figure
        value={formatMeasurement(filter.mass_removed_grams, 'g')}
        label={`removed · ${formatChange(...weights, 'kg')}`}
      />
    </FigureRow>
  );
}

function RoundHeading({ round }: { round: QcRound }) {
  const { back_pressure_before_kpa: pressure, weight_before_kg: weight } = round;
  return (
    <>
      <Divider />
      <Group gap="xs">
        <Title order={3} fz="sm">
          Round {round.round_number}
        </Title>
        <VerdictChip verdict={round} />
        <Text size="sm" ml="auto">
          {joinDetails(
            pressure && formatChange(pressure, round.back_pressure_after_kpa, 'kPa'),
            weight && formatChange(weight, round.weight_after_kg, 'kg'),
          )}
        </Text>
      </Group>
    </>
  );
}

function RoundNotes({ round }: { round: QcRound }) {
  const footnote = joinDetails(
    round.cleaning_method && `${CLEANING_METHOD_LABELS[round.cleaning_method]} cleaning`,
    round.checked_at && `Checked by ${round.checked_by_name}, ${formatTimestamp(round.checked_at)}`,
  );
  return (
    <>
      {round.failure_reason && (
        <Notice tone="warning" title={`Reason: ${FAILURE_REASON_LABELS[round.failure_reason]}`}>
          {round.failure_note}
        </Notice>
      )}
      {footnote && <Caption>{footnote}</Caption>}
    </>
  );
}

function RoundPhotos({ photosByLabel }: { photosByLabel: Record<string, JobImage[]> }) {
  const groups = Object.entries(photosByLabel).filter(([, photos]) => photos.length > 0);
  if (groups.length === 0) return null;
  return (
    <SimpleGrid cols={2} spacing="xs">
      {groups.map(([label, photos]) => (
        <Stack key={label} role="group" aria-label={label} gap={4}>
          <Text size="xs" fw={600}>
            {label}
          </Text>
          <PhotoGallery photos={photos} columnCount={3} />
        </Stack>
      ))}
    </SimpleGrid>
  );
}
