import type { Cue, Track } from './types';

const HANGUL = /[가-힣ㄱ-ㅣ]/;
const LATIN = /[a-z]/i;
/** Greek to Southeast Asian scripts, then kana, Han and Hangul. */
const OTHER_SCRIPT = /[\u0370-\u1dff\u3040-\ud7af]/;
/** Includes the accented letters that Cyrillic or Arabic turn into when read as windows-1252. */
const ANY_LETTER = /[a-zÀ-\u1dff\u3040-\ud7af]/i;
const ENGLISH_LABEL = /^\W*(?:en|eg|us|영)/i;

/** A Korean track has the odd English credit or lyric, and a bilingual one is half English. */
const MIN_ENGLISH_SHARE = 0.35;
/** A track this much shorter than the longest holds only credits. */
const MIN_TRACK_SHARE = 0.05;
const CUES_TO_JUDGE_BY = 200;

const countOf = (text: string, letter: RegExp): number => text.split(letter).length - 1;

/** A Hangul syllable does the work of about three Latin letters. */
const isMostlyLatin = (row: string): boolean =>
  LATIN.test(row) && (!OTHER_SCRIPT.test(row) || countOf(row, LATIN) > 3 * countOf(row, OTHER_SCRIPT));

/** Whether a text has any Korean letter. */
export const hasHangul = (row: string): boolean => HANGUL.test(row);

/** The share of a track's worded cues that have a row of some kind, judged by an even spread of them. */
function shareOf({ cues }: Track, isOfKind: (row: string) => boolean): number {
  const step = Math.ceil(cues.length / CUES_TO_JUDGE_BY);
  // Taken in pairs, so that cues that alternate between two languages show both.
  const worded = cues.filter(
    ({ rows }, index) => (index >> 1) % step === 0 && rows.some((row) => ANY_LETTER.test(row)),
  );
  return worded.length > 0 ? worded.filter(({ rows }) => rows.some(isOfKind)).length / worded.length : NaN;
}

/** Higher for a track that a more trustworthy label calls English. */
function claimToEnglish({ labels }: Track): number {
  const position = labels.findIndex((label) => ENGLISH_LABEL.test(label));
  return position < 0 ? 0 : 1 / (1 + position);
}

const longestFirst = (a: Track, b: Track): number => b.cues.length - a.cues.length;

/** Finds each language's track by its script, then by its labels, which often mislead, then by length. */
export function chooseTracks(tracks: Track[]): { english?: Track; korean?: Track } {
  const byLength = [...tracks].sort(longestFirst);
  const [english] = byLength
    .filter(({ cues }) => cues.length >= MIN_TRACK_SHARE * byLength[0].cues.length)
    .map((track) => ({ track, share: shareOf(track, isMostlyLatin) }))
    // A track with no letters at all, such as a countdown, is nobody else's language.
    .filter(({ share }) => share >= MIN_ENGLISH_SHARE || (Number.isNaN(share) && tracks.length === 1))
    .sort(
      (a, b) =>
        Number(b.share > 0.5) - Number(a.share > 0.5) || claimToEnglish(b.track) - claimToEnglish(a.track),
    )
    .map(({ track }) => track);
  const korean = byLength.find((track) => track !== english && shareOf(track, hasHangul) >= 0.5);
  return { english, korean };
}

/** Parts a cue's rows by language. An English row that only quotes a Korean word stays English. */
export function splitByLanguage({ rows }: Pick<Cue, 'rows'>): { textEn: string; textKo: string } {
  const text = rows.length === 1 ? rows[0] : rows.join(' ');
  if (!hasHangul(text)) return { textEn: text, textKo: '' };
  const isKorean = rows.every(hasHangul) ? (row: string) => !isMostlyLatin(row) : hasHangul;
  return { textEn: rows.filter((row) => !isKorean(row)).join(' '), textKo: rows.filter(isKorean).join(' ') };
}
