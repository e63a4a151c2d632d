import { Center, Loader } from '@mantine/core';
import type { ReactNode } from 'react';

export function PageLoader(): ReactNode {
  return (
    <Center role="status" aria-label="Loading" h="80dvh">
      <Loader />
    </Center>
  );
}
