/** Return the server's origin from EXPO_PUBLIC_API_URL, which Metro inlines when it bundles. */
export function getApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) {
    throw new Error(
      'EXPO_PUBLIC_API_URL is not set. Expected an origin such as https://example.com.',
    );
  }
  return apiUrl.replace(/\/+$/, '');
}
