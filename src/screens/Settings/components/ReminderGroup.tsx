import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { Platform, Switch } from 'react-native';

import { MenuRow } from '../../../components/controls';
import { Group } from '../../../components/layout';
import { COLOURS } from '../../../constants/theme';
import { reminders } from '../../../services/reminders';
import type { Reminders } from '../../../services/reminders/types';
import { useReminder } from '../hooks/useReminder';

/** The daily review reminder, or a note that this platform has none. */
export function ReminderGroup(): ReactElement {
  if (reminders) return <ReminderRows service={reminders} />;
  return (
    <Group title="Review">
      <MenuRow
        icon="phone-portrait-outline"
        label="Daily reminder"
        detail="Only the phone app can send reminders, or keep a line looping behind a locked screen."
      />
    </Group>
  );
}

function ReminderRows({ service }: { service: Reminders }): ReactElement {
  const { on, time, denied, change } = useReminder(service);
  const [dialogOpen, setDialogOpen] = useState(false);

  // iOS draws its picker in the row. Android's is a dialog, open for as long as it is rendered.
  const inline = Platform.OS === 'ios';
  const picker = (
    <DateTimePicker
      mode="time"
      value={dayjs(`2000-01-01T${time}`).toDate()}
      onDismiss={() => setDialogOpen(false)}
      onValueChange={(_, date) => {
        setDialogOpen(false);
        change(true, dayjs(date).format('HH:mm'));
      }}
    />
  );

  return (
    <Group title="Review">
      <MenuRow
        icon="notifications-outline"
        label="Daily reminder"
        detail={
          denied
            ? 'Notifications are off for this app. Allow them in system settings, then try again.'
            : undefined
        }
      >
        <Switch
          accessibilityLabel="Daily reminder"
          value={on}
          trackColor={{ true: COLOURS.blueFill }}
          onValueChange={(wanted) => change(wanted, time)}
        />
      </MenuRow>
      {on && (
        <MenuRow
          icon="time-outline"
          label="Time"
          detail={inline ? undefined : time}
          onPress={inline ? undefined : () => setDialogOpen(true)}
        >
          {(inline || dialogOpen) && picker}
        </MenuRow>
      )}
    </Group>
  );
}
