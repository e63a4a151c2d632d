export function createFakeLinking() {
  let linkListener: ((url: string) => void) | null = null;
  const fake = {
    launchUrl: '/',
    openUrl: jest.fn(async () => {}),
    openSettings: jest.fn(async () => {}),
    subscribe(listener: (url: string) => void) {
      linkListener = listener;
      listener(fake.launchUrl);
      return () => (linkListener = null);
    },
    receiveLink: (url: string) => linkListener?.(url),
  };
  return fake;
}
