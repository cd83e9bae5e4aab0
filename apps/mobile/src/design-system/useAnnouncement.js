import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

// iOS has no live regions, so a message that appears on its own has to be spoken outright.
export default function useAnnouncement(message) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
