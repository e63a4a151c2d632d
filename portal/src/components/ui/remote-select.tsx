import { Loader, Select, type SelectProps } from '@mantine/core';
import { useQuery, type QueryKey } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { useLocalSearch } from '@/hooks/use-search';
import { getErrorMessage } from '@/lib/error-messages';

import { Icon } from './icon';

interface RemoteSelectProps<Item> extends Pick<
  SelectProps,
  'label' | 'placeholder' | 'description' | 'error' | 'display'
> {
  /** The form field's name, by which a form finds the input to focus. */
  fieldName: string;
  queryKey: QueryKey;
  searchItems: (term: string) => Promise<{ results: Item[] }>;
  toOption: (item: Item) => { value: string; label: string };
  getEmptyMessage: (term: string) => string;
  defaultItem: Item | null;
  onSelect: (item: Item) => void;
}

/** A select whose options the server searches as the admin types. */
export function RemoteSelect<Item>(props: RemoteSelectProps<Item>): ReactNode {
  const {
    fieldName,
    queryKey,
    searchItems,
    toOption,
    getEmptyMessage,
    defaultItem,
    onSelect,
    ...selectProps
  } = props;
  const [selectedOption, setSelectedOption] = useState(defaultItem && toOption(defaultItem));
  const search = useLocalSearch();
  const term = search.term === selectedOption?.label ? '' : search.term;
  const { data, error, isFetching } = useQuery({
    queryKey: [...queryKey, term],
    queryFn: () => searchItems(term),
  });
  const isDebouncing = search.term !== search.text.trim();
  // An earlier term's options are hidden, so that a quick click cannot select one of them.
  const items = isDebouncing ? [] : (data?.results ?? []);
  const options = items.map(toOption);
  const isSearching = isFetching || isDebouncing;

  function selectValue(value: string | null) {
    const item = items.find((candidate) => toOption(candidate).value === value);
    if (!item) return;
    setSelectedOption(toOption(item));
    onSelect(item);
  }

  function getNothingFoundMessage() {
    if (isSearching) return 'Searching…';
    return error ? getErrorMessage(error) : getEmptyMessage(term);
  }

  return (
    <Select
      {...selectProps}
      data-path={fieldName}
      searchable
      allowDeselect={false}
      checkIconPosition="right"
      // Mantine takes the input's text from `data`, so the selection is always part of it.
      data={[
        ...options.filter((option) => option.value !== selectedOption?.value),
        ...(selectedOption ? [selectedOption] : []),
      ]}
      filter={() => options}
      value={selectedOption?.value ?? null}
      onChange={selectValue}
      searchValue={search.text}
      onSearchChange={search.setText}
      onFocus={(event) => event.currentTarget.select()}
      nothingFoundMessage={getNothingFoundMessage()}
      rightSection={isFetching ? <Loader size="xs" /> : <Icon name="search" />}
    />
  );
}
