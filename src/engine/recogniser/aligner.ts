import type { Decoder, SoundSwallowerModule } from 'soundswallower';

import type { ReadModelFile } from '../types';
import type { Dictionary } from './sounds/dictionary';

/** Where a word lies, in seconds, and how well it fits its sounds. */
export interface Placement {
  start: number;
  seconds: number;
  probability: number;
}

/** Places each word in the audio, or gives null when they do not fit. */
export type Align = (samples: Float32Array, words: string[]) => Placement[] | null;

type Native = SoundSwallowerModule & Record<`_${string}`, (...values: unknown[]) => number>;
type Steps = Record<'init_cleanup' | 'init_fe' | 'init_acmod', () => Promise<number>> & { cdecoder: number };

/** Loads SoundSwallower step by step, because its own `initialize` would fetch the files. */
export async function loadAligner(readFile: ReadModelFile, dictionary: Dictionary): Promise<Align> {
  const { default: createModule } = await import('soundswallower');
  const wasmBinary = (await readFile('soundswallower.wasm')) as unknown as ArrayBuffer;
  const native = (await createModule({ wasmBinary, locateFile: (name) => name, printErr() {} })) as Native;
  const open = async (name: string): Promise<number> => {
    const bytes = await readFile(`aligner_${name}.bin`);
    const address = native._malloc(bytes.length + 1);
    (native as unknown as { HEAPU8: Uint8Array }).HEAPU8.set([...bytes, 0], address);
    return native._s3file_init(address, bytes.length);
  };
  const decoder = new native.Decoder({
    ...JSON.parse(new TextDecoder().decode(await readFile('aligner_feat_params.bin'))),
    ...{ samprate: 16_000, loglevel: 'FATAL', compallsen: true, bestpath: false },
    ...{ beam: 1e-200, wbeam: 1e-200, pbeam: 1e-200 },
  }) as Decoder & Steps;
  const handle = decoder.cdecoder;
  await decoder.init_cleanup();
  await decoder.init_fe();
  native._decoder_init_feat_s3file(handle, 0);
  await decoder.init_acmod();
  native._set_mdef(handle, native._bin_mdef_read_s3file(await open('mdef'), 0));
  const transitions = await open('transition_matrices');
  native._set_tmat(handle, native._tmat_init_s3file(transitions, native._decoder_logmath(handle), 1e-4));
  native._load_gmm(handle, await open('means'), await open('variances'), 0, await open('sendump'));
  native._decoder_init_acmod_post(handle);
  native._decoder_init_dict_s3file(handle, await open('dict'), await open('noisedict'));
  decoder.initialized = true;

  return (samples, words) => {
    for (const word of words) {
      if (!decoder.lookup_word(word)) decoder.add_words([word, dictionary.soundsOf(word)[0].join(' ')]);
    }
    decoder.set_align_text(words.join(' '));
    decoder.start();
    decoder.process_audio(samples, false, true);
    decoder.stop();
    if (!decoder.get_text()) return null;
    const placed = (decoder.get_alignment().w ?? []).filter(({ t }) => !/^[<[(]/.test(t));
    if (placed.length !== words.length) return null;
    return placed.map(({ b, d, p }) => ({ start: b, seconds: d, probability: p }));
  };
}
