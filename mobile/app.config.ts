import type { ConfigContext, ExpoConfig } from 'expo/config';

/**
 * Fail a release bundle whose server is not on HTTPS. Android's release manifest blocks cleartext
 * traffic, but iOS allows it to local addresses in every build, for Metro.
 */
function checkReleaseApiUrl(): void {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL is ${apiUrl}. A release build requires an https:// origin.`,
    );
  }
}

/**
 * Add the Firebase project's file to app.json. Without it, an Android build gets no pushes and
 * otherwise works. iOS needs no file: the APNs key is the server's.
 */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  checkReleaseApiUrl();
  return {
    ...config,
    android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_FILE },
  };
}
