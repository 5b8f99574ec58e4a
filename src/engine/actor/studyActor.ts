import { SAMPLE_RATE } from '../../constants/audio';
import { judgeWords, measureStress } from '../../features/scoring';
import { parseWording } from '../../features/wording';
import type { ActorWord } from '../../types/scoring';
import type { ActorClip, Recogniser } from '../types';

/** Finds where and how strongly the actor says each word, or null when the clip does not say the line. */
export async function studyActor(recogniser: Recogniser, clip: ActorClip): Promise<ActorWord[] | null> {
  const wording = parseWording(clip.cue.text);
  if (wording.words.length === 0) return null;
  const startMs = Math.max(clip.startMs, clip.cue.startMs - 150);
  const toIndex = (ms: number): number => Math.round(((ms - clip.startMs) * SAMPLE_RATE) / 1000);
  const samples = clip.samples.subarray(toIndex(startMs), toIndex(clip.cue.endMs + 150));
  const recognition = await recogniser.recognise(samples, wording);
  if (recognition.outcome !== 'heard') return null;
  const words = judgeWords(wording, recognition.words, recogniser.pronounce).filter(
    (w) => w.status !== 'extra',
  );
  const { pattern } = measureStress(
    samples,
    words.map(({ window }) => window),
  );
  return words.map(({ window }, index) => ({
    stress: pattern[index] ?? 0,
    window: window && { startMs: window.startMs + startMs, endMs: window.endMs + startMs },
  }));
}
