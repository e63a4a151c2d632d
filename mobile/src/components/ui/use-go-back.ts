import { useRouter } from 'expo-router';

/** A screen opened by a link has no previous screen, so going back opens the start route. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
