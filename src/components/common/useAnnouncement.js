import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has the screen reader say `text` whenever it changes. */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
