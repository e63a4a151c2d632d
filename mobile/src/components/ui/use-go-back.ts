import { useNavigation, useRouter } from 'expo-router';

/** A screen opened by a link has no previous screen, so going back opens the start route. */
export function useGoBack(): () => void {
  const router = useRouter();
  const navigation = useNavigation();
  return () => {
    // A response can arrive after the user has left, and must not close another screen.
    if (!navigation.isFocused()) return;
    if (router.canGoBack()) router.back();
    else router.replace('/');
  };
}
