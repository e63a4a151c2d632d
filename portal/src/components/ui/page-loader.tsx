import { Center, Loader } from '@mantine/core';

export function PageLoader() {
  return (
    <Center role="status" aria-label="Loading" h="80dvh">
      <Loader />
    </Center>
  );
}
