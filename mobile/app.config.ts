import type { ConfigContext, ExpoConfig } from 'expo/config';

/**
 * Add the Firebase project's file to app.json. Without it, an Android build gets no pushes and
 * otherwise works. iOS needs no file: the APNs key is the server's.
 */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  return {
    ...config,
    android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_FILE },
  };
}
