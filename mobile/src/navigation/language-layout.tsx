import { Fragment, type PropsWithChildren, type ReactElement } from 'react';

import { useLanguage } from '@/stores/language-context';

/**
 * Remount the children when the language changes. React Compiler memoises a call such as
 * `formatDate(timestamp)` by its arguments, so a render alone would keep the old language's text.
 */
function LanguageBoundary({ children }: PropsWithChildren): ReactElement {
  const language = useLanguage((state) => state.language);
  return <Fragment key={language}>{children}</Fragment>;
}

interface ScreenLayoutProps {
  route: { name: string };
  children: ReactElement;
}

/** A navigator's `screenLayout`. The tab navigator stays mounted, to keep its selected tab. */
export function renderLanguageLayout({ route, children }: ScreenLayoutProps): ReactElement {
  return route.name === '(tabs)' ? children : <LanguageBoundary>{children}</LanguageBoundary>;
}
