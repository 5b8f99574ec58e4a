import { range } from 'es-toolkit';

import { SAMPLE_RATE } from '../../../src/constants/audio';
import type { Random } from '../random';

type Sound = (length: number, random: Random) => Float32Array;

const tone = (hertz: number, at: number): number => Math.sin((2 * Math.PI * hertz * at) / SAMPLE_RATE);

/** Anything from white noise to a low rumble. */
const hiss: Sound = (length, random) => {
  const smoothing = random.pick([0, 0.6, 0.9, 0.98]);
  let level = 0;
  return new Float32Array(length).map(() => (level = smoothing * level + random.between(-1, 1)));
};

const hum: Sound = (length, random) => {
  const hertz = random.pick([50, 60, 100, 120]);
  return hiss(length, random).map((value, at) => 0.02 * value + tone(hertz, at) + 0.4 * tone(3 * hertz, at));
};

/** Knocks, rustles and breaths: bursts of noise that die away. */
const bursts: Sound = (length, random) => {
  const decay = random.pick([0.99, 0.999, 0.9997]);
  let level = 0;
  return hiss(length, random).map((value) => {
    level = random.chance(2 / SAMPLE_RATE) ? random.between(0.3, 1) : level * decay;
    return value * (level + 0.003);
  });
};

/** Overlapping notes with overtones, plucked or held. */
const music: Sound = (length, random) => {
  const samples = new Float32Array(length);
  for (let note = 0; note < (5 * length) / SAMPLE_RATE; note++) {
    const hertz = 82 * 2 ** (random.below(44) / 12);
    const overtones = range(1, 8).filter((overtone) => overtone * hertz < SAMPLE_RATE / 2);
    const [duration, brightness] = [random.between(0.2, 1.8) * SAMPLE_RATE, random.between(0.3, 0.9)];
    const start = random.below(length) - Math.round(duration / 2);
    const isPlucked = random.chance(0.5);
    for (const overtone of overtones) {
      const gain = brightness ** overtone;
      for (let at = Math.max(0, -start); at < duration && start + at < length; at++) {
        const envelope = isPlucked ? (1 - at / duration) ** 3 : Math.sin((Math.PI * at) / duration);
        samples[start + at] += gain * envelope * tone(overtone * hertz, at);
      }
    }
  }
  return samples;
};

const rms = (samples: Float32Array): number =>
  Math.sqrt(samples.reduce((total, value) => total + value * value, 1e-9) / samples.length);

function withEchoes(samples: Float32Array, random: Random): Float32Array {
  const [seconds, strength] = [random.between(0.05, 0.3), random.between(0.05, 0.25)];
  const echoed = samples.slice();
  for (let echo = 0; echo < 60; echo++) {
    const lateness = random.between(0.02, 1);
    const delay = Math.round(lateness * seconds * SAMPLE_RATE);
    const gain = random.between(-strength, strength) * Math.exp(-3 * lateness);
    for (let at = delay; at < samples.length; at++) echoed[at] += gain * samples[at - delay];
  }
  return echoed;
}

function mixed(speech: Float32Array, background: Float32Array, decibelsDown: number): Float32Array {
  const gain = (rms(speech.filter((value) => value !== 0)) / rms(background)) * 10 ** (-decibelsDown / 20);
  return speech.map((value, at) => value + gain * background[at % background.length]);
}

/** Puts speech in a room, with noise or music behind it. */
export function inNoise(samples: Float32Array, random: Random): Float32Array {
  const speech = random.chance(0.4) ? withEchoes(samples, random) : samples;
  const sound = random.pick([hiss, hiss, hiss, hum, bursts, music]);
  return mixed(speech, sound(Math.min(samples.length, 4 * SAMPLE_RATE), random), random.between(6, 36));
}

/** Has somebody else talk in the distance, from before the speech until well after it. */
export function withTalker(samples: Float32Array, talker: Float32Array, random: Random): Float32Array {
  const [before, after] = [0.8, 2].map((seconds) => random.below(seconds * SAMPLE_RATE));
  const padded = new Float32Array(before + samples.length + after);
  padded.set(samples, before);
  return mixed(padded, random.chance(0.5) ? withEchoes(talker, random) : talker, random.between(14, 24));
}

/** A few seconds with no speech in them. */
export function noiseAlone(random: Random): Float32Array {
  return random.pick([bursts, music])((1 + random.below(4)) * SAMPLE_RATE, random);
}
