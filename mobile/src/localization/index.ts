export { getErrorCodeMessage, getErrorMessage } from './error-message';
export { applyLanguage, i18n } from './i18n';
export { findSupportedLanguage, LANGUAGE_NAMES, LANGUAGES, type Language } from './languages';
