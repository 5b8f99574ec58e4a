import { omit } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { shared, Words } from '../../../components/basics';
import { Button, Stepper } from '../../../components/controls';
import { Sheet } from '../../../components/layout';
import { SPACE } from '../../../constants/theme';
import { useLibraryChanges } from '../../../context/libraryChanges';
import { useTiming, useTimingChange } from '../../../context/timing';
import { useToast } from '../../../context/toast';
import { formatFilmTime } from '../../../features/format';
import { shiftRange } from '../../../features/looping/ranges';
import { describeCorrection, isAutomatic } from '../../../features/timing';
import type { Line, Movie } from '../../../types/library';
import type { TimeRange } from '../../../types/scoring';
import type { Timing } from '../../../types/timing';

const NUDGE_MS = 100;
const SHIFTS_MS = [-1000, -100, 100, 1000];

const signedSeconds = (ms: number): string => `${ms > 0 ? '+' : ms < 0 ? '−' : ''}${Math.abs(ms) / 1000}`;

interface PartProps {
  movie: Movie;
  timing: Timing;
  onFailure: (failure: unknown) => void;
}

function LineEdges({ movie, timing, line, onFailure }: PartProps & { line: Line }): ReactElement {
  const change = useTimingChange(movie.id);
  // Held here too, so that a second tap builds on the first before that is stored.
  const [nudged, setNudged] = useState<TimeRange | null>(null);
  const { startMs, endMs } = nudged ?? { startMs: line.startMs ?? 0, endMs: line.endMs ?? 0 };

  function nudge(times: TimeRange | null): void {
    setNudged(times);
    const own = times && { [line.id]: shiftRange(times, -movie.subtitleOffsetMs) };
    change((before) => ({ nudged: { ...omit(before.nudged, [line.id]), ...own } })).catch(onFailure);
  }

  return (
    <View style={styles.part}>
      <View style={shared.row}>
        <Words type="strong" style={shared.fill}>
          {line.textEn}
        </Words>
        <Button
          label="Reset"
          aria-label="Reset this line"
          kind="plain"
          small
          disabled={!(line.id in timing.nudged)}
          onPress={() => nudge(null)}
        />
      </View>
      <Stepper
        label="Start"
        value={startMs}
        min={0}
        max={endMs - NUDGE_MS}
        step={NUDGE_MS}
        format={formatFilmTime}
        onChange={(ms) => nudge({ startMs: ms, endMs })}
      />
      <Stepper
        label="End"
        value={endMs}
        min={startMs + NUDGE_MS}
        max={Math.max(endMs, movie.durationMs ?? 0)}
        step={NUDGE_MS}
        format={formatFilmTime}
        onChange={(ms) => nudge({ startMs, endMs: ms })}
      />
    </View>
  );
}

function MovieShift({ movie, timing, onFailure }: PartProps): ReactElement {
  const changes = useLibraryChanges();
  const change = useTimingChange(movie.id);
  const [offsetMs, setOffsetMs] = useState(movie.subtitleOffsetMs);

  function shiftTo(ms: number): void {
    setOffsetMs(ms);
    changes.setSubtitleOffset(movie.id, ms).catch(onFailure);
  }
  const setUndone = (isUndone: boolean): void => void change(() => ({ isUndone })).catch(onFailure);

  return (
    <View style={styles.part}>
      <View style={shared.row}>
        <Words aria-live="polite" style={shared.fill}>
          Shift all lines: <Words type="strong">{signedSeconds(offsetMs)} s</Words>
        </Words>
        <Button
          label="Reset"
          aria-label="Reset all lines"
          kind="plain"
          small
          disabled={offsetMs === 0}
          onPress={() => shiftTo(0)}
        />
      </View>
      <View style={shared.wrappingRow}>
        {SHIFTS_MS.map((ms) => (
          <Button
            key={ms}
            label={signedSeconds(ms)}
            aria-label={`${Math.abs(ms) / 1000} s ${ms < 0 ? 'earlier' : 'later'}`}
            kind="tinted"
            small
            repeatable
            style={shared.grow}
            onPress={() => shiftTo(offsetMs + ms)}
          />
        ))}
      </View>
      <View style={shared.row}>
        <Words type="supporting" colour="supporting" style={shared.fill}>
          {describeListening(movie, timing)}
        </Words>
        {!isAutomatic(movie, timing) ? (
          <Button
            label="Turn on"
            kind="plain"
            small
            onPress={() => {
              shiftTo(0);
              setUndone(false);
            }}
          />
        ) : (
          <Button
            label={timing.correction.length > 0 ? 'Undo' : 'Turn off'}
            kind="plain"
            small
            onPress={() => setUndone(true)}
          />
        )}
      </View>
    </View>
  );
}

function describeListening(movie: Movie, timing: Timing): string {
  if (timing.isUndone) return 'Automatic timing is off.';
  if (!isAutomatic(movie, timing)) return 'Your shift has paused automatic timing.';
  const fault = describeCorrection(timing);
  return fault ? `${fault} Fixed.` : 'Automatic timing is on.';
}

interface TimingSheetProps {
  movie: Movie;
  /** With the film's times. */
  line: Line;
  onClose: () => void;
}

/** Nudges one line's edges, or shifts all of a movie's lines. The loop goes on behind it, so each change is heard. */
export function TimingSheet({ movie, line, onClose }: TimingSheetProps): ReactElement {
  const toast = useToast();
  const timing = useTiming(movie.id);

  function onFailure(failure: unknown): void {
    onClose();
    toast.fail(failure);
  }

  return (
    <Sheet title="Subtitle timing" onClose={onClose}>
      {timing && (
        <LineEdges
          key={`${line.id} ${movie.subtitleOffsetMs}`}
          movie={movie}
          timing={timing}
          line={line}
          onFailure={onFailure}
        />
      )}
      {timing && <MovieShift movie={movie} timing={timing} onFailure={onFailure} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ part: { gap: SPACE.s } });
