import { useCallback } from 'react';
import type { PushData } from '../../device/notifications';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useUser } from '../../hooks/useUser';

/** Returns the function that opens the screen of a push or of a row in the notification list. */
export function useOpenNotification(): (data: PushData) => void {
  const navigation = useAppNavigation();
  const { role, profile } = useUser();
  const hasSeekerScreens = profile !== null;
  const hasChatScreen = hasSeekerScreens || role === 'recruiter';

  return useCallback(
    (data) => {
      if (data.kind === 'message_received') {
        if (hasChatScreen) navigation.navigate('Chat', { conversationId: data.conversationId });
        return;
      }
      if (!hasSeekerScreens) return;

      const params = { fairId: data.fairId };
      switch (data.kind) {
        case 'points_changed':
          return navigation.navigate('SeekerTabs', { screen: 'Points', params }, { pop: true });
        case 'exhibitors_published':
          return navigation.navigate('SeekerTabs', { screen: 'Exhibitors', params }, { pop: true });
        case 'fair_today':
          return navigation.navigate('CheckInCode', params);
        default:
          return navigation.navigate('FairDetail', params);
      }
    },
    [hasChatScreen, hasSeekerScreens, navigation],
  );
}
