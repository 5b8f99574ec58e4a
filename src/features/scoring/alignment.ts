import type { Reading, Wording } from '../wording/types';
import type { Sounds } from './sounds';
import type { HeardWord } from './types';

/** One move of the alignment. A step with a reading concerns one of that reading's spoken words. */
export type Step =
  | { kind: 'match' | 'substitution'; reading: Reading; heard: HeardWord }
  | { kind: 'omission'; reading: Reading }
  | { kind: 'extra'; heard: HeardWord };

/** The best way found to a place in the lattice, having used some of the heard words. */
interface Path {
  edits: number;
  matches: number;
  soundGap: number;
  /** The sum of both positions of every pairing, so that a smaller one pairs earlier. */
  lateness: number;
  step: Step | null;
  previous: Path | null;
}

/** The best path for each count of heard words used. */
type Row = (Path | undefined)[];

const START: Path = { edits: 0, matches: 0, soundGap: 0, lateness: 0, step: null, previous: null };

/** Fewest edits, then most exact matches, then the closest sound, then the earliest position. */
function better(held: Path | undefined, rival: Path | undefined): Path | undefined {
  if (!held || !rival) return held ?? rival;
  const order =
    held.edits - rival.edits ||
    rival.matches - held.matches ||
    held.soundGap - rival.soundGap ||
    held.lateness - rival.lateness;
  return order <= 0 ? held : rival;
}

function extend(path: Path | undefined, step: Step, soundGap = 0, lateness = 0): Path | undefined {
  if (!path) return undefined;
  const isMatch = step.kind === 'match';
  return {
    edits: path.edits + (isMatch ? 0 : 1),
    matches: path.matches + (isMatch ? 1 : 0),
    soundGap: path.soundGap + soundGap,
    lateness: path.lateness + lateness,
    step,
    previous: path,
  };
}

function allowExtras(row: Row, heard: HeardWord[]): Row {
  heard.forEach((word, used) => {
    row[used + 1] = better(row[used + 1], extend(row[used], { kind: 'extra', heard: word }));
  });
  return row;
}

/** One row of the Levenshtein table: moves every path past one spoken word of a reading. */
function advance(row: Row, reading: Reading, spoken: string, heard: HeardWord[], sounds: Sounds): Row {
  // Words run together must be said exactly, or one wrong word would earn half marks for two.
  const allowsErrors = reading.to - reading.from === 1;
  const next: Row = row.map((path) =>
    allowsErrors ? extend(path, { kind: 'omission', reading }) : undefined,
  );
  heard.forEach((word, used) => {
    const isMatch = sounds.same(spoken, word.text);
    if (!isMatch && !allowsErrors) return;
    const step: Step = { kind: isMatch ? 'match' : 'substitution', reading, heard: word };
    // In whole thousandths, so that equal gaps tie exactly.
    const gap = isMatch ? 0 : Math.round(1000 * sounds.gap(spoken, word.text));
    next[used + 1] = better(next[used + 1], extend(row[used], step, gap, reading.from + used));
  });
  return allowExtras(next, heard);
}

/** Aligns heard words to the closest path through a line's readings, by Levenshtein distance over words. */
export function align({ words, readings }: Wording, heard: HeardWord[], sounds: Sounds): Step[] {
  const rows: Row[] = [allowExtras([START], heard)];
  for (const reading of [...readings].sort((a, b) => a.from - b.from)) {
    const reached = reading.spoken.reduce(
      (row, spoken) => advance(row, reading, spoken, heard, sounds),
      rows[reading.from],
    );
    rows[reading.to] = reached.map((path, used) => better(rows[reading.to]?.[used], path));
  }

  const steps: Step[] = [];
  for (let path = rows[words.length][heard.length] ?? null; path?.step; path = path.previous) {
    steps.push(path.step);
  }
  return steps.reverse();
}
