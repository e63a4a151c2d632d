export { AccountLayout as default } from '@/navigation/account-layout';

// A deep link to a job opens above the tabs, so that Back leads to the list.
export const unstable_settings = { anchor: '(tabs)' };
