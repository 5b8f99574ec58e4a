import { MAX_CUES } from '../../constants/subtitles';
import { plainRows, SMI_MARKUP } from './markup';
import { declaredLanguages, readParagraphs } from './smiSyntax';
import type { Cue, ParsedFile } from './types';

/** How long the last cue lasts when no SYNC follows it. */
const LAST_CUE_MS = 4000;

/** What one class shows from a time on. No rows clears the screen. */
interface Change {
  startMs: number;
  rows: string[];
}

/** A cue lasts until its class's next later change. Paragraphs that share a time are one cue. */
function cuesOf(changes: Change[]): Cue[] {
  const cues: Cue[] = [];
  let showing = null as Cue | null;
  for (const { startMs, rows } of changes.sort((a, b) => a.startMs - b.startMs)) {
    if (showing?.startMs === startMs) {
      const isRepeat = rows.at(-1) === showing.rows.at(-1);
      if (!isRepeat) for (const row of rows) showing.rows.push(row);
      continue;
    }
    if (showing) showing.endMs = startMs;
    showing = rows.length > 0 ? { startMs, endMs: startMs + LAST_CUE_MS, rows } : null;
    if (showing) cues.push(showing);
  }
  return cues;
}

/** Parses SAMI into one track for each class. */
export function parseSmi(text: string): ParsedFile | 'too-large' {
  const classes = new Map<string, { changes: Change[]; cueCount: number }>();
  const onScreen = new Set<Change[]>();
  let lastClass = '';
  let isTooLarge = false;

  /** Ends what was last shown, which spares a language that is written in a run of its own. */
  function clearScreen(startMs: number): void {
    for (const changes of onScreen) {
      if (changes[changes.length - 1].startMs < startMs) changes.push({ startMs, rows: [] });
    }
    onScreen.clear();
  }

  const skippedCues = readParagraphs(text, (startMs, className, markup) => {
    const rows = markup === '&nbsp;' ? [] : plainRows([markup], SMI_MARKUP);
    if (className === null && rows.length === 0) {
      clearScreen(startMs);
      return 'continue';
    }
    // Text that names no class belongs to the one before it.
    lastClass = className ?? lastClass;
    let track = classes.get(lastClass);
    if (!track) classes.set(lastClass, (track = { changes: [], cueCount: 0 }));
    track.changes.push({ startMs, rows });
    if (rows.length > 0) {
      onScreen.add(track.changes);
      isTooLarge = ++track.cueCount > MAX_CUES;
    }
    return isTooLarge ? 'stop' : 'continue';
  });
  if (isTooLarge) return 'too-large';

  const languages = declaredLanguages(text);
  const tracks = [...classes].map(([name, { changes }]) => ({
    cues: cuesOf(changes),
    labels: [...(languages.get(name) ?? []), name],
  }));
  return { tracks, skippedCues };
}
