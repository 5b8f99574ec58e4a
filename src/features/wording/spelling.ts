import { deburr } from 'es-toolkit';

import { expandAbbreviation, expandUnit } from './abbreviations';
import { carefulForms, casualForms } from './casualForms';
import { expandContraction } from './contractions';
import { readDigits } from './numbers';
import { readNumeral } from './numerals';
import { distinct, inSequence, spelledOut, type Phrases } from './phrases';

/** Longer words in capitals are shouted or said as words. */
const LONGEST_ACRONYM = 5;
/** Beginnings that repeat without being a stutter: "re-read", "co-conspirator". */
const PREFIX = /^(?:re|co|de|pre|un)$/;

/** A written word with plain letters, apostrophes and hyphens, in its own case. */
export function plainSpelling(written: string): string {
  return deburr(written)
    .replace(/[’‘ʼ`´]/g, "'")
    .replace(/[‐‑−]/g, '-');
}

/** "Nooooo" is "no" and "goood" is "good": each long run stands for one letter or two. */
function unstretch(word: string): Phrases {
  const runs = word.match(/(.)\1{2,}|./g) ?? [];
  const choices = runs.map((run) => (run.length > 1 ? [run[0], run.slice(0, 2)] : [run]));
  return inSequence(...choices).map((letters) => letters.replace(/ /g, ''));
}

function readLetters(written: string, capitalsMatter: boolean): Phrases {
  const word = written.toLowerCase();
  const abbreviated = expandAbbreviation(word);
  if (abbreviated.length > 0) return abbreviated;

  const forms = unstretch(word).flatMap((form) => [
    form,
    ...expandContraction(form),
    ...carefulForms(form),
    ...casualForms(form),
  ]);
  const [, capitals, ending = ''] = /^([A-Z]{2,})('?s)?$/.exec(written) ?? [];
  if (!capitals || capitals.length > LONGEST_ACRONYM) return forms;
  const spelled = spelledOut(capitals.toLowerCase()) + (ending && "'s");
  if (!/[AEIOUY]/.test(capitals)) return [spelled, ...forms];
  return capitalsMatter ? [...forms, spelled] : forms;
}

/** "I-I-I" and "w-what" may be said once, or with any of their false starts. */
function readStutter(parts: string[], lastPart: Phrases): Phrases {
  const starts = parts.slice(0, -1).map((part) => part.toLowerCase());
  const last = parts[parts.length - 1].toLowerCase();
  if (!starts.every((start) => /^[a-z']+$/.test(start) && last.startsWith(start) && !PREFIX.test(start)))
    return [];
  const repeats = (words: string[]): Phrases => words.map((_, from) => words.slice(from).join(' '));
  const asWholeWords = repeats(starts.map(() => lastPart[0]));
  const isRepeated = starts.every((start) => start === last);
  return inSequence(isRepeated ? [...asWholeWords, ''] : ['', ...repeats(starts), ...asWholeWords], lastPart);
}

function readHyphenated(written: string, capitalsMatter: boolean): Phrases {
  const parts = written.split('-');
  const readings = parts.map((part) => readSpelling(part, capitalsMatter));
  if (parts[0] === '') return inSequence(['minus', 'negative', ''], ...readings.slice(1));
  const isRange = parts.length === 2 && parts.every((part) => /\d/.test(part) && !/[a-z]/i.test(part));
  const isPhoneNumber = /^(?:\d+-)*\d{3,4}-\d{4}$/.test(written) && !/^\d{4}-\d{4}$/.test(written);
  return [
    ...(isPhoneNumber ? readDigits(parts.join('')) : []),
    ...readStutter(parts, readings[readings.length - 1]),
    ...inSequence(...readings).slice(0, isRange ? 16 : undefined),
    ...(isRange ? inSequence(readings[0], ['to'], readings[1]) : []),
    ...(/^[a-z'-]+$/i.test(written) ? [parts.join('').toLowerCase()] : []),
  ];
}

/** A word of several kinds of character, read piece by piece: "R2D2", "5pm", "AT&T", "U.S.". */
function readPieces(written: string, capitalsMatter: boolean): Phrases {
  const pieces = written.match(/[$£€¥₩]?\d+(?:[:,.]\d+)?%?|[a-z][a-z']*|[&@+=%]|\.(?=com|org|net)/gi) ?? [];
  const readings = pieces.map((piece, index) => {
    if (piece === '.') return ['dot'];
    const units = /\d$/.test(pieces[index - 1] ?? '') ? expandUnit(piece.toLowerCase()) : [];
    const isCode = /^[A-Z]{2,3}$/.test(piece);
    const own = piece === written ? [] : readSpelling(piece, capitalsMatter);
    return [...units, ...(isCode ? [spelledOut(piece.toLowerCase())] : []), ...own];
  });
  return inSequence(...readings);
}

/**
 * The ways to say a plainly spelled word, whatever stands around it. Capitals mark an acronym only
 * where `capitalsMatter`, that is, where the line is not all capitals.
 */
export function readSpelling(written: string, capitalsMatter: boolean): Phrases {
  const numeral = readNumeral(written.toLowerCase());
  if (numeral.length > 0) return numeral;
  if (/^(?:[a-z']+|[&@+=%])$/i.test(written)) return distinct(readLetters(written, capitalsMatter));
  if (written.includes('-')) return distinct(readHyphenated(written, capitalsMatter));
  if (/^ph\.d\.?$/i.test(written)) return expandAbbreviation('phd');
  if (written.endsWith("'s"))
    return readSpelling(written.slice(0, -2), capitalsMatter).map((way) => `${way}'s`);
  return readPieces(written, capitalsMatter);
}
