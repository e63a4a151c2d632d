import { GST_STATES } from '@sootline/api-client';
import { useTranslation } from 'react-i18next';

interface StateOption {
  value: string;
  label: string;
  description?: string;
}

/** A translated name has the English one as its description, so that either can be searched. */
export function useStateOptions(): StateOption[] {
  const { t, i18n } = useTranslation('states');
  return GST_STATES.map(({ code, name }) => ({
    value: code,
    label: `${t(code)} (${code})`,
    description: t(code) === name ? undefined : name,
  })).sort((first, second) => first.label.localeCompare(second.label, i18n.language));
}
