import { NativeSelect } from '@mantine/core';
import type { ReactNode } from 'react';

import classes from './filter-controls.module.css';
import { Icon } from './icon';

interface FilterSelectProps {
  label: string;
  /** Labels by value, in display order. The empty value is the default. */
  options: Record<string, string>;
  value: string | undefined;
  onChange: (value: string) => void;
}

export function FilterSelect(props: FilterSelectProps): ReactNode {
  const { label, options, value = '', onChange } = props;
  return (
    <NativeSelect
      aria-label={label}
      size="md"
      classNames={{ input: classes.select }}
      data={Object.entries(options).map(([value, label]) => ({ value, label }))}
      data-active={value !== '' || undefined}
      rightSection={<Icon name="keyboardArrowDown" />}
      value={value}
      onChange={(event) => onChange(event.currentTarget.value)}
    />
  );
}
