import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Without `queue`, VoiceOver cuts off one message with the next, such as an alert with a toast. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

/** Has the screen reader speak `message` when it first appears and whenever it changes. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}
