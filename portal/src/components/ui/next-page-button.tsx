import { Button, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';

import type { PagedRows } from '@/hooks/use-paged-rows';

interface NextPageButtonProps {
  label: string;
  pagedRows: PagedRows<unknown>;
}

export function NextPageButton({ label, pagedRows }: NextPageButtonProps): ReactNode {
  const { isFetchingNextPage, hasNextPageFailed, fetchNextPage } = pagedRows;
  return (
    <Stack align="center" gap="xs">
      {hasNextPageFailed && !isFetchingNextPage && (
        <Text role="alert" size="sm" fw={500} c="danger">
          Could not load more. Try again.
        </Text>
      )}
      <Button variant="default" loading={isFetchingNextPage} onClick={fetchNextPage}>
        {label}
      </Button>
    </Stack>
  );
}
