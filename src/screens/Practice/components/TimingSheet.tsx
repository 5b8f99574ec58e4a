import { useState, type ReactElement } from 'react';

import { Words } from '../../../components/basics';
import { Button, Stepper } from '../../../components/controls';
import { Sheet } from '../../../components/layout';
import { useLibraryChanges } from '../../../context/libraryChanges';
import { useToast } from '../../../context/toast';
import type { Movie } from '../../../types/library';

const LIMITS = { min: -600_000, max: 600_000 };

const formatOffset = (ms: number): string =>
  `${ms > 0 ? '+' : ms < 0 ? '−' : ''}${(Math.abs(ms) / 1000).toFixed(1)} s`;

/** Shifts all of a movie's subtitles. The loop goes on behind it, so each change is heard. */
export function TimingSheet({ movie, onClose }: { movie: Movie; onClose: () => void }): ReactElement {
  const changes = useLibraryChanges();
  const toast = useToast();
  const [offsetMs, setOffsetMs] = useState(movie.subtitleOffsetMs);

  function change(next: number): void {
    setOffsetMs(next);
    changes.setSubtitleOffset(movie.id, next).catch((failure: unknown) => {
      onClose();
      toast.fail(failure);
    });
  }

  const offset = { ...LIMITS, value: offsetMs, onChange: change };
  return (
    <Sheet title="Subtitle timing" onClose={onClose}>
      <Words type="supporting" colour="supporting">
        If the loop starts before the actor speaks, add time. If it misses the first words, take time away.
        This applies to the whole movie.
      </Words>
      <Stepper label="Offset" {...offset} step={100} format={formatOffset} />
      <Stepper label="By whole seconds" {...offset} step={1000} format={() => '1 s'} />
      <Button label="Reset" kind="plain" disabled={offsetMs === 0} onPress={() => change(0)} />
    </Sheet>
  );
}
