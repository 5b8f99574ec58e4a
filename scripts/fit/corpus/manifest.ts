import path from 'node:path';

import { uniq } from 'es-toolkit';

import type { Phone } from '../../../src/types/sounds';
import { readRows } from '../../lib/takes';

/** Speakers are dealt into folds, so that the judges learn from a phone model that never heard them. */
export const FOLDS = 4;

/** What experts made of a learner's take. */
export interface Ratings {
  /** From 0 to 10, for the whole and for each word. */
  accuracy: number;
  wordAccuracy: number[];
  /** For each word, the sounds that they marked: none if it was said well, and null if they disagreed. */
  faults: ({ expected: Phone }[] | null)[];
}

interface ManifestRow extends Partial<Ratings> {
  id: string;
  audio: string;
  text: string;
  speaker: string;
  copies?: number;
}

/** One phone of a recording, and when it ends. */
export interface TimedPhone {
  phone: string;
  endMs: number;
}

/** Audio to learn from, and what is known of it. */
export interface Recording {
  id: string;
  /** The manifest's name, or "synthetic", "garbled" or "noise". */
  corpus: string;
  fold: number;
  /** Noise is made when it is needed. */
  audio: string | null;
  /** Empty where nothing, or nothing that can be spelled, is said. */
  text: string;
  /** How many differently augmented copies are made. */
  copies: number;
  /** Only learners have these. */
  ratings?: Ratings;
  /** Only a synthesiser gives these. */
  phones?: TimedPhone[];
}

/** Reads the recordings that a manifest lists. */
export function readManifest(file: string): Recording[] {
  const rows = readRows<ManifestRow>(file);
  const speakers = uniq(rows.map(({ speaker }) => speaker)).sort();
  const corpus = path.parse(file).name;
  return rows.map(({ id, audio, text, speaker, copies = 1, accuracy, wordAccuracy, faults }, index) => {
    if (!id || !audio || !text || !speaker || (accuracy !== undefined && !(wordAccuracy && faults))) {
      throw new Error(
        `Row ${index + 1} of ${file} needs "id", "audio", "text" and "speaker", and with "accuracy", "wordAccuracy" and "faults".`,
      );
    }
    return {
      id: `${corpus}-${id}`,
      corpus,
      fold: speakers.indexOf(speaker) % FOLDS,
      audio: path.resolve(path.dirname(file), audio),
      text,
      copies,
      ratings:
        accuracy !== undefined && wordAccuracy && faults ? { accuracy, wordAccuracy, faults } : undefined,
    };
  });
}
