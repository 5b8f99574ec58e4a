import { SAMPLE_RATE } from '../../constants/audio';
import type { HeardWord } from '../../features/scoring/types';
import type { Wording } from '../../features/wording/types';
import type { ReadModelFile, Recogniser, Recognition } from '../types';
import { loadAligner, type Placement } from './aligner';
import { pairBySound } from './compare';
import { maxBy, mean, sigmoid, sum } from './maths';
import { type Decoding, force, loadMoonshine, transcribe } from './moonshine';
import { loadDictionary } from './sounds/dictionary';
import { findSpeech } from './speech';

const surprise = (logProbability: number): number => Math.log1p(-logProbability);

const spell = (words: string[]): string[] =>
  words.map((word, at) => (at === 0 || /^i\b/.test(word) ? word[0].toUpperCase() + word.slice(1) : word));

/** The reading of each word that the audio bears out best. */
async function chooseReadings(wording: Wording, decoding: Decoding): Promise<string[]> {
  const usual = wording.words.map((_, at) =>
    wording.readings.find(({ from, to }) => from === at && to === at + 1),
  );
  const spoken: string[] = [];
  for (let at = 0; at < wording.words.length;) {
    const readings = wording.readings.filter(({ from }) => from === at);
    const scores: number[] = [];
    for (const reading of readings.length > 1 ? readings : []) {
      const rest = usual.slice(reading.to, at + 3).flatMap((it) => it?.spoken ?? []);
      scores.push(sum(await force(decoding, spell([...spoken, ...reading.spoken, ...rest]))));
    }
    const reading = maxBy(readings, (it) => (scores[readings.indexOf(it)] ?? 0) + (it === usual[at] ? 1 : 0));
    spoken.push(...reading.spoken);
    at = reading.to;
  }
  return spoken;
}

/** Loads the speech models. */
export async function createRecogniser(readFile: ReadModelFile): Promise<Recogniser> {
  const moonshine = await loadMoonshine(readFile);
  const dictionary = await loadDictionary(readFile);
  const align = await loadAligner(readFile, dictionary);

  async function recognise(take: Float32Array, wording: Wording): Promise<Recognition> {
    const speech = findSpeech(take);
    if (!speech) return { outcome: 'no-speech' };
    const { decoding } = await moonshine.hear(speech.samples);
    const dictated = await transcribe(decoding, speech.samples.length / SAMPLE_RATE);
    const transcript = dictated.map(({ text }) => text).join(' ');
    const line = await chooseReadings(wording, decoding);
    if (line.length === 0) return { outcome: 'different-line', transcript };
    const sounds = line.map((word) => dictionary.soundsOf(word));
    const pairings = pairBySound(
      sounds,
      dictated.map(({ text }) => dictionary.soundsOf(text)),
    );
    const [forced, prior] = [
      await force(decoding, spell(line)),
      await force(moonshine.imagine(), spell(line)),
    ];
    const placed = align(speech.samples, line);

    const candidates = pairings.flatMap((pairing, index) => {
      const heard = dictated.slice(pairing.dictatedAt, pairing.dictatedAt + pairing.dictatedCount);
      const neighbours = [pairings[index - 1], pairings[index + 1]];
      const isClear = neighbours.every((it) => !it || it.lineCount === 0 || it.likeness >= 0.75);
      if (pairing.lineCount === 0 && !(isClear && heard[0].logProbability > -2)) return [];
      return Array.from({ length: Math.max(1, pairing.lineCount) }, (_, offset) => {
        const at = pairing.lineAt + offset;
        const isExtra = pairing.lineCount === 0;
        return {
          isExtra,
          text: isExtra ? heard[0].text : line[at],
          heard: heard.map(({ text }) => text).join(' '),
          likeness: pairing.likeness,
          forced: isExtra ? heard[0].logProbability : forced[at],
          prior: prior[at],
          phones: sounds[at]?.[0].length ?? 1,
          place: placed?.[at] as Placement | undefined,
        };
      });
    });
    type Candidate = (typeof candidates)[number];
    const misfit = ({ place }: Candidate): number =>
      place ? Math.min(3, -Math.log(Math.max(place.probability, 5e-4)) / place.seconds) : 1.5;
    const drawl = ({ place, phones }: Candidate): number =>
      place ? Math.log(place.seconds / phones / 0.1) : 0;
    const isMissing = (word: Candidate): boolean =>
      3.6 * surprise(word.forced) +
        (word.heard === '' ? 2.46 : -2.16 * word.likeness) +
        1.68 * misfit(word) -
        1.03 * drawl(word) -
        1.02 * Math.log(word.phones) >
      9.25;

    const said = candidates.filter((word) => word.isExtra || !isMissing(word));
    const all = candidates.filter((word) => !word.isExtra);
    const kept = said.filter((word) => !word.isExtra);
    const gain = (words: Candidate[]): number => mean(words.map((word) => word.forced - word.prior));
    const isThisLine =
      (gain(kept) >= 2 && kept.length >= Math.max(2, all.length / 2)) ||
      (gain(kept) >= 1 && gain(all) >= 0.5) ||
      (mean(all.map((word) => word.likeness)) >= 0.5 &&
        all.filter((word) => word.likeness === 1).length >= 2);
    if (!isThisLine || kept.length === 0) return { outcome: 'different-line', transcript };

    if (said.length !== all.length || kept.length !== all.length) {
      const texts = said.map(({ text }) => text);
      const [again, replaced] = [await force(decoding, spell(texts)), align(speech.samples, texts)];
      said.forEach((word, at) => {
        word.forced = Math.max(word.forced, again[at]);
        word.place = replaced?.[at];
      });
    }
    const words = said.map((word): HeardWord => {
      const confidence = word.isExtra
        ? Math.exp(word.forced)
        : sigmoid(
            3.19 -
              1.48 * surprise(word.forced) +
              0.88 * surprise(word.prior) +
              1.21 * word.likeness -
              1.4 * Math.log(word.phones) -
              2.69 * misfit(word) -
              0.35 * drawl(word),
          );
      const startMs = Math.max(0, speech.startMs + (word.place?.start ?? 0) * 1000);
      return {
        text: word.text,
        confidence,
        window: word.place ? { startMs, endMs: startMs + word.place.seconds * 1000 } : null,
        soundedLike: confidence < 0.5 && word.likeness < 1 && word.heard !== '' ? word.heard : null,
        swap: null,
      };
    });
    return { outcome: 'heard', transcript, words };
  }

  return { recognise, pronounce: (word) => dictionary.soundsOf(word).map((phones) => phones.join(' ')) };
}
