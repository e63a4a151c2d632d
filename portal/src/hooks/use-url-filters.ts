import { useNavigate, useSearchParams } from 'react-router';
import type { ZodType } from 'zod';

import { useSearchParamSetter } from './use-search-param-setter';

type FilterSchemas<Values> = { [Name in keyof Values]: ZodType<Values[Name]> };

export interface FilterState {
  isActive: boolean;
  /** Removes the search term as well. */
  clear: () => void;
}

interface UrlFilters<Values> extends FilterState {
  values: Partial<Values>;
  /** An empty `value` removes the filter. */
  setValue: (name: keyof Values & string, value: string) => void;
}

/** Keep a page's filters in its query string. A value that its schema refuses is ignored. */
export function useUrlFilters<Values>(schemas: FilterSchemas<Values>): UrlFilters<Values> {
  const [searchParams] = useSearchParams();
  const setSearchParam = useSearchParamSetter();
  const navigate = useNavigate();
  const values: Partial<Values> = {};
  for (const name in schemas) {
    const result = schemas[name].safeParse(searchParams.get(name) ?? undefined);
    if (result.success) values[name] = result.data;
  }

  return {
    values,
    setValue: setSearchParam,
    isActive: Object.keys(values).length > 0,
    clear: () => navigate({ search: '' }, { replace: true }),
  };
}
