import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { SettingsProvider } from '../../../context/settings';
import { ToastProvider } from '../../../context/toast';
import { useReminder } from './useReminder';

jest.mock('../../../services/settings', () => ({ saveSettings: async () => undefined }));

async function open({ reminderOn, permitted }) {
  const listeners = new Set();
  AppState.addEventListener.mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const reminders = { schedule: async () => permitted, permitted: async () => permitted, cancel: jest.fn() };
  const loaded = { settings: { reminderOn, reminderTime: '20:00' }, damaged: false };
  const { result } = renderHook(() => useReminder(reminders), {
    wrapper: ({ children }) => (
      <ToastProvider view={() => null}>
        <SettingsProvider loaded={loaded}>{children}</SettingsProvider>
      </ToastProvider>
    ),
  });
  const returnFromSystemSettings = (allowed) =>
    act(async () => {
      permitted = allowed;
      listeners.forEach((listener) => listener('active'));
    });
  await returnFromSystemSettings(permitted);
  return { result, reminders, returnFromSystemSettings };
}

test('a refusal keeps the reminder off with a note, which goes once notifications are allowed', async () => {
  const { result, returnFromSystemSettings } = await open({ reminderOn: false, permitted: false });
  await act(async () => result.current.change(true, '20:00'));
  await returnFromSystemSettings(false);
  expect(result.current).toMatchObject({ on: false, denied: true });
  await returnFromSystemSettings(true);
  expect(result.current).toMatchObject({ on: false, denied: false });
});

test('taking permission away turns the reminder off', async () => {
  const { result, reminders, returnFromSystemSettings } = await open({ reminderOn: true, permitted: true });
  expect(result.current).toMatchObject({ on: true, denied: false });
  await returnFromSystemSettings(false);
  expect(result.current).toMatchObject({ on: false, denied: true });
  expect(reminders.cancel).toHaveBeenCalled();
});
