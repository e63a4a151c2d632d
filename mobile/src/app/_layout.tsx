import { ErrorScreen } from '@/navigation/error-screen';

export { RootNavigator as default } from '@/navigation/root-navigator';

// Each screen has a boundary of its own. The exported one catches an error in a layout.
export const unstable_settings = { screenErrorBoundary: ErrorScreen };
export const ErrorBoundary = ErrorScreen;
