import type { ReactElement } from 'react';

import { MenuRow } from '../../components/controls';
import { Group, Page, PageTitle } from '../../components/layout';
import { DeleteRecordings } from './components/DeleteRecordings';
import { Licences } from './components/Licences';
import { ReminderGroup } from './components/ReminderGroup';
import { VoiceGroup } from './components/VoiceGroup';

/** The Settings tab. */
export function SettingsScreen(): ReactElement {
  return (
    <Page inTabs scrolls>
      <PageTitle>Settings</PageTitle>
      <VoiceGroup />
      <ReminderGroup />
      <Group title="Privacy">
        <MenuRow
          icon="lock-closed-outline"
          label="Everything stays on this device"
          detail="There is no account, no advertising and no data collection. Your voice is scored here, and your films and recordings are never uploaded."
        />
      </Group>
      <Group title="About">
        <Licences />
      </Group>
      <DeleteRecordings />
    </Page>
  );
}
