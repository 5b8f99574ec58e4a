import type { Score, TimeRange } from '../../types/scoring';
import { padRange } from '../looping';
import { findWrittenWords, speakableText } from '../wording/writtenWords';
import { spanOf, type Target } from './target';
import type { Speaker, Turn } from './types';

/** Gives the next pass, or null to end. */
type Passes = () => { target: Target; silent: boolean } | null;

const SPEECH_MARGIN_MS = 300;

const orNull = (position: number): number | null => (position < 0 ? null : position);

/** With no film to play, the model voice takes the actor's place. */
export const speakerFor = (target: Target, wanted: Speaker): Speaker => (target.range ? wanted : 'voice');

function playActor({ signal, surroundings, light }: Turn, nextPass: Passes): Promise<void> {
  let pass: ReturnType<Passes>;
  const wordAt = (ms: number): number =>
    pass?.target.actor?.findLastIndex(({ window }) => window && window.startMs <= ms) ?? -1;

  return surroundings().devices.film(
    () => {
      pass = nextPass();
      return pass?.target.range ? { ...pass.target.range, silent: pass.silent } : null;
    },
    (ms) => light(orNull(wordAt(ms))),
  )(signal);
}

async function playVoice({ signal, surroundings, light }: Turn, nextPass: Passes): Promise<void> {
  for (let pass = nextPass(); pass && !signal.aborted; pass = nextPass()) {
    const { devices, speed } = surroundings();
    const text = speakableText(pass.target.text);
    const words = findWrittenWords(text);
    const onWord = (charIndex: number): void => light(orNull(words.findIndex(({ end }) => end > charIndex)));
    await devices.voice(text, { speed, silent: pass.silent, onWord })(signal);
  }
}

async function play(turn: Turn, speaker: Speaker, nextPass: Passes): Promise<void> {
  await (speaker === 'actor' ? playActor : playVoice)(turn, nextPass);
  turn.light(null);
}

/** Plays a target once. */
export function playOnce(turn: Turn, speaker: Speaker, target: Target): Promise<void> {
  const passes = [{ target, silent: false }];
  return play(turn, speaker, () => passes.pop() ?? null);
}

/**
 * Plays the session's target for as long as the Loop setting says. A gap is a pass at volume 0, so it is
 * as long as the line and needs no timer, which a locked Android phone would stop.
 */
export function playLoop(turn: Turn, speaker: Speaker): Promise<void> {
  let previous: 'none' | 'heard' | 'gap' = 'none';
  return play(turn, speaker, () => {
    const { loop } = turn.surroundings();
    if (previous !== 'none' && loop === 'off') return null;
    const inGap = previous === 'heard' && loop === 'gap';
    previous = inGap ? 'gap' : 'heard';
    const { target, passes } = turn.state();
    turn.report({ phase: { name: 'listening', speaker, inGap }, passes: inGap ? passes : passes + 1 });
    return { target, silent: inGap };
  });
}

/** The part of a take that holds its words, leaving out the wait before and the silence after. */
export function spokenRange({ words }: Score): TimeRange | null {
  const windows = words.flatMap(({ window }) => window ?? []);
  const span = spanOf(windows[0], windows[windows.length - 1]);
  return span && padRange(span, SPEECH_MARGIN_MS, null);
}
