import { isEqual } from 'es-toolkit';

import type { ActorWord, TimeRange } from '../../types/scoring';
import { padRange } from '../looping';
import { waitFor, type Sound } from '../sound';
import { createStore } from '../store';
import { practiseHandsFree } from './handsFree';
import { playLoop, playOnce, speakerFor, spokenRange } from './listening';
import { createResults } from './results';
import type { PracticeSession, PracticeView } from './sessionTypes';
import { isTaking, makeTake, scoreStoredTake } from './takes';
import { aroundWord, targetOf, WHOLE_LINE, WORD_MARGIN_MS, type Passage, type Scope } from './target';
import type { Devices, Phase, PracticeState, Replay, Speaker, Surroundings, Turn } from './types';

/** A tap this soon after Record or Stop is the second half of a double tap. */
const DOUBLE_TAP_MS = 400;
/** A smaller correction to a line's times can wait for the next pass. */
const RESTART_AFTER_SHIFT_MS = 1000;

const hasMoved = (before: TimeRange | null, after: TimeRange | null): boolean =>
  before && after ? Math.abs(after.startMs - before.startMs) >= RESTART_AFTER_SHIFT_MS : before !== after;

const usesMicrophone = ({ phase, handsFreeTry }: PracticeState): boolean =>
  isTaking(phase) || handsFreeTry !== null;

/** Makes a session that does nothing until `begin`. It runs one activity at a time, each ending the last. */
export function createPracticeSession(initial: Surroundings): PracticeSession {
  let surroundings = initial;
  let laterReadings: (ActorWord[] | null)[] = [];
  let wantedSpeaker: Speaker = 'actor';
  let voiceHasFailed = false;
  let activitiesBegun = 0;
  let recordTappedAt = -Infinity;

  const devices = (): Devices => surroundings.devices;
  const passage = (): Passage => ({ ...surroundings, readings: [surroundings.actor, ...laterReadings] });

  const results = createResults(devices);
  const litWord = createStore<number | null>(null);
  const state = createStore<PracticeState>({
    phase: { name: 'ready' },
    scope: WHOLE_LINE,
    target: targetOf(passage(), WHOLE_LINE),
    passes: 0,
    handsFreeTry: null,
  });
  const change = (part: Partial<PracticeState>): void => state.set({ ...state.current(), ...part });

  const currentView = (): PracticeView => ({ ...state.current(), results: results.current() });
  const view = createStore(currentView());
  for (const source of [state, results])
    source.subscribe(() => results.current().loading || view.set(currentView()));

  function run(phase: Phase, activity: (turn: Turn) => Promise<unknown>, handsFree = false): void {
    const thisActivity = ++activitiesBegun;
    const sound: Sound = async (signal) => {
      await activity({
        signal,
        surroundings: () => surroundings,
        state: state.current,
        report: (part) => void (signal.aborted || change(part)),
        light: (position) => void (signal.aborted || litWord.set(position)),
      });
    };
    void devices()
      .sound.play('practice', sound)
      .catch(devices().fail)
      .then(() => thisActivity === activitiesBegun && rest());
    litWord.set(null);
    change({ phase, handsFreeTry: handsFree ? 1 : null });
  }

  function rest(): void {
    const { phase } = state.current();
    const lasts = phase.name === 'result' || phase.name === 'denied';
    litWord.set(null);
    change({ phase: lasts ? phase : { name: 'ready' }, handsFreeTry: null });
  }

  function stop(): void {
    devices().sound.stop();
    rest();
  }

  function interrupt(): void {
    if (usesMicrophone(state.current())) stop();
  }

  const replay = (what: Replay, activity: (turn: Turn) => Promise<void>): void =>
    run({ name: 'replaying', replay: what }, activity);

  function listen(wanted: Speaker): void {
    wantedSpeaker = wanted;
    const speaker = speakerFor(state.current().target, wanted);
    if (speaker === 'voice') voiceHasFailed = false;
    run({ name: 'listening', speaker, inGap: false }, (turn) =>
      playLoop(turn, speaker).catch((failure: unknown) => {
        voiceHasFailed = speaker === 'voice';
        throw failure;
      }),
    );
  }

  function startHandsFree(): void {
    const speaker = speakerFor(state.current().target, wantedSpeaker);
    run({ name: 'listening', speaker, inGap: false }, runHandsFree, true);
  }

  async function runHandsFree(turn: Turn): Promise<void> {
    if (!(await practiseHandsFree(turn, results, wantedSpeaker))) return;
    const { scope } = state.current();
    if (scope.words) return open({ ...scope, words: null });
    // The run lasts until the screen has opened the next line, whose own activity ends this one.
    const { moveOn } = surroundings;
    if (moveOn) await waitFor(turn.signal, () => void moveOn());
  }

  const scoreAgain = (attemptId: string): void =>
    scoreStoredTake(attemptId, state.current(), surroundings, results);

  /** Closing the app can leave a take stored without its score. */
  function scoreIfLeftUnscored(): void {
    const { shown, fresh, awaited } = results.current();
    if (shown?.unscoredReason === 'unavailable' && shown.audioPath && !fresh && !awaited)
      scoreAgain(shown.id);
  }

  /** A target starts to play as it opens. A voice that has failed is not tried again unasked. */
  function open(scope: Scope, handsFree = state.current().handsFreeTry !== null): void {
    const target = targetOf(passage(), scope);
    void results.open(target).then(scoreIfLeftUnscored);
    change({ scope, target, passes: 0 });
    const audible = speakerFor(target, wantedSpeaker) === 'actor' || (target.speakable && !voiceHasFailed);
    if (handsFree && target.speakable) startHandsFree();
    else if (audible) listen(wantedSpeaker);
    else stop();
  }

  function refreshTarget(): void {
    const { scope, target: before, phase, handsFreeTry } = state.current();
    if (scope.lineCount > surroundings.lines.length) return open(WHOLE_LINE);
    const target = targetOf(passage(), scope);
    if (isEqual(target, before)) return;
    change({ target });
    if (phase.name !== 'listening' || wantedSpeaker !== 'actor' || !hasMoved(before.range, target.range))
      return;
    if (handsFreeTry === null) listen('actor');
    else startHandsFree();
  }

  async function readLaterLines(lineCount: number): Promise<void> {
    const { lines } = surroundings;
    const readings = await Promise.all(lines.slice(1, lineCount).map(devices().actorOf));
    if (lines[0].id !== surroundings.lines[0].id) return;
    laterReadings = readings;
    refreshTarget();
  }

  return {
    view,
    litWord,
    aroundWord: (position) => aroundWord(passage(), state.current().scope, position),
    listen,
    startHandsFree,
    interrupt,
    stop,
    scoreAgain,

    begin: () => open(WHOLE_LINE, surroundings.opensHandsFree),

    update(next) {
      const isNewLine = next.lines[0].id !== surroundings.lines[0].id;
      surroundings = next;
      if (!isNewLine) return refreshTarget();
      laterReadings = [];
      const handsFree = next.opensHandsFree || state.current().handsFreeTry !== null;
      if (!handsFree) wantedSpeaker = 'actor';
      open(WHOLE_LINE, handsFree);
    },

    practise(scope) {
      interrupt();
      if (scope.lineCount > state.current().scope.lineCount) void readLaterLines(scope.lineCount);
      open(scope);
    },

    toggleRecording(handsFree) {
      if (performance.now() - recordTappedAt < DOUBLE_TAP_MS) return;
      recordTappedAt = performance.now();
      if (usesMicrophone(state.current())) stop();
      else if (handsFree) startHandsFree();
      else run({ name: 'opening' }, (turn) => makeTake(turn, results));
    },

    showAttempt(attemptId) {
      interrupt();
      results.choose(attemptId);
    },

    playTake: (attemptId) =>
      replay({ of: 'take', attemptId }, ({ signal }) => devices().recording(attemptId, null)(signal)),

    compare: (attemptId, score) =>
      replay({ of: 'comparison' }, async (turn) => {
        const { target } = turn.state();
        await playOnce(turn, speakerFor(target, wantedSpeaker), target);
        if (!turn.signal.aborted) await devices().recording(attemptId, spokenRange(score))(turn.signal);
      }),

    // The word's place in its own target is not its place in the line, so nothing is lit.
    playWord: (word, speaker) =>
      replay({ of: 'word', by: speaker }, (turn) =>
        playOnce({ ...turn, light: () => undefined }, speaker, word),
      ),

    playOwnWord: (attemptId, window) =>
      replay({ of: 'word', by: 'you' }, ({ signal }) =>
        devices().recording(attemptId, padRange(window, WORD_MARGIN_MS, null))(signal),
      ),
  };
}
