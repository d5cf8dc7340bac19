import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Gives VoiceOver the behaviour of `aria-live`, which only Android implements. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    }
  }, [text]);
}
