import type { Voice, WebVoice } from 'expo-speech';

export interface ModelVoice {
  id: string;
  name: string;
  accent: string;
  language: string;
  quality: 'Premium' | 'Enhanced' | 'Default';
}

const QUALITY_ORDER: ModelVoice['quality'][] = ['Premium', 'Enhanced', 'Default'];
const ACCENTS: Record<string, string> = {
  US: 'American',
  GB: 'British',
  AU: 'Australian',
  CA: 'Canadian',
  IE: 'Irish',
  IN: 'Indian',
  NG: 'Nigerian',
  NZ: 'New Zealand',
  ZA: 'South African',
};
/** Apple's joke and legacy voices (Bells, Zarvox, Grandpa): listed, but never the default. */
const NOVELTY = /^com\.apple\.(speech\.synthesis|eloquence)\./;

function isOfflineEnglish(voice: Voice & Partial<WebVoice>): boolean {
  const needsNetwork = voice.localService === false || voice.identifier.endsWith('-network');
  // eSpeak lists each voice a hundred times over, once for every "+variant" of timbre.
  return /^eng?([-_]|$)/i.test(voice.language) && !needsNetwork && !voice.name.includes('+');
}

/** Android's names are ids such as "en-us-x-sfg-local" or "en-US-SMTf00". */
function readableName(name: string): string {
  const code = /^en[-_]\w+[-_](?:x-)?(.+?)(?:-local)?$/i.exec(name)?.[1];
  if (!code) return name.replace(/ \((Premium|Enhanced)\)$/, '');
  return /^(language|default)$/i.test(code)
    ? 'System voice'
    : `Voice ${code.replace(/[#_]/g, ' ').toUpperCase()}`;
}

function describe({ identifier, name, language, quality }: Voice): ModelVoice {
  const accent = ACCENTS[language.split(/[-_]/)[1]?.toUpperCase()];
  return {
    id: identifier,
    name: readableName(name),
    accent: accent ? `${accent} English` : 'English',
    language,
    // expo-speech reports iOS's premium voices as "Default"; only the id gives them away.
    quality: identifier.includes('.premium.') ? 'Premium' : quality === 'Enhanced' ? 'Enhanced' : 'Default',
  };
}

const rank = (voice: ModelVoice): number =>
  (NOVELTY.test(voice.id) ? 10 : 2 * QUALITY_ORDER.indexOf(voice.quality)) +
  (/-US$/i.test(voice.language) ? 0 : 1);

/** The English voices that work offline, best first. */
export const offlineEnglishVoices = (installed: Voice[]): ModelVoice[] =>
  installed
    .filter(isOfflineEnglish)
    .map(describe)
    .sort((a, b) => rank(a) - rank(b) || a.name.localeCompare(b.name));

/** The chosen voice or, when none is chosen or it has been removed, the best. */
export const voiceInUse = (voices: ModelVoice[], chosenId: string): ModelVoice | undefined =>
  voices.find(({ id }) => id === chosenId) ?? voices[0];

/** What to tell the learner when the voice in use is not the one that they chose. */
export const describeVoiceSwap = (inUse: ModelVoice, chosenId: string): string | null =>
  chosenId && inUse.id !== chosenId
    ? `The voice you chose is no longer installed, so ${inUse.name} is speaking instead.`
    : null;
