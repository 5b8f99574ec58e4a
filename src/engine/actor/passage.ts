import { uniqBy } from 'es-toolkit';

import { SAMPLE_RATE } from '../../constants/audio';
import { blankUnspoken, parseWording, type Wording } from '../../features/wording';
import type { TimeRange } from '../../types/scoring';
import type { ActorClip } from '../types';

type Cue = ActorClip['cue'];

/** A stretch of the film and all that is said there, of which the line is a part. */
export interface Passage extends TimeRange {
  wording: Wording;
  /** How many of the words come before the line's. */
  wordsBefore: number;
}

/** How far speech may lie outside its subtitle's times. */
export const CUE_SLACK_MS = 400;
/** What the app plays around a line. */
const TIGHT_SLACK_MS = 150;

/** The words of a cue that fall within a range, supposing an even pace. */
function wordsWithin(cue: Cue, range: TimeRange): Wording {
  const { words } = parseWording(cue.text);
  const [first, last] = [words[0].start, words[words.length - 1].end];
  const inRange = words.filter(({ start, end }) => {
    const share = ((start + end) / 2 - first) / (last - first);
    const time = cue.startMs + share * (cue.endMs - cue.startMs);
    return time >= range.startMs && time <= range.endMs;
  });
  return parseWording(blankUnspoken(cue.text).slice(inRange[0]?.start ?? 0, inRange.at(-1)?.end ?? 0));
}

function join(first: Wording, second: Wording): Wording {
  if (first.words.length === 0) return second;
  const text = `${first.text} `;
  const count = first.words.length;
  return {
    text: text + second.text,
    words: [
      ...first.words,
      ...second.words.map((word) => ({
        ...word,
        start: word.start + text.length,
        end: word.end + text.length,
      })),
    ],
    readings: [
      ...first.readings,
      ...second.readings.map((reading) => ({
        ...reading,
        from: reading.from + count,
        to: reading.to + count,
      })),
    ],
  };
}

/**
 * The passages in which to look for a line, best first. A neighbour close enough to be heard is taken in
 * with its words, so that the line's words cannot land on its speech.
 */
export function choosePassages(clip: ActorClip, line: Wording): Passage[] {
  const { cue, before, after } = clip;
  const clipEndMs = clip.startMs + (1000 * clip.samples.length) / SAMPLE_RATE;
  const around = (startMs: number, endMs: number, slackMs: number): TimeRange => ({
    startMs: Math.max(clip.startMs, startMs - slackMs),
    endMs: Math.min(clipEndMs, endMs + slackMs),
  });
  const isSpoken = (other: Cue | null): other is Cue => !!other && parseWording(other.text).words.length > 0;
  const earlier =
    isSpoken(before) && cue.startMs - before.endMs < CUE_SLACK_MS + TIGHT_SLACK_MS ? before : null;
  const later = isSpoken(after) && after.startMs - cue.endMs < CUE_SLACK_MS + TIGHT_SLACK_MS ? after : null;

  const range = around(
    Math.min(cue.startMs, earlier?.startMs ?? Infinity),
    Math.max(cue.endMs, later?.endMs ?? 0),
    CUE_SLACK_MS,
  );
  const [leadIn, leadOut] = [earlier, later].map((other) =>
    other ? wordsWithin(other, range) : parseWording(''),
  );
  const wide = { ...range, wording: join(join(leadIn, line), leadOut), wordsBefore: leadIn.words.length };
  // For a neighbour whose subtitle is not what is said, or speech that has no subtitle.
  const tight = { ...around(cue.startMs, cue.endMs, TIGHT_SLACK_MS), wording: line, wordsBefore: 0 };
  const passages = uniqBy([wide, tight], ({ startMs, endMs }) => `${startMs} ${endMs}`);
  return passages.filter(({ startMs, endMs }) => endMs > startMs);
}
