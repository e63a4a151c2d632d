import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Replaces the template's setting, which allows cleartext traffic to local addresses, for Metro. */
const HTTPS_ONLY_INFO_PLIST = {
  NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false },
};

/** Add to app.json what depends on the build's environment variables. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  const isHttps = apiUrl?.startsWith('https://') ?? false;
  if (process.env.NODE_ENV === 'production' && !isHttps) {
    throw new Error(
      `EXPO_PUBLIC_API_URL is ${apiUrl}. A release build requires an https:// origin.`,
    );
  }

  return {
    ...config,
    // Debug and Release share one Info.plist, so the server's scheme at prebuild decides. Android's
    // release manifest blocks cleartext traffic by itself.
    ios: {
      ...config.ios,
      infoPlist: { ...config.ios?.infoPlist, ...(isHttps && HTTPS_ONLY_INFO_PLIST) },
    },
    // Without the Firebase project's file, an Android build gets no pushes and otherwise works.
    android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_FILE },
  };
}
