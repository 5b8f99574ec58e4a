import { studyActor } from '.';
import { cannedWords, pronounce } from '../../../tests/fakes/cannedSpeech';
import { SAMPLE_RATE } from '../../constants/audio';

const hum = Float32Array.from({ length: 5 * SAMPLE_RATE }, (_, at) => 0.1 * Math.sin(at / 10));
const cue = { text: 'Come over here', startMs: 1500, endMs: 3000 };

/** Studies the cue with a recogniser that gives these hearings in turn, and notes the words it was asked for. */
async function study(hearings, context = {}) {
  const asked = [];
  const locate = async (_, { words }) => {
    const heard = hearings[asked.push(words.map(({ text }) => text).join(' ')) - 1];
    return heard ? { outcome: 'heard', transcript: '', words: heard } : { outcome: 'no-speech' };
  };
  const clip = { samples: hum, startMs: 0, cue, before: null, after: null, ...context };
  const words = await studyActor({ locate, pronounce }, clip);
  return { asked, windows: words?.map(({ window }) => window && [window.startMs, window.endMs]) ?? null };
}

it('asks for as much of a close neighbour as the clip holds, then for the line alone', async () => {
  const before = { text: 'ANN: one two six ten', startMs: -1400, endMs: 1400 };
  const after = { text: 'Too far', startMs: 4000, endMs: 5000 };
  expect(await study([], { before, after })).toEqual({
    asked: ['six ten Come over here', 'Come over here'],
    windows: null,
  });
});

it('refuses a line whose words are mostly unclear, or said outside its subtitle', async () => {
  expect((await study([cannedWords('come:0.2 over:0.2 here')])).windows).toBeNull();
  const before = { text: 'Well', startMs: 0, endMs: 1400 };
  expect((await study([cannedWords('come over here')], { before })).windows).toBeNull();
});

it('draws a first word back from the music', async () => {
  const heard = (startMs, endMs) => {
    const [, first, ...rest] = cannedWords('um come over here');
    return [{ ...first, window: { startMs, endMs } }, ...rest];
  };
  const stranded = await study([heard(0, 400)]);
  const stretched = await study([heard(0, 800)]);
  expect(stranded.windows[0]).toEqual([1500, 1900]);
  expect(stretched.windows[0]).toEqual([1180, 1900]);
});
