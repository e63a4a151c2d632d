import { listCities, type City } from '@sootline/api-client';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useDebouncedSearch } from '@/hooks/use-debounced-search';
import { useIsOnline } from '@/hooks/use-is-online';
import { useApiClient } from '@/stores/account-context';

const MIN_SEARCH_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 4;

export type OriginCityState = {
  text: string;
  setText: (text: string) => void;
  /** The selected suggestion or, until one is selected, the best match for `text`. */
  city: City | undefined;
  suggestions: City[];
  selectCity: (city: City) => void;
  isUnknown: boolean;
  error: Error | null;
};

export function formatCityName(city: City): string {
  return `${city.name}, ${city.state}`;
}

/** `rememberedCity` counts as selected until the user types. */
export function useOriginCity(rememberedCity: City | undefined): OriginCityState {
  const client = useApiClient();
  const isOnline = useIsOnline();
  const [typedText, setTypedText] = useState<string>();
  const [pickedCity, selectCity] = useState<City>();
  const selectedCity = typedText === undefined ? rememberedCity : pickedCity;
  const search = useDebouncedSearch(typedText ?? '');
  const isSearching = selectedCity === undefined && search.length >= MIN_SEARCH_LENGTH;
  const query = useQuery({
    queryKey: ['cities', search],
    queryFn: () => listCities(client, { search }),
    select: (page) => page.results.slice(0, MAX_SUGGESTION_COUNT),
    enabled: isSearching,
    placeholderData: keepPreviousData,
    meta: { isPersisted: false },
  });
  const suggestions = isSearching ? query.data : undefined;

  return {
    text: selectedCity ? formatCityName(selectedCity) : (typedText ?? ''),
    setText: (text) => {
      setTypedText(text);
      selectCity(undefined);
    },
    city: selectedCity ?? suggestions?.[0],
    suggestions: suggestions ?? [],
    selectCity,
    isUnknown: suggestions?.length === 0,
    error: isSearching && isOnline ? query.error : null,
  };
}
