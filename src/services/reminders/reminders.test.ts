import * as Notifications from 'expo-notifications';

import { reminders } from '.';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

const [[handler]] = Notifications.setNotificationHandler.mock.calls;

beforeEach(() => jest.clearAllMocks());

test('a reminder that falls due while the app is open is shown, silently', async () => {
  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
  });
});

test('a new time replaces the one daily reminder', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
  expect([await reminders.schedule('20:00'), await reminders.schedule('08:05')]).toEqual([true, true]);
  const [[first], [second]] = Notifications.scheduleNotificationAsync.mock.calls;
  expect(second).toMatchObject({
    identifier: first.identifier,
    trigger: { type: 'daily', hour: 8, minute: 5 },
  });
});

test('nothing is scheduled when notifications are refused', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await reminders.schedule('20:00')).toBe(false);
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});
