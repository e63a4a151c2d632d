import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Announce `message` to VoiceOver. React Native implements `aria-live` on Android only. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
  }, [message]);
}
