import { waitFor } from '../sound';
import { playOnce, speakerFor } from './listening';
import type { Results } from './results';
import { makeTake } from './takes';
import type { Target } from './target';
import type { Speaker, Turn } from './types';

/** A hands-free run leaves a target after this many tries. */
export const HANDS_FREE_TRIES = 3;

const PASS_MARK = 90;
const MOST_SILENT_TAKES = 2;
/** A good result needs a glance; any other has words to read. Earphones reconnect meanwhile. */
const SHOWN_MS = { passed: 1200, missed: 2500 };
/** Longer than any seek. */
const OVERDUE_MS = 3000;

const pause = (ms: number, signal: AbortSignal): Promise<void> =>
  waitFor(signal, (done) => {
    const timer = setTimeout(done, ms);
    return () => clearTimeout(timer);
  });

/** A call pauses the film without a word, and the microphone must not open whenever it plays again. */
async function playOrGiveUp(turn: Turn, speaker: Speaker, target: Target): Promise<void> {
  const { devices, speed } = turn.surroundings();
  const range = speaker === 'actor' ? target.range : null;
  const overdue = range && setTimeout(devices.sound.stop, (range.endMs - range.startMs) / speed + OVERDUE_MS);
  await playOnce(turn, speaker, target).finally(() => clearTimeout(overdue ?? undefined));
}

/** Plays, records and shows the result, again and again. Gives true when it is time for the next target. */
export async function practiseHandsFree(turn: Turn, results: Results, wanted: Speaker): Promise<boolean> {
  let silentTakes = 0;
  for (let handsFreeTry = 1; handsFreeTry <= HANDS_FREE_TRIES;) {
    const { target, passes } = turn.state();
    const speaker = speakerFor(target, wanted);
    turn.report({ phase: { name: 'listening', speaker, inGap: false }, passes: passes + 1, handsFreeTry });
    await playOrGiveUp(turn, speaker, target);

    turn.report({ phase: { name: 'opening' } });
    const result = turn.signal.aborted ? null : await makeTake(turn, results);
    if (!result) return false;
    silentTakes = result.outcome === 'no-speech' ? silentTakes + 1 : 0;
    if (silentTakes === MOST_SILENT_TAKES) {
      turn.surroundings().devices.say('Hands-free stopped, because nothing was heard twice.');
      return false;
    }

    const passed = result.outcome === 'scored' && result.overall >= PASS_MARK;
    await pause(passed ? SHOWN_MS.passed : SHOWN_MS.missed, turn.signal);
    if (passed || turn.signal.aborted) break;
    if (silentTakes === 0) handsFreeTry++;
  }
  return !turn.signal.aborted;
}
