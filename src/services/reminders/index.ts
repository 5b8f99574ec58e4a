import * as Notifications from 'expo-notifications';

import type { Reminders } from './types';

const ID = 'daily-review';

// Without a handler, a reminder that falls due while the app is open is dropped. A sound would spoil a take.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** A local notification each day. Null where the platform has none. */
export const reminders: Reminders | null = {
  async schedule(time) {
    // Android asks for permission only once a channel exists. Elsewhere this does nothing.
    await Notifications.setNotificationChannelAsync(ID, {
      name: 'Review reminders',
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    if (!(await Notifications.requestPermissionsAsync()).granted) return false;
    const [hour, minute] = time.split(':').map(Number);
    // Reusing the identifier replaces the earlier reminder.
    await Notifications.scheduleNotificationAsync({
      identifier: ID,
      content: { title: 'Time to review', body: 'Say your starred lines once more.' },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DAILY, hour, minute, channelId: ID },
    });
    return true;
  },
  cancel: () => Notifications.cancelScheduledNotificationAsync(ID),
  permitted: async () => (await Notifications.getPermissionsAsync()).granted,
};
