import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has the screen reader speak `message` when it appears or changes. Other tabs and covered screens
 * stay mounted, and do not speak.
 */
export function useAnnouncement(message: string | undefined): void {
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    if (message && (navigation?.isFocused() ?? true)) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, navigation]);
}
