import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/** Reads each new `message` aloud on iOS, which ignores `aria-live`. */
export function useAnnouncement(message: string | undefined) {
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
