import { listCentres, type ApiClient, type Centre } from '@sootline/api-client';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { FilterSelect } from '@/components/ui/filter-select';
import { useApiClient } from '@/stores/api-context';

const MAX_PAGE_SIZE = 100;

interface CentreFilterProps {
  centreId: string | undefined;
  onChange: (centreId: string) => void;
}

export function CentreFilter({ centreId, onChange }: CentreFilterProps): ReactNode {
  const client = useApiClient();
  const { data } = useQuery({ queryKey: ['centre-names'], queryFn: () => listAllCentres(client) });
  const options: Record<string, string> = { '': 'All centres' };
  for (const { id, name } of data ?? []) options[id] = name;
  // The filter applies even while the names are loading, so it must not read "All centres".
  if (centreId) options[centreId] ??= 'One centre';

  return (
    <FilterSelect label="Show centre" options={options} value={centreId} onChange={onChange} />
  );
}

async function listAllCentres(client: ApiClient): Promise<Centre[]> {
  const centres: Centre[] = [];
  let cursor: string | undefined;
  do {
    const page = await listCentres(client, { page_size: MAX_PAGE_SIZE, cursor });
    centres.push(...page.results);
    cursor = page.next ?? undefined;
  } while (cursor);
  return centres.sort((a, b) => a.name.localeCompare(b.name));
}
