import { useState, type ReactElement } from 'react';

import { Button, Segments, Stepper } from '../../../components/controls';
import { Sheet } from '../../../components/layout';
import { useLibraryChanges } from '../../../context/libraryChanges';
import { useToast } from '../../../context/toast';
import type { PlayerSettings } from '../../../types/library';

interface RepeatSheetProps {
  movieId: string;
  saved: PlayerSettings;
  onClose: () => void;
}

const SCOPES = { all: 'All lines', starred: 'Starred only' };
const REPEATS = { min: 1, max: 10 };

/** What the player plays and how often. Changes take effect as the sheet closes. */
export function RepeatSheet({ movieId, saved, onClose }: RepeatSheetProps): ReactElement {
  const changes = useLibraryChanges();
  const toast = useToast();
  const [draft, setDraft] = useState(saved);
  const edit = (change: Partial<PlayerSettings>): void => setDraft({ ...draft, ...change });

  function close(): void {
    onClose();
    changes.savePlayerSettings(movieId, draft).catch(toast.fail);
  }

  return (
    <Sheet title="Player settings" onClose={close}>
      <Segments
        label="Lines to play"
        options={SCOPES}
        value={draft.scope}
        onChange={(scope) => edit({ scope })}
      />
      <Stepper
        label="Repeats per line"
        {...REPEATS}
        value={draft.perLineRepeats}
        onChange={(perLineRepeats) => edit({ perLineRepeats })}
      />
      <Stepper
        label="Repeats of the list"
        {...REPEATS}
        value={draft.listRepeats}
        onChange={(listRepeats) => edit({ listRepeats })}
      />
      <Button label="Done" onPress={close} />
    </Sheet>
  );
}
