import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say a reply once it has ended, rather than piece by piece. */
export function SpokenReply({ text }: { text: string }) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return null;
}
