import { CloseButton, TextInput } from '@mantine/core';
import { MAX_SEARCH_LENGTH } from '@sootline/api-client';
import type { ReactNode } from 'react';

import type { Search } from '@/hooks/use-search';

import { Icon } from './icon';

interface SearchInputProps {
  placeholder: string;
  search: Search;
}

export function SearchInput({
  placeholder,
  search: { text, setText },
}: SearchInputProps): ReactNode {
  return (
    <TextInput
      role="searchbox"
      aria-label={`Search: ${placeholder}`}
      placeholder={placeholder}
      autoComplete="off"
      spellCheck={false}
      maxLength={MAX_SEARCH_LENGTH}
      w={{ base: 280, lg: 310 }}
      leftSection={<Icon name="search" />}
      rightSection={text && <CloseButton aria-label="Clear" onClick={() => setText('')} />}
      value={text}
      onChange={(event) => setText(event.currentTarget.value)}
    />
  );
}
