import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has a screen reader say the text when it appears. On iOS the `alert` role does not. */
export function useAnnouncement(text: string | false | undefined) {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
