import Constants from 'expo-constants';

/** app.json's `version`. */
export const APP_VERSION = Constants.expoConfig?.version ?? 'unknown';
