import { useState, type ReactElement } from 'react';

import { MenuRow } from '../../../components/controls';
import { Confirmation, Group, Sheet } from '../../../components/layout';
import { useLibraryChanges } from '../../../context/libraryChanges';
import { useToast } from '../../../context/toast';

/** Removes the audio of every take, after asking. */
export function DeleteRecordings(): ReactElement {
  const changes = useLibraryChanges();
  const toast = useToast();
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);

  async function deleteAll(): Promise<void> {
    await changes.deleteRecordings();
    close();
    toast.say('All recordings deleted.');
  }

  return (
    <>
      <Group>
        <MenuRow icon="trash-outline" label="Delete all recordings" danger onPress={() => setAsking(true)} />
      </Group>
      {asking && (
        <Sheet title="Delete all recordings?" onClose={close}>
          <Confirmation
            consequence="The audio of every take will be removed. Your scores, stars and reviews are kept."
            action="Delete"
            onCancel={close}
            onConfirm={deleteAll}
          />
        </Sheet>
      )}
    </>
  );
}
