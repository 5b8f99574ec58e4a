import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { shared, Words } from '../../../components/basics';
import { Button } from '../../../components/controls';
import { Sheet } from '../../../components/layout';
import { useLibraryChanges } from '../../../context/libraryChanges';
import { useToast } from '../../../context/toast';
import type { Movie } from '../../../types/library';

const NUDGES_MS = [-1000, -100, 100, 1000];

const signedSeconds = (ms: number): string => `${ms > 0 ? '+' : ms < 0 ? '−' : ''}${Math.abs(ms) / 1000}`;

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

  return (
    <Sheet title="Subtitle timing" onClose={onClose}>
      <Words type="supporting" colour="supporting">
        If the loop starts before the actor speaks, add time. If it misses the first words, take time away.
        This applies to the whole movie.
      </Words>
      <View style={shared.row}>
        <Words type="score" colour="blueText" aria-live="polite" style={shared.fill}>
          {signedSeconds(offsetMs)} s
        </Words>
        <Button label="Reset" kind="plain" small disabled={offsetMs === 0} onPress={() => change(0)} />
      </View>
      <View style={shared.wrappingRow}>
        {NUDGES_MS.map((nudge) => (
          <Button
            key={nudge}
            label={signedSeconds(nudge)}
            aria-label={`${Math.abs(nudge) / 1000} s ${nudge < 0 ? 'earlier' : 'later'}`}
            kind="tinted"
            small
            style={shared.grow}
            onPress={() => change(offsetMs + nudge)}
          />
        ))}
      </View>
    </Sheet>
  );
}
