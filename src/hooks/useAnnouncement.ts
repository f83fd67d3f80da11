import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has a screen reader speak `message` when it appears; iOS has no live regions.
 * A change of its text is not announced, because it may be a countdown.
 */
export function useAnnouncement(message: string | undefined): void {
  const hasMessage = message !== undefined;
  const announceMessage = useEffectEvent(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  });
  useEffect(() => announceMessage(), [hasMessage]);
}
