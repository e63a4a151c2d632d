import { Anchor } from '@mantine/core';
import type { ComponentProps, ReactNode } from 'react';

/** A button that looks like a link, for a minor action. */
export function TextButton(props: ComponentProps<'button'>): ReactNode {
  return <Anchor component="button" type="button" size="sm" fw={600} {...props} />;
}
