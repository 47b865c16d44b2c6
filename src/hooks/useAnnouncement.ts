import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader speak each new `message`. Unlike `aria-live`, it also works on iOS. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message !== undefined) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
