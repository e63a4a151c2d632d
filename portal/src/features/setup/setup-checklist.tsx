import { Box, Center, Group, SimpleGrid, Stack, Text, VisuallyHidden } from '@mantine/core';
import type { ReactNode } from 'react';

import { CaptionedText } from '@/components/ui/captioned-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { LinkButton } from '@/components/ui/link-button';
import { buildAddPath } from '@/lib/paths';
import { colors } from '@/theme/tokens';

import { useSetupStep } from './use-setup-step';

const TITLE = 'Set up Sootline';

const STEPS = [
  {
    name: 'centre',
    title: 'Add your first centre',
    description: 'Customers choose a centre for each job.',
    actionLabel: 'Add a centre',
    path: buildAddPath('/centres'),
  },
  {
    name: 'staff',
    title: 'Add its staff',
    description: 'They work on its jobs in the phone app.',
    actionLabel: 'Add staff',
    path: buildAddPath('/employees'),
  },
];

const MARKER_COLORS = {
  done: { bg: colors.primary, c: colors.card },
  current: { bg: colors.accent, c: colors.text },
  upcoming: { bg: colors.cardBorder, c: colors.text },
};

/** Leads a new installation's admin to a centre and its staff. Renders nothing once they exist. */
export function SetupChecklist(): ReactNode {
  const currentStep = useSetupStep();
  const currentIndex = STEPS.findIndex(({ name }) => name === currentStep);
  if (currentIndex === -1) return null;

  function getStatus(index: number) {
    if (index < currentIndex) return 'done';
    return index === currentIndex ? 'current' : 'upcoming';
  }

  return (
    <Card p="lg" mb={24} className="fade-in">
      <Stack component="section" aria-label={TITLE} gap="sm">
        <div>
          <Text size="lg" fw={700}>
            {TITLE}
          </Text>
          <Text size="sm" c="dimmed">
            Two steps, and you are ready for your customers’ first job.
          </Text>
        </div>
        <SimpleGrid component="ol" cols={{ base: 1, md: 2 }} spacing="xs" m={0} p={0}>
          {STEPS.map((step, index) => (
            <StepRow key={step.name} step={step} number={index + 1} status={getStatus(index)} />
          ))}
        </SimpleGrid>
      </Stack>
    </Card>
  );
}

interface StepRowProps {
  step: (typeof STEPS)[number];
  number: number;
  status: keyof typeof MARKER_COLORS;
}

function StepRow({ step, number, status }: StepRowProps) {
  const isCurrent = status === 'current';
  return (
    <Group
      component="li"
      aria-current={isCurrent ? 'step' : undefined}
      gap="sm"
      p="sm"
      bdrs="md"
      bg={isCurrent ? colors.selectedRow : colors.inset}
    >
      <Center aria-hidden w={28} h={28} bdrs="xl" fz="sm" fw={700} {...MARKER_COLORS[status]}>
        {status === 'done' ? <Icon name="check" /> : number}
      </Center>
      <Box flex={1}>
        <CaptionedText caption={step.description}>
          {step.title}
          {status === 'done' && <VisuallyHidden>: done</VisuallyHidden>}
        </CaptionedText>
      </Box>
      {isCurrent && <LinkButton to={step.path}>{step.actionLabel}</LinkButton>}
    </Group>
  );
}
