import { useSearchParams } from 'react-router';

/** Return a function that sets one query parameter, or removes it if `value` is empty. */
export function useSearchParamSetter(): (name: string, value: string) => void {
  const [searchParams, setSearchParams] = useSearchParams();

  return (name, value) => {
    const nextParams = new URLSearchParams(searchParams);
    if (value) nextParams.set(name, value);
    else nextParams.delete(name);
    // Back leaves the page, instead of undoing each keystroke.
    setSearchParams(nextParams, { replace: true });
  };
}
