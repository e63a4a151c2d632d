import { Button } from '@mantine/core';
import type { ReactNode } from 'react';

interface AuthActionsProps {
  submitLabel: string;
  isPending: boolean;
  onBack: () => void;
}

export function AuthActions({ submitLabel, isPending, onBack }: AuthActionsProps): ReactNode {
  return (
    <>
      <Button type="submit" loading={isPending}>
        {submitLabel}
      </Button>
      <Button variant="default" onClick={onBack}>
        Back
      </Button>
    </>
  );
}
