import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useSettings } from '../../../context/settings';
import { useToast } from '../../../context/toast';
import type { Reminders } from '../../../services/reminders/types';

interface Reminder {
  on: boolean;
  time: string;
  /** Notifications are not permitted, which is why the reminder is off. */
  denied: boolean;
  change(on: boolean, time: string): void;
}

/** The daily reminder, kept off whenever the system would not show it. */
export function useReminder(reminders: Reminders): Reminder {
  const { settings, changeSettings } = useSettings();
  const toast = useToast();
  const [denied, setDenied] = useState(false);
  const on = settings.reminderOn;

  // Permission can be given or taken away in system settings at any time.
  useEffect(() => {
    if (!on && !denied) return;
    async function check(): Promise<void> {
      const permitted = await reminders.permitted();
      setDenied(!permitted);
      if (permitted || !on) return;
      await reminders.cancel();
      changeSettings({ reminderOn: false });
    }
    check().catch(toast.fail);
    const subscription = AppState.addEventListener('change', () => void check().catch(toast.fail));
    return () => subscription.remove();
  }, [on, denied, reminders, changeSettings, toast]);

  async function apply(wanted: boolean, reminderTime: string): Promise<void> {
    const reminderOn = wanted && (await reminders.schedule(reminderTime));
    if (!reminderOn) await reminders.cancel();
    setDenied(wanted && !reminderOn);
    changeSettings({ reminderOn, reminderTime });
  }

  return {
    on,
    time: settings.reminderTime,
    denied,
    change: (...args) => void apply(...args).catch(toast.fail),
  };
}
