import type { VideoPlayer } from 'expo-video';
import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';

import { useCurrentSound, useSounds } from '../../../context/sounds';
import { linePlayRange } from '../../../features/looping';
import { useFilmPlayer } from '../../../services/playback';
import type { Sound } from '../../../services/sound';
import type { Line, Movie } from '../../../types/library';
import type { TimeRange } from '../../../types/scoring';

export interface Original {
  player: VideoPlayer;
  /** Null when there is no video, or the line lies outside it. */
  range: TimeRange | null;
  playing: boolean;
  looping: boolean;
  speed: number;
  /** How many times this line has played since it was opened. */
  passes: number;
  toggle(): void;
  toggleLooping(): void;
  cycleSpeed(): void;
  /** Any part of the film, played once. */
  excerpt(range: TimeRange): Sound;
}

const SPEEDS = [1, 0.75, 0.5];

/** The actor's own line. It starts looping as each line opens. */
export function useOriginal(movie: Movie, line: Line, uri: string | null): Original {
  const sounds = useSounds();
  const { player, controls, running } = useFilmPlayer(uri, movie);
  const [looping, setLooping] = useState(true);
  const [speed, setSpeed] = useState(SPEEDS[0]);
  const [played, setPlayed] = useState({ lineId: line.id, passes: 0 });
  const playing = useCurrentSound() === 'original' && running;
  const range = uri ? linePlayRange(line, movie) : null;

  // A running loop reads these at each pass, so a new offset or loop setting needs no restart.
  const latest = useRef({ range, looping });
  useLayoutEffect(() => {
    latest.current = { range, looping };
  });

  const lineId = line.id;
  const start = useCallback(() => {
    const rangeOfPass = (pass: number): TimeRange | null => {
      if (pass > 0 && !latest.current.looping) return null;
      setPlayed((before) => ({ lineId, passes: before.lineId === lineId ? before.passes + 1 : 1 }));
      return latest.current.range;
    };
    sounds.play('original', (signal) => controls.play(rangeOfPass, signal));
  }, [sounds, controls, lineId]);

  const playable = range !== null;
  useEffect(() => {
    if (!playable) return;
    start();
    return controls.onOutsidePlay(start);
  }, [playable, start, controls]);

  const startMs = range?.startMs ?? null;
  useEffect(() => controls.restAt(startMs), [controls, startMs]);
  useEffect(() => controls.setSpeed(speed), [controls, speed]);

  return {
    player,
    range,
    playing,
    looping,
    speed,
    passes: played.lineId === lineId ? played.passes : 0,
    toggle: playing ? sounds.stop : start,
    toggleLooping: () => setLooping(!looping),
    cycleSpeed: () => setSpeed(SPEEDS[(SPEEDS.indexOf(speed) + 1) % SPEEDS.length]),
    excerpt: (part) => (signal) => controls.play((pass) => (pass === 0 ? part : null), signal),
  };
}
