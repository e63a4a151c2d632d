import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';

import { colors, radii } from '@/theme';

import { Card } from './card';
import { Column, Row } from './layout';

type SkeletonProps = { height: number; width?: DimensionValue; radius?: number };

function Skeleton({ height, width = '100%', radius = radii.sm }: SkeletonProps): ReactElement {
  return <View style={{ height, width, borderRadius: radius, backgroundColor: colors.disabled }} />;
}

function LoadingRegion({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();

  return (
    <Column accessible role="progressbar" aria-label={t('state.loading')} aria-busy>
      {children}
    </Column>
  );
}

function SkeletonLines(): ReactElement {
  return (
    <Column style={{ flexGrow: 1 }}>
      <Skeleton height={16} width="55%" />
      <Skeleton height={12} width="80%" />
    </Column>
  );
}

/** Stands in for job cards. */
export function SkeletonCards({ count = 3 }: { count?: number }): ReactElement {
  return (
    <LoadingRegion>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <Skeleton height={52} width={52} radius={radii.md} />
            <SkeletonLines />
          </Row>
          <Skeleton height={5} />
          <Row justify="space-between">
            <Skeleton height={12} width="38%" />
            <Skeleton height={12} width="20%" />
          </Row>
        </Card>
      ))}
    </LoadingRegion>
  );
}

/** Stands in for cards of text. */
export function SkeletonTextCards({ count = 3 }: { count?: number }): ReactElement {
  return (
    <LoadingRegion>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <SkeletonLines />
        </Card>
      ))}
    </LoadingRegion>
  );
}
