import { useRef, useState } from 'react';

import { useServices } from '../../../context/services';
import { useCurrentSound, useSounds } from '../../../context/sounds';
import { useToast } from '../../../context/toast';
import { describeFailure } from '../../../features/format';
import {
  createEarlyScoring,
  createTakeBuilder,
  MIN_TAKE_MS,
  takeLimitMs,
  type Take,
  type TakeBuilder,
} from '../../../features/recording';
import { microphone, MicrophoneDenied, recordTake } from '../../../services/microphone';
import type { Line } from '../../../types/library';
import type { TakeResult } from '../../../types/scoring';
import type { Scoring } from './useScoring';

export interface Recorder {
  /** The take being recorded, for the waveform. */
  live: TakeBuilder | null;
  denied: boolean;
  toggle(): void;
}

/** A tap this soon after Stop is the second half of a double tap, and not a wish for another take. */
const DOUBLE_TAP_MS = 400;

/** Records takes of a line. However one ends, it is kept with the line on which it began. */
export function useRecorder(line: Line, scoring: Scoring, onKept: (attemptId: string) => void): Recorder {
  const { takes } = useServices();
  const sounds = useSounds();
  const toast = useToast();
  const [builder, setBuilder] = useState<TakeBuilder | null>(null);
  const [denied, setDenied] = useState(false);
  const stoppedAt = useRef(-Infinity);
  const recording = useCurrentSound() === 'microphone';

  async function keep(take: Take, result: Promise<TakeResult>): Promise<void> {
    // `settle` reports a failure of scoring, but only once the take is stored.
    result.catch(() => undefined);
    const attemptId = await takes.keep(line.id, take);
    scoring.settle(attemptId, result);
    onKept(attemptId);
    if (take.cutOff) toast.say('Time ran out before you finished, so the take was cut off.');
  }

  async function record(into: TakeBuilder, signal: AbortSignal): Promise<void> {
    const early = createEarlyScoring(scoring.score);
    try {
      const take = await recordTake(microphone, into, early.onProgress, signal);
      if (!take || take.durationMs < MIN_TAKE_MS) return toast.say('Too short');
      // The next sound need not wait for the disk.
      keep(take, early.resultFor(take)).catch((failure: unknown) =>
        toast.fail(`Your take could not be saved. ${describeFailure(failure)}`),
      );
    } catch (failure) {
      if (!(failure instanceof MicrophoneDenied)) throw failure;
      setDenied(true);
    }
  }

  return {
    live: recording ? builder : null,
    denied,
    toggle() {
      if (recording) {
        stoppedAt.current = performance.now();
        return sounds.stop();
      }
      if (performance.now() - stoppedAt.current < DOUBLE_TAP_MS) return;
      const next = createTakeBuilder(takeLimitMs(line));
      setBuilder(next);
      setDenied(false);
      sounds.play('microphone', (signal) => record(next, signal));
    },
  };
}
