import { useSearchParams } from 'react-router';

import { ADD_PARAM } from '@/lib/paths';

import { useSearchParamSetter } from './use-search-param-setter';

interface AddDialogState {
  isOpen: boolean;
  open: () => void;
  close: () => void;
}

/** Keep the state of a page's Add dialog in the URL, so that a link can open it. */
export function useAddDialog(): AddDialogState {
  const [searchParams] = useSearchParams();
  const setSearchParam = useSearchParamSetter();
  return {
    isOpen: searchParams.has(ADD_PARAM),
    open: () => setSearchParam(ADD_PARAM, '1'),
    close: () => setSearchParam(ADD_PARAM, ''),
  };
}
