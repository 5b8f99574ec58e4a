import { meanBy } from 'es-toolkit';

import { SAMPLE_RATE } from '../../constants/audio';
import { lengthOf } from '../../features/looping/ranges';
import { judgeWords } from '../../features/scoring';
import { parseWording, type Wording } from '../../features/wording';
import type { ActorWord, TimeRange, WordResult } from '../../types/scoring';
import type { ActorClip, Recogniser } from '../types';
import { hasBackground } from './background';
import { pullInEdges } from './edges';
import { measureActor } from './measureActor';
import { choosePassages, CUE_SLACK_MS, type Passage } from './passage';

/** Subtitles drop the odd word, and music blurs others, so not every word need be found or clear. */
const LEAST_SHARE_PLACED = 0.75;
const LEAST_SHARE_CLEAR = 0.5;
/** Nobody keeps up this pace. A short line that was not said gets squeezed into a neighbour's syllable. */
const SHORTEST_MEAN_WORD_MS = 75;

function shifted(window: TimeRange | null, ms: number): TimeRange | null {
  return window && { startMs: Math.round(window.startMs + ms), endMs: Math.round(window.endMs + ms) };
}

/** What became of each written word of a passage, with windows in the film's time. */
async function hearPassage(recogniser: Recogniser, clip: ActorClip, passage: Passage): Promise<WordResult[]> {
  const toIndex = (ms: number): number => Math.round(((ms - clip.startMs) * SAMPLE_RATE) / 1000);
  const samples = clip.samples.subarray(toIndex(passage.startMs), toIndex(passage.endMs));
  const recognition = await recogniser.locate(samples, passage.wording);
  const heard = recognition.outcome === 'heard' ? recognition.words : [];
  return judgeWords(passage.wording, heard, recogniser.pronounce)
    .filter(({ status }) => status !== 'extra')
    .map((word) => ({ ...word, window: shifted(word.window, passage.startMs) }));
}

function placedInCue(words: WordResult[], { startMs, endMs }: TimeRange): WordResult[] {
  return words.filter(
    ({ window }) => window && window.endMs > startMs - CUE_SLACK_MS && window.startMs < endMs + CUE_SLACK_MS,
  );
}

/** The line's words, from the passage that places most of them at the time of their subtitle. */
async function findLine(
  recogniser: Recogniser,
  clip: ActorClip,
  line: Wording,
): Promise<WordResult[] | null> {
  const count = line.words.length;
  let best: WordResult[] | null = null;
  let mostPlaced = 0;
  for (const passage of choosePassages(clip, line)) {
    const all = await hearPassage(recogniser, clip, passage);
    const words = all.slice(passage.wordsBefore, passage.wordsBefore + count);
    const placed = placedInCue(words, clip.cue);
    const clear = placed.filter(({ status }) => status === 'correct');
    const isSpeakable =
      meanBy(placed, ({ window }) => (window ? lengthOf(window) : 0)) >= SHORTEST_MEAN_WORD_MS;
    const saysLine =
      isSpeakable && placed.length >= LEAST_SHARE_PLACED * count && clear.length >= LEAST_SHARE_CLEAR * count;
    if (saysLine && placed.length > mostPlaced) [best, mostPlaced] = [words, placed.length];
    if (mostPlaced === count) break;
  }
  return best;
}

/** Finds where and how strongly the actor says each word, or null when the clip does not say the line. */
export async function studyActor(recogniser: Recogniser, clip: ActorClip): Promise<ActorWord[] | null> {
  const line = parseWording(clip.cue.text);
  if (line.words.length === 0) return null;
  // The recogniser hears the mix as it is: cleaning it makes the windows worse, and only the loudness better.
  const words = await findLine(recogniser, clip, line);
  if (!words) return null;

  const windows = hasBackground(clip.samples)
    ? pullInEdges(words, line, recogniser.pronounce)
    : words.map(({ window }) => window);
  const inClip = windows.map((window) => shifted(window, -clip.startMs));
  return measureActor(clip.samples, inClip).map((word, at) => ({ ...word, window: windows[at] }));
}
